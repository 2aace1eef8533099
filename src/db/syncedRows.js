/** Writes that are the same for every synced table. */
import { buildIsQueuedCondition, enqueueRows, listQueuedIds } from './syncQueue';
import { DELETABLE_TABLES } from './tables';

/** Passes all rows as one JSON parameter, because each bound value crosses to native code. */
async function upsertRows(transaction, { name, columns }, rows) {
  const values = columns.map((_, index) => `value ->> ${index}`);
  const assignments = columns
    .filter((column) => column !== 'id')
    .map((column) => `${column} = excluded.${column}`);
  // jsonb parses each row once, instead of once per column.
  await transaction.runStatement(
    `WITH incoming AS MATERIALIZED (SELECT jsonb(value) AS value FROM json_each(?))
     INSERT INTO ${name} (${columns.join()}) SELECT ${values.join()} FROM incoming WHERE true
     ON CONFLICT (id) DO UPDATE SET ${assignments.join()}`,
    [JSON.stringify(rows.map((row) => columns.map((column) => row[column])))],
  );
}

/** Stores rows that changed on this device, together with their queue items. */
export async function saveLocalRows(transaction, table, rows) {
  await upsertRows(transaction, table, rows);
  await enqueueRows(transaction, table.entity, rows);
}

/** Stores rows from the server, except those that have an unpushed local change. */
export async function savePulledRows(transaction, table, rows) {
  const ids = rows.map((row) => row.id);
  const queuedIds = new Set(await listQueuedIds(transaction, table.entity, ids));
  const unqueuedRows = rows.filter((row) => !queuedIds.has(row.id));
  await upsertRows(transaction, table, unqueuedRows);
}

export async function deleteSyncedTombstones(transaction, updatedBefore) {
  for (const table of DELETABLE_TABLES) {
    await transaction.runStatement(
      `DELETE FROM ${table.name}
       WHERE deleted = 1 AND updatedAt < ? AND NOT ${buildIsQueuedCondition(table)}`,
      [updatedBefore],
    );
  }
}
