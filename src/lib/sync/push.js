import { recordFailedAttempt } from './attempts';
import { buildPushRequest, findRejectedItems, readPushBatch } from './pushBatch';
import { readSyncState, updateSyncState } from './syncState';
import { hasStatus } from '../../api/errors';
import { deleteQueueItems, rejectQueueItem } from '../../db/syncQueue';

function listItemIds(batch) {
  return batch.map((entry) => entry.itemId);
}

/** Excludes the rows that a 422 names from later batches. Rethrows any other error. */
async function handlePushError(runtime, batch, error) {
  const rejectedItems = hasStatus(error, 422) ? findRejectedItems(batch, error.detail) : [];
  if (rejectedItems.length === 0) {
    await recordFailedAttempt(runtime, listItemIds(batch));
    throw error;
  }
  await runtime.database.runTransaction(async (transaction) => {
    for (const { itemId, message } of rejectedItems) {
      await rejectQueueItem(transaction, itemId, message);
    }
  });
}

/** Returns whether the server fast-forwarded the cursor. */
async function pushBatch(runtime, batch) {
  const { api, database } = runtime;
  const { cursor: since } = await readSyncState(database);
  let cursor;
  try {
    ({ cursor } = await api.pushChanges(buildPushRequest(batch, since)));
  } catch (error) {
    await handlePushError(runtime, batch, error);
    return false;
  }
  await database.runTransaction(async (transaction) => {
    // By item id: a row edited during the request has a newer item, which stays queued.
    await deleteQueueItems(transaction, listItemIds(batch));
    if (cursor !== null) await updateSyncState(transaction, { cursor });
  });
  return cursor !== null;
}

/** Pushes the whole queue. Returns true if the last response shows that there is nothing to pull. */
export async function pushChanges(runtime) {
  let isFastForwarded = false;
  while (true) {
    const batch = await runtime.database.runTransaction(readPushBatch);
    if (batch.length === 0) return isFastForwarded;
    isFastForwarded = await pushBatch(runtime, batch);
  }
}
