/**
 * @typedef {{rowNumber: number, fields: string[]}} Row A row with at least one filled field.
 * @typedef {{index: number, name: string, example: string}} Column `name` is empty without a header.
 * @typedef {{front: ?number, back: ?number, notes: ?number}} ColumnChoice Column indexes.
 */

// Where a header has several names of one field, the earlier name here wins.
const HEADER_NAMES = {
  front: ['front', 'question', 'term'],
  back: ['back', 'answer', 'definition'],
  notes: ['note', 'extra', 'back extra'],
};
export const MAX_TITLE_ROW_COUNT = 10;

function normalizeName(name) {
  return name.trim().toLowerCase().replace(/s?:?$/, '');
}

function countFilledFields(row) {
  return row.fields.filter(Boolean).length;
}

export function hasHeaderNames(fields) {
  const names = fields.map(normalizeName);
  const hasNameOf = (field) => HEADER_NAMES[field].some((name) => names.includes(name));
  return hasNameOf('front') && hasNameOf('back');
}

/**
 * Returns the header row, or undefined.
 *
 * @param {boolean} [hasHeader] The learner's choice. Without it, only known names make a header.
 */
export function findHeaderRow(rows, hasHeader) {
  if (hasHeader === false) return undefined;
  const index = rows
    .slice(0, MAX_TITLE_ROW_COUNT + 1)
    .findIndex((row) => hasHeaderNames(row.fields));
  if (index >= 0) {
    // Directly below several other cards, "question,answer" is itself a card.
    const row = rows[index];
    const isNarrower = (titleRow) => countFilledFields(titleRow) < countFilledFields(row);
    if (index <= 1 || rows.slice(0, index).every(isNarrower)) return row;
    const followsEmptyRow = rows[index - 1].rowNumber < row.rowNumber - 1;
    if (followsEmptyRow || hasHeader) return row;
  }
  return hasHeader ? rows.find((row) => countFilledFields(row) > 1) : undefined;
}

/** Chooses columns by name, then by position. A named column becomes notes only by its name. */
export function chooseColumns(columns) {
  const choice = {};
  for (const [field, names] of Object.entries(HEADER_NAMES)) {
    const matches = names.map((name) =>
      columns.find((column) => normalizeName(column.name) === name),
    );
    choice[field] = matches.find(Boolean)?.index ?? null;
  }
  const isUnused = (column) => !Object.values(choice).includes(column.index);
  choice.front ??= columns.find(isUnused)?.index ?? null;
  choice.back ??= columns.find(isUnused)?.index ?? null;
  choice.notes ??= columns.find((column) => isUnused(column) && !column.name)?.index ?? null;
  return choice;
}
