import { setImmediate } from 'node:timers/promises';

import { memoize } from 'es-toolkit';
import Database from 'libsql';

/** Real SQLite behind the part of expo-sqlite's async API that the app uses. */
export function openNodeConnection(path) {
  const database = new Database(path);
  const prepareStatement = memoize((sql) => database.prepare(sql));

  // expo-sqlite runs each call on a native thread, so the event loop turns before it resolves.
  function runAsynchronously(operation) {
    return async (...args) => {
      await setImmediate();
      return operation(...args);
    };
  }

  return {
    execAsync: runAsynchronously((sql) => database.exec(sql)),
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
