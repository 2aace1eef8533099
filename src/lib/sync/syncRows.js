import { recoverDecksIfUnlocked } from './deckRecovery';
import { pullChanges } from './pull';
import { pushChanges } from './push';
import { readPushBatch } from './pushBatch';
import { readSyncState, updateSyncState } from './syncState';

async function hasPendingRows(database) {
  return (await database.runTransaction(readPushBatch)).length > 0;
}

/** Pushes the queue and pulls what is new. The caller ensures that only one sync runs at a time. */
export async function syncRows(runtime) {
  const { database, clock } = runtime;
  // A device that pushed without knowing the epoch could not notice a later restore.
  if ((await readSyncState(database)).syncEpoch === null) await pullChanges(runtime);

  // A pull can queue rows again: after a restore, or for a recovered deck.
  do {
    const isFastForwarded = await pushChanges(runtime);
    if (!isFastForwarded) await pullChanges(runtime);
    await recoverDecksIfUnlocked(runtime);
  } while (await hasPendingRows(database));

  await database.runTransaction((transaction) =>
    updateSyncState(transaction, { lastSyncedAt: clock.now() }),
  );
}
