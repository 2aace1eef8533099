import { setImmediate, setTimeout } from 'node:timers/promises';

import { memoize } from 'es-toolkit';
import Database from 'libsql';

const BUSY_RETRY_DELAY_MS = 10;
const MAX_ATTEMPT_COUNT = 1000;

async function retryWhileBusy(operation) {
  for (let attemptCount = 1; ; attemptCount += 1) {
    try {
      return operation();
    } catch (error) {
      if (error.code !== 'SQLITE_BUSY' || attemptCount === MAX_ATTEMPT_COUNT) throw error;
      await setTimeout(BUSY_RETRY_DELAY_MS);
    }
  }
}

/** Real SQLite behind the part of expo-sqlite's async API that the app uses. */
export function openNodeConnection(path) {
  const database = new Database(path);
  const prepareStatement = memoize((sql) => database.prepare(sql));

  // expo-sqlite runs each call on a native thread, so the event loop turns before it resolves.
  function runAsynchronously(operation) {
    return async (...args) => {
      await setImmediate();
      return retryWhileBusy(() => operation(...args));
    };
  }

  function runScript(sql) {
    database.exec(sql);
    // SQLite's own wait would block the thread on which the other connection must commit.
    if (sql.includes('busy_timeout')) database.exec('PRAGMA busy_timeout = 0');
  }

  return {
    execAsync: runAsynchronously(runScript),
    runAsync: runAsynchronously((sql, params) => prepareStatement(sql).run(params)),
    getAllAsync: runAsynchronously((sql, params) => prepareStatement(sql).all(params)),
    getFirstAsync: runAsynchronously((sql, params) => {
      const row = prepareStatement(sql).get(params);
      if (!row) return null;
      const { _metadata, ...columns } = row;
      return columns;
    }),
    isInTransactionAsync: async () => database.inTransaction,
    closeAsync: async () => database.close(),
  };
}
