/**
 * papaparse's own guess prefers a constant field count, so it fails on a title row and on optional
 * notes, and it can mistake the commas of a definition for separators.
 */
import { maxBy, sumBy, uniq } from 'es-toolkit';

import { hasHeaderNames, MAX_TITLE_ROW_COUNT } from './columns';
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

/**
 * A split is probably at punctuation, and scores less, if it is before a space, at the end of the
 * line or inside quotation marks.
 */
function scoreRow(fields, isNeverPunctuation) {
  if (fields.length < 2) return 0;
  if (isNeverPunctuation) return 2;
  return /^\S/.test(fields[1]) && !fields.some(hasUnpairedQuote) ? 2 : 1;
}

function evaluateSeparator(sample, separator, isNeverPunctuation) {
  const rows = [...readRows(sample, separator)].filter(Boolean);
  return {
    separator,
    isNeverPunctuation,
    findsHeader: rows.slice(0, MAX_TITLE_ROW_COUNT + 1).some(hasHeaderNames),
    score: sumBy(rows, (fields) => scoreRow(fields, isNeverPunctuation)),
  };
}

/**
 * Returns the `separator` that finds a header row, or else splits the most rows, and
 * `isSeparatorAmbiguous` if another fits as well. `declaredSeparator` can lose, because a
 * spreadsheet keeps the #separator line when it saves a file with another one.
 */
export function chooseSeparator(text, declaredSeparator = SEPARATORS.tab) {
  const sample = `${text.slice(0, SAMPLE_LENGTH)}\n`;
  const allCandidates = uniq([declaredSeparator, ...GUESSED_SEPARATORS]).map((separator) =>
    evaluateSeparator(sample, separator, [declaredSeparator, SEPARATORS.tab].includes(separator)),
  );
  const headerCandidates = allCandidates.filter((candidate) => candidate.findsHeader);
  const candidates = headerCandidates.length > 0 ? headerCandidates : allCandidates;
  const { separator, score, isNeverPunctuation } = maxBy(
    candidates,
    (candidate) => candidate.score,
  );
  const isTied = candidates.filter((candidate) => candidate.score === score).length > 1;
  return { separator, isSeparatorAmbiguous: isTied && !isNeverPunctuation };
}
