/**
 * papaparse's own guess prefers a constant field count, so it fails on a title row and on optional
 * notes, and it can mistake the commas of a definition for separators.
 */
import { maxBy, sumBy, uniq } from 'es-toolkit';

import { hasUnpairedQuote, readRows } from './rows';

/** By their names in Anki's #separator line. */
export const SEPARATORS = {
  tab: '\t',
  semicolon: ';',
  comma: ',',
  pipe: '|',
  colon: ':',
  space: ' ',
};

// A tie goes to the earlier one. Colons and spaces are too common in text to be guessed.
const GUESSED_SEPARATORS = [
  SEPARATORS.tab,
  SEPARATORS.semicolon,
  SEPARATORS.comma,
  SEPARATORS.pipe,
];
const SAMPLE_LENGTH = 16_384;

/** A split before a space or inside quotation marks is probably at punctuation, and scores less. */
function scoreRow(fields, isNeverPunctuation) {
  if (!fields || fields.length < 2) return 0;
  if (isNeverPunctuation) return 2;
  return fields[1].startsWith(' ') || fields.some(hasUnpairedQuote) ? 1 : 2;
}

/**
 * Returns the separator that splits the most rows. `declaredSeparator` only wins ties, because a
 * spreadsheet keeps the #separator line when it saves a file with another one.
 */
export function chooseSeparator(text, declaredSeparator = SEPARATORS.tab) {
  const sample = `${text.slice(0, SAMPLE_LENGTH)}\n`;
  return maxBy(uniq([declaredSeparator, ...GUESSED_SEPARATORS]), (separator) => {
    const isNeverPunctuation = [declaredSeparator, SEPARATORS.tab].includes(separator);
    const rows = [...readRows(sample, separator)];
    return sumBy(rows, (fields) => scoreRow(fields, isNeverPunctuation));
  });
}
