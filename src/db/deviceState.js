/**
 * JSON values that belong to this device and are never synced as rows.
 *
 * @typedef {'account' | 'vault' | 'unverifiedVault' | 'lockout' | 'unsavedInput' | 'sync'} StateKey
 */

/** @param {StateKey} key */
export async function readDeviceState(database, key) {
  const row = await database.queryRow('SELECT value FROM device_state WHERE key = ?', [key]);
  return row ? JSON.parse(row.value) : null;
}

/** @param {StateKey} key */
export function writeDeviceState(transaction, key, value) {
  return transaction.runStatement('REPLACE INTO device_state VALUES (?, ?)', [
    key,
    JSON.stringify(value),
  ]);
}

/** Writes one value in a transaction of its own. */
export function commitDeviceState(database, key, value) {
  return database.runTransaction((transaction) => writeDeviceState(transaction, key, value));
}
