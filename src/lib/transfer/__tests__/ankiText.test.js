import { parseTextDeck } from '../textDeck';

const HTML_HEADER = '#separator:tab\n#html:true\n';

test('a padded #separator line after a byte order mark is not a row', () => {
  const deck = parseTextDeck('\uFEFF#separator:Comma,,\na;b,c,');

  expect(deck).toMatchObject({ cards: [{ front: 'a;b', back: 'c' }], skippedRows: [] });
});

test('a #separator line is ignored if the file was saved with another separator', () => {
  const { cards } = parseTextDeck('"#separator:tab";""\n"perro";"dog"');

  expect(cards).toEqual([{ front: 'perro', back: 'dog' }]);
});

test('the guid, note type, deck and tag columns are not card content', () => {
  const header = '#guid column:1\n#notetype column:2\n#deck column:3\n#tags column:6\n';

  const { cards } = parseTextDeck(`${header}"#a1"\tBasic\tSpanish\tperro\tdog\tanimals`);

  expect(cards).toEqual([{ front: 'perro', back: 'dog' }]);
});

test('#columns names the columns', () => {
  const { cards } = parseTextDeck('#columns:Back;Front\ndog;perro');

  expect(cards).toEqual([{ front: 'perro', back: 'dog' }]);
});

test('#deck names the deck', () => {
  expect(parseTextDeck('#deck:Spanish\nperro,dog').deckName).toBe('Spanish');
});

test('row numbers count the # lines', () => {
  expect(parseTextDeck(`${HTML_HEADER}perro\t`).skippedRows).toMatchObject([{ rowNumber: 3 }]);
});

test.each([
  ['caf&eacute;<br>x', 'café\nx'],
  ['<div>one</div><div>two</div>', 'one\ntwo'],
  ['"one\n<br>\ntwo"', 'one\ntwo'],
  ['<b>a</b>&nbsp;< b', 'a < b'],
  ['a\u00A0b', 'a b'],
  ['<style>p {color: red}</style>text', 'text'],
  ['10<sup>2</sup>', '10^2'],
  ['<ruby>猫<rt>ねこ</rt></ruby>', '猫(ねこ)'],
])('with #html:true, %j becomes %j', (html, expectedText) => {
  expect(parseTextDeck(`${HTML_HEADER}${html}\tx`).cards[0].front).toBe(expectedText);
});

test('images and sounds are removed and counted', () => {
  const deck = parseTextDeck(`${HTML_HEADER}perro [sound:perro.mp3]\tdog<img src=dog.jpg>`);

  expect(deck).toMatchObject({ cards: [{ front: 'perro', back: 'dog' }], omittedMediaCount: 2 });
});

test.each([
  ['The front has only an image or sound', '<img src=dog.jpg>\tperro'],
  ['Hides parts of an image', '{{c1::image-occlusion:rect:left=.1}}\t<img src=map.jpg>'],
])('a note is skipped with the reason "%s"', (reason, row) => {
  expect(parseTextDeck(HTML_HEADER + row).skippedRows).toMatchObject([{ reason }]);
});

test('a cloze note becomes one card per deletion number', () => {
  const { cards } = parseTextDeck(
    '{{c2::Lima}} and {{c2::Cusco}} are in {{c1::Peru::country}}\tAndes',
  );

  expect(cards).toEqual([
    { front: 'Lima and Cusco are in [country]', back: 'Peru', notes: 'Andes' },
    { front: '[...] and [...] are in Peru', back: 'Lima, Cusco', notes: 'Andes' },
  ]);
});

test('a nested deletion gets its own card', () => {
  const { cards } = parseTextDeck('In {{c1::the year {{c2::1492}}}}\t');

  expect(cards).toEqual([
    { front: 'In [...]', back: 'the year 1492' },
    { front: 'In the year [...]', back: '1492' },
  ]);
});
