import { enqueueRows } from './syncQueue';
import { CARDS, SCHEDULE_FIELDS } from './tables';

const UPDATE_SCHEDULE = `
  UPDATE cards SET ${SCHEDULE_FIELDS.map((field) => `${field} = ?`).join()},
    scheduleUpdatedAt = max(?, scheduleUpdatedAt + 1)
  WHERE id = ? RETURNING id, deleted`;

/** Returns the row even if it is a tombstone. */
export function getCardRow(database, id) {
  return database.queryRow('SELECT * FROM cards WHERE id = ?', [id]);
}

/** Returns a page of a deck's live cards in creation order. `after` is the previous page's last card. */
export function listCardRows(database, deckId, { after, limit }) {
  return database.queryRows(
    `SELECT * FROM cards WHERE deleted = 0 AND deckId = ? AND (createdAt, id) > (?, ?)
     ORDER BY createdAt, id LIMIT ?`,
    [deckId, after?.createdAt ?? -1, after?.id ?? '', limit],
  );
}

/** Returns the `createdAt` of a deck's last live card, or 0 if it has none. */
export async function getLastCreatedAt(database, deckId) {
  const row = await database.queryRow(
    'SELECT max(createdAt) AS createdAt FROM cards WHERE deleted = 0 AND deckId = ?',
    [deckId],
  );
  return row.createdAt ?? 0;
}

/** Stores and queues a schedule, stamped with max(minUpdatedAt, the previous stamp + 1). */
export async function saveSchedule(transaction, id, schedule, minUpdatedAt) {
  const values = SCHEDULE_FIELDS.map((field) => schedule[field]);
  const rows = await transaction.queryRows(UPDATE_SCHEDULE, [...values, minUpdatedAt, id]);
  await enqueueRows(transaction, CARDS.entity, rows);
}

export function listMostLapsedCardRows(database, limit) {
  return database.queryRows(
    'SELECT * FROM cards WHERE deleted = 0 AND lapses > 0 ORDER BY lapses DESC LIMIT ?',
    [limit],
  );
}
