import { Mutex } from 'async-mutex';

import { applyMigrations } from './migrations';

const CONNECTION_PRAGMAS = `
  PRAGMA busy_timeout = 5000;
  PRAGMA journal_mode = WAL;
  PRAGMA synchronous = FULL;
  PRAGMA temp_store = MEMORY;
  -- With the defaults, each bulk write would overflow the cache and run a checkpoint.
  -- All three limits are about 32 MB.
  PRAGMA cache_size = -32000;
  PRAGMA wal_autocheckpoint = 8000;
  PRAGMA journal_size_limit = 32000000;
`;

/**
 * Wraps a connection that has expo-sqlite's async API, and migrates it.
 *
 * Statements on one connection see each other's uncommitted writes, so reads take the same mutex
 * as transactions. Inside runTransaction, use only the `transaction` argument: a call on the
 * database would wait for that mutex forever.
 */
export async function openDatabase(connection) {
  const mutex = new Mutex();
  const transaction = {
    queryRows: (sql, params = []) => connection.getAllAsync(sql, params),
    queryRow: (sql, params = []) => connection.getFirstAsync(sql, params),
    runStatement: (sql, params = []) => connection.runAsync(sql, params),
    runScript: (sql) => connection.execAsync(sql),
  };

  async function runTransaction(callback) {
    await connection.execAsync('BEGIN IMMEDIATE');
    try {
      const result = await callback(transaction);
      await connection.execAsync('COMMIT');
      return result;
    } catch (error) {
      // SQLite rolls back by itself after some errors, such as a full disk.
      if (await connection.isInTransactionAsync()) await connection.execAsync('ROLLBACK');
      throw error;
    }
  }

  await connection.execAsync(CONNECTION_PRAGMAS);
  await runTransaction(applyMigrations);

  return {
    queryRows: (sql, params) => mutex.runExclusive(() => transaction.queryRows(sql, params)),
    queryRow: (sql, params) => mutex.runExclusive(() => transaction.queryRow(sql, params)),
    runScript: (sql) => mutex.runExclusive(() => transaction.runScript(sql)),
    runTransaction: (callback) => mutex.runExclusive(() => runTransaction(callback)),
    closeConnection: () => mutex.runExclusive(() => connection.closeAsync()),
  };
}

export function deleteAllRows(database) {
  return database.runTransaction(async (transaction) => {
    const tables = await transaction.queryRows(
      "SELECT name FROM sqlite_schema WHERE type = 'table' AND name NOT LIKE 'sqlite%'",
    );
    for (const { name } of tables) await transaction.runStatement(`DELETE FROM ${name}`);
  });
}

/** Rewrites the file, so that no deleted row remains in it. */
export function compactDatabase(database) {
  return database.runScript('VACUUM; PRAGMA wal_checkpoint(TRUNCATE);');
}
