import { buildIsQueuedCondition } from './syncQueue';
import { DELETABLE_TABLES } from './tables';

export async function markAllRowsUnconfirmed(transaction) {
  for (const { name, entity } of DELETABLE_TABLES) {
    await transaction.runStatement(
      `INSERT OR IGNORE INTO unconfirmed_rows SELECT ?, id FROM ${name}`,
      [entity],
    );
  }
}

export function confirmRows(transaction, table, rows) {
  return transaction.runStatement(
    `DELETE FROM unconfirmed_rows
     WHERE entity = ? AND entityId IN (SELECT value FROM json_each(?))`,
    [table.entity, JSON.stringify(rows.map((row) => row.id))],
  );
}

export function confirmAllRows(transaction) {
  return transaction.runStatement('DELETE FROM unconfirmed_rows');
}

/** Deletes the rows that the server no longer has, except those with an unpushed change. */
export async function deleteUnconfirmedRows(transaction) {
  for (const table of DELETABLE_TABLES) {
    await transaction.runStatement(
      `DELETE FROM ${table.name}
       WHERE id IN (SELECT entityId FROM unconfirmed_rows WHERE entity = ?)
         AND NOT ${buildIsQueuedCondition(table)}`,
      [table.entity],
    );
  }
  await confirmAllRows(transaction);
}
