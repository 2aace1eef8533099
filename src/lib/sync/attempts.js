import { incrementAttemptCounts } from '../../db/syncQueue';

export const ATTEMPTS_BEFORE_ISSUE = 10;

/** The engine aborts `signal` when it stops or the device goes offline. Neither is an attempt. */
export async function recordFailedAttempt({ database, signal }, itemIds) {
  if (signal?.aborted) return;
  await database.runTransaction((transaction) => incrementAttemptCounts(transaction, itemIds));
}
