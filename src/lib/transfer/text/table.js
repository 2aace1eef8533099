import { isEqual } from 'es-toolkit';

import { findHeaderRow } from './columns';
import { extractDirectives } from './directives';
import { readRows } from './rows';
import { chooseSeparator } from './separator';

const NORMALIZATION_SLICE_LENGTH = 250_000;

/** Yields between slices, and returns `text` in the form that readRows takes. */
function* normalizeLines(text) {
  const slices = [];
  let offset = 0;
  while (offset < text.length) {
    const lineFeedIndex = text.indexOf('\n', offset + NORMALIZATION_SLICE_LENGTH);
    const end = lineFeedIndex < 0 ? text.length : lineFeedIndex + 1;
    const slice = text.slice(offset, end).replace(/\r\n?/g, '\n');
    // Files that were joined together have a byte order mark at the start of each part.
    slices.push(slice.replace(/^\uFEFF+/gm, ''));
    offset = end;
    yield;
  }
  return [...slices, '\n'].join('');
}

function readColumnNames(columnsLine, separator) {
  const [fields] = readRows(`${columnsLine}\n`, separator);
  return fields?.map((name) => name.trim());
}

function findSkipReason({ rowNumber, fields }, headerRow) {
  if (!headerRow) return null;
  if (rowNumber < headerRow.rowNumber) return 'Above the header row';
  const isHeader = fields[0] === headerRow.fields[0] && isEqual(fields, headerRow.fields);
  return isHeader ? 'Repeats the header row' : null;
}

/**
 * Yields at each point where the caller may pause. Returns the data `rows`, the `skippedRows`, and
 * the `columns` that have a name or content, without Anki's metadata columns.
 */
export function* readTable(text, options) {
  const { directives, body } = extractDirectives(yield* normalizeLines(text));
  yield;
  const { separator, isSeparatorAmbiguous = false } = options.separator
    ? options
    : chooseSeparator(body, directives.separator);
  const filledRows = [];
  const skippedRows = [];
  let rowNumber = 0;
  yield;
  for (const rawFields of readRows(body, separator)) {
    rowNumber += 1;
    const fields = rawFields?.map((field) => field.trim());
    if (!fields) skippedRows.push({ rowNumber, reason: "A quotation mark isn't closed" });
    else if (fields.some(Boolean)) filledRows.push({ rowNumber, fields });
    yield;
  }

  const { columnsLine, metadataIndexes } = directives;
  const areColumnsDeclared = Boolean(columnsLine) || metadataIndexes.length > 0;
  const hasHeader = options.hasHeader ?? (areColumnsDeclared ? false : undefined);
  const headerRow = findHeaderRow(filledRows, hasHeader);
  const names = headerRow?.fields ?? readColumnNames(columnsLine ?? '', separator) ?? [];
  const examples = names.map(() => '');
  const rows = [];
  for (const row of filledRows) {
    yield;
    if (row === headerRow) continue;
    const reason = findSkipReason(row, headerRow);
    if (reason) {
      skippedRows.push({ rowNumber: row.rowNumber, reason });
      continue;
    }
    rows.push(row);
    for (const [index, field] of row.fields.entries()) examples[index] ||= field;
  }

  const columns = examples
    .map((example, index) => ({ index, name: names[index] ?? '', example }))
    .filter(({ index, name, example }) => (name || example) && !metadataIndexes.includes(index));
  return {
    directives,
    separator,
    isSeparatorAmbiguous,
    hasHeader: Boolean(headerRow),
    columns,
    rows,
    skippedRows,
  };
}
