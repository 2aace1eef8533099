import { filterBySearchQuery, normalizeSearchText } from '../search';

function searchTexts(texts, query) {
  const entries = texts.map((text) => ({ text, searchText: normalizeSearchText(text) }));
  return filterBySearchQuery(entries, query).map((entry) => entry.text);
}

test.each([
  ['resume', 'Résumé'],
  ['RÉSUMÉ', 'resume'],
  ['man\u0303ana', 'mañana'],
  ['strasse', 'Straße'],
  ['lodz', 'Łódź'],
  ['coeur', 'Cœur'],
  ['istanbul', 'İstanbul'],
  ['da nang', 'Đà Nẵng'],
  ['ni hao', 'nǐ hǎo'],
  ["l'eau", 'l’eau'],
  ['οδοσ', 'ΟΔΌΣ'],
  ['елка', 'Ёлка'],
  ['молоко', 'молоко\u0301'],
  ['שלום', 'שָׁלוֹם'],
  ['كتاب', 'كِتَاب'],
  ['میروم', 'می\u200cروم'],
  ['donaudampfschiff', 'Donau\u00addampf\u00adschiff'],
  ['カタカナ', 'ｶﾀｶﾅ'],
  ['한국', '한국어'],
  ['❤', 'I ❤️ Lima'],
  ['c++', 'What is C++?'],
])('%s finds %s', (query, text) => {
  expect(searchTexts([text, 'Unrelated'], query)).toEqual([text]);
});

test.each([
  ['か', 'が'],
  ['мои', 'мой'],
  ['कम', 'काम'],
  ['ปา', 'ป่า'],
  ['하', '한'],
  ['.*', 'Lima'],
])('%s does not find %s', (query, text) => {
  expect(searchTexts([text], query)).toEqual([]);
});

test.each(['你好 再见', '再见\u3000你好'])('%s finds only texts with both words', (query) => {
  expect(searchTexts(['你好', '再见', '你好，再见'], query)).toEqual(['你好，再见']);
});

test('a blank query finds every text', () => {
  expect(searchTexts(['Lima', 'Quito'], '  ')).toEqual(['Lima', 'Quito']);
});
