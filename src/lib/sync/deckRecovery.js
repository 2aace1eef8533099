import { readSyncState } from './syncState';
import { listMissingDecks } from '../../db/decks';
import { saveLocalRows } from '../../db/syncedRows';
import { DECKS } from '../../db/tables';
import { encryptRow } from '../cards/rowEncryption';

const RECOVERED_DECK_NAME = 'Recovered cards';

/** Recreates each deleted deck that still has a live card. Returns whether there was one. */
export async function recoverDecks(store, transaction) {
  const missingDecks = await listMissingDecks(transaction);
  // During a pull, a deck or the tombstones of its cards may be in a later page.
  if (missingDecks.length === 0 || !(await readSyncState(transaction)).isPullComplete) return false;

  const rows = missingDecks.map(({ id, updatedAt }) =>
    encryptRow(store, 'deck', {
      id,
      name: RECOVERED_DECK_NAME,
      createdAt: store.clock.now(),
      // Wins over the tombstone, but not over a real name that another device has yet to push.
      updatedAt: updatedAt + 1,
      deleted: false,
    }),
  );
  await saveLocalRows(transaction, DECKS, rows);
  return true;
}

/** The deck's name needs the master key, so a locked device recovers decks at its next unlock. */
export async function recoverDecksIfUnlocked({ session, database, events }) {
  const { store } = session.getState();
  if (!store) return false;
  const hasRecovered = await database.runTransaction((transaction) =>
    recoverDecks(store, transaction),
  );
  if (hasRecovered) events.emit('localChange', 'content');
  return hasRecovered;
}
