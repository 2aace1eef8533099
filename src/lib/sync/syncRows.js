import { recoverDecksIfUnlocked } from './deckRecovery';
import { pullChanges } from './pull';
import { pushChanges } from './push';
import { hasPendingRows } from './pushBatch';
import { readSyncState, updateSyncState } from './syncState';

async function exchangeRows(runtime) {
  // A device that pushed without knowing the epoch could not notice a later restore.
  const { syncEpoch } = await readSyncState(runtime.database);
  const isFastForwarded = syncEpoch !== null && (await pushChanges(runtime));
  if (!isFastForwarded) await pullChanges(runtime);
}

/** Pushes the queue and pulls what is new. The caller ensures that only one sync runs at a time. */
export async function syncRows(runtime) {
  const { database, clock } = runtime;
  // Deck recovery waits for an empty queue. A pull skips the tombstone of a queued card, which
  // therefore looks live until it has been pushed and pulled again.
  do {
    await exchangeRows(runtime);
  } while ((await hasPendingRows(database)) || (await recoverDecksIfUnlocked(runtime)));

  await database.runTransaction((transaction) =>
    updateSyncState(transaction, { lastSyncedAt: clock.now() }),
  );
}
