/**
 * Splits text into rows with papaparse, a window of whole lines at a time. That lets the caller
 * yield, and keeps a stray quotation mark from merging the rows after it into one field.
 */
import { escapeRegExp } from 'es-toolkit';
import Papa from 'papaparse';

const WINDOW_LENGTH = 4096;
// papaparse scans the whole window at each error, and such rows tend to follow each other.
const WINDOW_LENGTH_AFTER_ERROR = 64;

/** papaparse takes the quotation marks in `a, "b, c"` literally, because of the space. */
function removeSpacesBeforeQuotedFields(text, delimiter) {
  const boundary = `[\\n${escapeRegExp(delimiter)}]`;
  if (delimiter === ' ' || !new RegExp(`(^|${boundary}) +"[^"]`).test(text)) return text;
  const quotedField = `(^|${boundary}) *("[^"]*(?:""[^"]*)*")(?= *${boundary})`;
  return text.replace(new RegExp(quotedField, 'g'), '$1$2');
}

/** Returns the rows before the first error, the `length` of their text and that error's code. */
function parseWindow(text, delimiter) {
  const result = { rows: [], length: 0, errorCode: undefined };
  Papa.parse(text, {
    delimiter,
    newline: '\n',
    step({ data, errors, meta }, parser) {
      result.errorCode = errors[0]?.code;
      if (result.errorCode) {
        parser.abort();
      } else if (meta.cursor > result.length) {
        result.rows.push(data);
        result.length = meta.cursor;
      }
    },
  });
  return result;
}

/** Quizlet does not escape quotation marks, as in `"Hello" in French`. Unpaired ones return null. */
function splitLiterally(line, delimiter) {
  const fields = line.split(delimiter);
  return fields.some(hasUnpairedQuote) ? null : fields;
}

export function hasUnpairedQuote(field) {
  return field.split('"').length % 2 === 0;
}

/**
 * Yields the fields of each row, or null for a row whose quoting is ambiguous.
 *
 * @param {string} rawText Has only LF line endings, and ends with one.
 */
export function* readRows(rawText, delimiter) {
  const text = removeSpacesBeforeQuotedFields(rawText, delimiter);
  let offset = 0;
  let windowLength = WINDOW_LENGTH;
  while (offset < text.length) {
    const end = text.indexOf('\n', Math.min(offset + windowLength, text.length - 1)) + 1;
    const { rows, length, errorCode } = parseWindow(text.slice(offset, end), delimiter);
    const isRowCut = length === 0 && errorCode === 'MissingQuotes' && end < text.length;
    if (isRowCut) windowLength *= 2;
    else windowLength = errorCode ? WINDOW_LENGTH_AFTER_ERROR : WINDOW_LENGTH;

    yield* rows;
    offset += length;
    if (length === 0 && !isRowCut) {
      const line = text.slice(offset, text.indexOf('\n', offset));
      yield splitLiterally(line, delimiter);
      offset += line.length + 1;
    }
  }
}
