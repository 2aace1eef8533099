import { listPendingRows } from '../../db/syncQueue';
import { CARDS, DECKS, REVIEW_LOGS, SETTINGS } from '../../db/tables';

export const MAX_BATCH_ROW_COUNT = 1000;
// Far below the server's 8 MB, so that a batch also fits in the timeout on a slow connection.
const MAX_BATCH_BYTES = 900_000;

// In this order, a device that pulls between two batches never sees a live card without its deck.
const PUSH_ORDER = [
  { table: DECKS, op: 'upsert', field: 'decks' },
  { table: CARDS, op: 'upsert', field: 'cards' },
  { table: REVIEW_LOGS, op: 'upsert', field: 'reviewLogs' },
  { table: REVIEW_LOGS, op: 'delete', field: 'reviewLogs' },
  { table: SETTINGS, op: 'upsert', field: 'settings' },
  { table: CARDS, op: 'delete', field: 'cards' },
  { table: DECKS, op: 'delete', field: 'decks' },
];

// SQLite stores booleans as integers.
function convertToWireRow(table, row) {
  if (table !== SETTINGS) return { ...row, deleted: Boolean(row.deleted) };
  const { id, ...settings } = row;
  return { ...settings, reminderEnabled: Boolean(row.reminderEnabled) };
}

/** Returns the next batch as `{itemId, field, row}` entries; `field` is the request's field. */
export async function readPushBatch(transaction) {
  const batch = [];
  let byteCount = 0;
  for (const { table, op, field } of PUSH_ORDER) {
    const pendingRows = await listPendingRows(
      transaction,
      table,
      op,
      MAX_BATCH_ROW_COUNT - batch.length,
    );
    for (const { itemId, ...storedRow } of pendingRows) {
      const row = convertToWireRow(table, storedRow);
      byteCount += JSON.stringify(row).length;
      if (byteCount > MAX_BATCH_BYTES && batch.length > 0) return batch;
      batch.push({ itemId, field, row });
    }
  }
  return batch;
}

export async function hasPendingRows(database) {
  return (await database.runTransaction(readPushBatch)).length > 0;
}

function selectEntries(batch, field) {
  return batch.filter((entry) => entry.field === field);
}

/** @returns {import('../../api/client').Schemas['PushRequest']} */
export function buildPushRequest(batch, since) {
  const selectRows = (field) => selectEntries(batch, field).map((entry) => entry.row);
  return {
    since,
    decks: selectRows('decks'),
    cards: selectRows('cards'),
    reviewLogs: selectRows('reviewLogs'),
    settings: selectRows('settings')[0] ?? null,
  };
}

/**
 * Returns `{itemId, message}` for each error of a 422 that names a row of the batch.
 *
 * @param {import('../../api/client').Schemas['FieldError'][]} fieldErrors Each `loc` is like
 *   ['body', 'cards', 3, 'front'] or ['body', 'settings', 'newPerDay'].
 */
export function findRejectedItems(batch, fieldErrors) {
  return fieldErrors.flatMap(({ loc, msg }) => {
    const [, field, rowIndex] = loc;
    const entry = selectEntries(batch, field)[field === 'settings' ? 0 : rowIndex];
    return entry ? [{ itemId: entry.itemId, message: `${loc.at(-1)}: ${msg}` }] : [];
  });
}
