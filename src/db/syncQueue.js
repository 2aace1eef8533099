const MATCHES_JSON_IDS = 'id IN (SELECT value FROM json_each(?))';
const NO_LIMIT = -1;

/** Returns an SQL condition that holds for the rows of `table` that have a queue item. */
export function buildIsQueuedCondition({ name, entity }) {
  return `EXISTS (SELECT 1 FROM sync_queue WHERE entity = '${entity}' AND entityId = ${name}.id)`;
}

/** Replaces each row's queue item with a new one, which has a new item id. */
export function enqueueRows(transaction, entity, rows) {
  const opsById = Object.fromEntries(
    rows.map((row) => [row.id, row.deleted ? 'delete' : 'upsert']),
  );
  return transaction.runStatement(
    'REPLACE INTO sync_queue (entity, entityId, op) SELECT ?, key, value FROM json_each(?)',
    [entity, JSON.stringify(opsById)],
  );
}

export function enqueueTable(transaction, { name, entity, columns }) {
  const op = columns.includes('deleted') ? "iif(deleted, 'delete', 'upsert')" : "'upsert'";
  return transaction.runStatement(
    `REPLACE INTO sync_queue (entity, entityId, op) SELECT ?, id, ${op} FROM ${name}`,
    [entity],
  );
}

export async function listQueuedIds(database, entity, entityIds) {
  const items = await database.queryRows(
    `SELECT entityId FROM sync_queue
     WHERE entity = ? AND entityId IN (SELECT value FROM json_each(?))`,
    [entity, JSON.stringify(entityIds)],
  );
  return items.map((item) => item.entityId);
}

/** Returns the current rows of the oldest items that were not rejected, each with its `itemId`. */
export function listPendingRows(database, { name, entity }, op, limit = NO_LIMIT) {
  return database.queryRows(
    `SELECT sync_queue.id AS itemId, ${name}.*
     FROM sync_queue CROSS JOIN ${name} ON ${name}.id = entityId
     WHERE entity = ? AND op = ? AND lastError IS NULL
     ORDER BY sync_queue.id LIMIT ?`,
    [entity, op, limit],
  );
}

export function deleteQueueItems(transaction, itemIds) {
  return transaction.runStatement(`DELETE FROM sync_queue WHERE ${MATCHES_JSON_IDS}`, [
    JSON.stringify(itemIds),
  ]);
}

export function incrementAttemptCounts(transaction, itemIds) {
  return transaction.runStatement(
    `UPDATE sync_queue SET attempts = attempts + 1 WHERE ${MATCHES_JSON_IDS}`,
    [JSON.stringify(itemIds)],
  );
}

export function rejectQueueItem(transaction, itemId, lastError) {
  return transaction.runStatement('UPDATE sync_queue SET lastError = ? WHERE id = ?', [
    lastError,
    itemId,
  ]);
}

export function clearQueueErrors(transaction) {
  return transaction.runStatement(
    'UPDATE sync_queue SET lastError = NULL WHERE lastError IS NOT NULL',
  );
}

export function listRejectedItems(database, limit) {
  return database.queryRows(
    'SELECT * FROM sync_queue WHERE lastError IS NOT NULL ORDER BY id LIMIT ?',
    [limit],
  );
}

export function summarizeQueue(database) {
  return database.queryRow(
    `SELECT count(*) AS pendingCount, count(lastError) AS rejectedCount,
       coalesce(max(attempts), 0) AS maxAttemptCount
     FROM sync_queue`,
  );
}
