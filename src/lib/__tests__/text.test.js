import { countCharacters, formatCount, formatPercent } from '../text';

test('countCharacters counts code points', () => {
  expect(countCharacters('リマ🦙')).toBe(3);
});

test.each([
  [0, '0 cards'],
  [1, '1 card'],
  [1200, '1,200 cards'],
])('formatCount of %d is "%s"', (count, expected) => {
  expect(formatCount(count, 'card')).toBe(expected);
});

test('formatPercent rounds to a whole percent', () => {
  expect(formatPercent(0.876)).toBe('88%');
});
