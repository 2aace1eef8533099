import * as fc from 'fast-check';
import Papa from 'papaparse';

import { parseTextDeck, parseTextDeckAsync } from '../textDeck';

const DOG = { front: 'perro', back: 'dog' };
const CAT = { front: 'gato', back: 'cat' };

test.each([
  ['commas', 'perro,dog\ngato,cat'],
  ['semicolons', 'perro;dog\ngato;cat\n'],
  ['tabs', 'perro\tdog\ngato\tcat\n'],
  ['CRLF', 'perro,dog\r\ngato,cat\r\n'],
  ['mixed line endings', 'perro,dog\rgato,cat\n'],
  ['empty rows', '\nperro,dog\n,\n  \ngato,cat\n\n'],
  ['an empty first column', ',perro,dog,\n,gato,cat,'],
  ['an Excel sep line', 'sep=;\nperro;dog\ngato;cat'],
  ['a header in capitals', 'FRONT,BACK\nperro,dog\ngato,cat'],
  ['a header in another order', 'Answer,Id,Question\ndog,1,perro\ncat,2,gato'],
  ['a header below a title', 'Animals, part 1\n\nTerm;Definition\nperro;dog\ngato;cat'],
  [
    'a header below a title that contains the separator',
    'Animals,2024\nBack,Front\ndog,perro\ncat,gato',
  ],
  ['a header with both front and term', 'term,front,back\na,perro,dog\nb,gato,cat'],
  ['two joined files', '\uFEFFfront,back\nperro,dog\n\uFEFFfront,back\ngato,cat'],
])('parseTextDeck reads %s', (_description, text) => {
  expect(parseTextDeck(text).cards).toEqual([DOG, CAT]);
});

test.each([
  ['a colon', '9:00,wake up', { front: '9:00', back: 'wake up' }],
  ['a number sign', '#include,directive', { front: '#include', back: 'directive' }],
  ['commas between tabs', 'a, b\tc,d,e', { front: 'a, b', back: 'c,d,e' }],
  ['a semicolon between commas', 'lufah,wind; air', { front: 'lufah', back: 'wind; air' }],
  ['a decimal comma', 'pi;3,14', { front: 'pi', back: '3,14' }],
  ['a quoted line break', 'a,"b\r\nc"', { front: 'a', back: 'b\nc' }],
  ['a quoted comma after a space', 'a, "b, ""c"""', { front: 'a', back: 'b, "c"' }],
  ['markup without #html:true', 'a < b,<b>&amp;', { front: 'a < b', back: '<b>&amp;' }],
])('a field keeps %s', (_description, text, expectedCard) => {
  expect(parseTextDeck(text).cards).toEqual([expectedCard]);
});

test.each([
  ['a,b;c', true],
  ['front,back\na,b;c', false],
  ['a,b\tc', false],
])('isSeparatorAmbiguous of %j is %s', (text, expected) => {
  expect(parseTextDeck(text).isSeparatorAmbiguous).toBe(expected);
});

test('a row keeps its notes when the first row has none', () => {
  const { cards } = parseTextDeck('perro,dog\ngato,cat,masculine');

  expect(cards).toEqual([DOG, { ...CAT, notes: 'masculine' }]);
});

test('header names directly below several cards are a card', () => {
  const { cards } = parseTextDeck('perro,dog\ngato,cat\nquestion,answer');

  expect(cards).toEqual([DOG, CAT, { front: 'question', back: 'answer' }]);
});

test('unescaped quotation marks do not merge rows', () => {
  const { cards } = parseTextDeck('"Hello" in French\tbonjour\nperro\t"dog"');

  expect(cards).toEqual([{ front: '"Hello" in French', back: 'bonjour' }, DOG]);
});

test.each([
  ['The back is empty', 'pez,'],
  ['The front is empty', ',fish'],
  ['The back is over 2,000 characters', `pez,"${'fish\n'.repeat(5000)}"`],
  ['The notes are over 4,000 characters', `pez,fish,${'x'.repeat(4001)}`],
  ["A quotation mark isn't closed", 'pez,"fish'],
])('one row is skipped with the reason "%s"', (reason, row) => {
  const deck = parseTextDeck(`perro,dog\n\n${row}\ngato,"cat"`);

  expect(deck).toMatchObject({ cards: [DOG, CAT], skippedRows: [{ rowNumber: 3, reason }] });
});

test('a title is listed as a skipped row', () => {
  const { skippedRows } = parseTextDeck('Animals\nfront,back\nperro,dog');

  expect(skippedRows).toEqual([{ rowNumber: 1, reason: 'Above the header row' }]);
});

test('an unused column is reported if it has content', () => {
  const { omittedColumns } = parseTextDeck('front,back,level,source\nperro,dog,A1,');

  expect(omittedColumns.map((column) => column.name)).toEqual(['level']);
});

test.each([
  ['dog,perro', { columnChoice: { front: 1, back: 0, notes: null } }],
  ['Spanish,English\nperro,dog', { hasHeader: true }],
  ['perro:dog', { separator: ':' }],
])('%j is read with the options %j', (text, options) => {
  expect(parseTextDeck(text, options).cards).toEqual([DOG]);
});

test('row numbers stay exact in a long file with CRLF', () => {
  const { skippedRows } = parseTextDeck(`${'perro,"dog\r\nhound"\r\n'.repeat(20_000)}gato`);

  expect(skippedRows).toMatchObject([{ rowNumber: 20_001 }]);
});

test('parseTextDeckAsync equals parseTextDeck', async () => {
  const text = 'perro,"dog\nhound"\ngato\n'.repeat(3000);

  expect(await parseTextDeckAsync(text)).toEqual(parseTextDeck(text));
});

test('any cards survive a round trip through any CSV dialect', () => {
  const unit = fc.constantFrom(...'ab ,;\t\n"\'|:<&é猫🦙');
  const side = fc.string({ unit, maxLength: 40, size: 'max' }).map((text) => text.trim() || 'a');
  const cardLists = fc.array(fc.record({ front: side, back: side }), {
    minLength: 1,
    maxLength: 200,
    size: 'max',
  });
  const dialects = fc.record({
    delimiter: fc.constantFrom(',', ';', '\t'),
    newline: fc.constantFrom('\n', '\r\n', '\r'),
    quotes: fc.boolean(),
  });

  const property = fc.property(cardLists, dialects, (cards, dialect) => {
    expect(parseTextDeck(Papa.unparse(cards, dialect)).cards).toEqual(cards);
  });

  fc.assert(property, { seed: 1, numRuns: 300 });
});
