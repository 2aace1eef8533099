import { ATTEMPTS_BEFORE_ISSUE } from './attempts';
import { readSyncState } from './syncState';
import { clearQueueErrors, listRejectedItems, summarizeQueue } from '../../db/syncQueue';
import { getCard } from '../cards/cards';
import { getDeckName } from '../cards/decks';

const MAX_LISTED_ITEM_COUNT = 50;

export async function getSyncSummary(database) {
  const { lastSyncedAt } = await readSyncState(database);
  return { ...(await summarizeQueue(database)), lastSyncedAt };
}

/** @returns {'issue' | 'offline' | 'retrying' | 'syncing' | 'synced'} */
export function getSyncPhase({ isOnline, rows, uploads }, summary) {
  if (!isOnline) return 'offline';
  const attemptCount = Math.max(rows.failureCount, uploads.failureCount, summary.maxAttemptCount);
  if (summary.rejectedCount > 0 || attemptCount >= ATTEMPTS_BEFORE_ISSUE) return 'issue';
  if (rows.failureCount > 0 || uploads.failureCount > 0) return 'retrying';
  return rows.isRunning || summary.pendingCount > 0 ? 'syncing' : 'synced';
}

async function getItemTitle(store, { entity, entityId }) {
  if (entity === 'deck') return getDeckName(store, entityId);
  if (entity === 'card') return (await getCard(store, entityId))?.front ?? null;
  return null;
}

/** Returns the queue items that the server rejected; `title` is a deck's name or a card's front. */
export async function describeRejectedItems(store) {
  const items = await listRejectedItems(store.database, MAX_LISTED_ITEM_COUNT);
  return Promise.all(
    items.map(async (item) => ({ ...item, title: await getItemTitle(store, item) })),
  );
}

/** Syncs now, rejected items included. */
export async function retrySync({ database, syncEngine }) {
  await database.runTransaction(clearQueueErrors);
  await syncEngine.syncNow();
}
