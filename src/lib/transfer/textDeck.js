/**
 * Reads CSV, TSV and the text exports of Anki and Quizlet. See docs/file-format.md.
 *
 * @typedef {object} TextDeckOptions The learner's choices. An absent one is inferred from the text.
 * @property {string} [separator]
 * @property {boolean} [hasHeader]
 * @property {import('./text/columns').ColumnChoice} [columnChoice]
 *
 * @typedef {object} TextDeck It also has the TextDeckOptions that were applied.
 * @property {{front: string, back: string, notes?: string}[]} cards
 * @property {{rowNumber: number, reason: string, front?: string}[]} skippedRows Numbered as in a spreadsheet.
 * @property {import('./text/columns').Column[]} columns
 * @property {import('./text/columns').Column[]} omittedColumns Those with content that is not used.
 * @property {number} omittedMediaCount
 * @property {boolean} isSeparatorAmbiguous
 * @property {string} [deckName] From Anki's #deck line.
 */
import { sumBy } from 'es-toolkit';

import { createTask } from './task';
import { chooseColumns } from './text/columns';
import { convertToPlainText, countMedia } from './text/markup';
import { convertRowToCards } from './text/rowCards';
import { readTable } from './text/table';

/** Yields at each point where the caller may pause, and returns the TextDeck. */
function* parseInSteps(text, options) {
  const { directives, rows, skippedRows, ...table } = yield* readTable(text, options);
  const { isHtml, deckName } = directives;
  const columnChoice = options.columnChoice ?? chooseColumns(table.columns);
  const cards = [];
  let omittedMediaCount = 0;
  for (const { rowNumber, fields } of rows) {
    const result = convertRowToCards(fields, columnChoice, isHtml);
    if (result.cards) cards.push(...result.cards);
    else skippedRows.push({ rowNumber, ...result });
    omittedMediaCount += sumBy(fields, (field) => countMedia(field, isHtml));
    yield;
  }

  const chosenIndexes = Object.values(columnChoice);
  return {
    cards,
    skippedRows: skippedRows.sort((first, second) => first.rowNumber - second.rowNumber),
    columns: table.columns.map((column) => ({
      ...column,
      example: convertToPlainText(column.example, isHtml),
    })),
    omittedColumns: table.columns.filter(
      ({ index, example }) => example && !chosenIndexes.includes(index),
    ),
    omittedMediaCount,
    deckName,
    separator: table.separator,
    isSeparatorAmbiguous: table.isSeparatorAmbiguous,
    hasHeader: table.hasHeader,
    columnChoice,
  };
}

/**
 * @param {TextDeckOptions} [options]
 * @returns {TextDeck}
 */
export function parseTextDeck(text, options = {}) {
  const steps = parseInSteps(text, options);
  while (true) {
    const { done, value } = steps.next();
    if (done) return value;
  }
}

/** The same as parseTextDeck, without blocking the screen. */
export async function parseTextDeckAsync(text, options = {}, task = createTask()) {
  const steps = parseInSteps(text, options);
  while (true) {
    const { done, value } = steps.next();
    if (done) return value;
    if (task.isTimeSliceOver()) await task.yieldToEventLoop();
  }
}
