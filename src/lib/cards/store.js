import { createCipher } from '../crypto/cipher';

/** Returns the card store: everything needed to read and write plaintext. */
export function createCardStore({ database, crypto, clock, fileStore, events }, masterKey) {
  const cipher = createCipher(crypto, masterKey);
  return { database, crypto, clock, fileStore, events, masterKey, cipher, formReaders: new Set() };
}

/**
 * Runs a local write in one transaction, then emits localChange with `subject`.
 *
 * @param {'content' | 'rating' | 'settings'} subject
 */
export async function commitChange(store, subject, callback) {
  const result = await store.database.runTransaction(callback);
  store.events.emit('localChange', subject);
  return result;
}

/**
 * Runs `callback` with a store whose reads and writes all belong to one transaction. localChange is
 * then emitted before the commit; the listeners' queries wait for it at the database's mutex.
 */
export function runAtomically(store, callback) {
  return store.database.runTransaction((transaction) => {
    const runTransaction = (nestedCallback) => nestedCallback(transaction);
    return callback({ ...store, database: { ...transaction, runTransaction } });
  });
}

/** A write must win over the value that it replaces, even if that came from a faster clock. */
export function getNextTimestamp(store, previousTimestamp = 0) {
  return Math.max(store.clock.now(), previousTimestamp + 1);
}
