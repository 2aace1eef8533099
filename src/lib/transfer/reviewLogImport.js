import { chunk, groupBy, uniq } from 'es-toolkit';

import { listReviewLogsAtTimes } from '../../db/reviewLogTransfer';
import { saveLocalRows } from '../../db/syncedRows';
import { REVIEW_LOGS } from '../../db/tables';
import { generateRowId } from '../cards/rowIds';
import { getNextTimestamp } from '../cards/store';

const LOG_BATCH_SIZE = 1000;

/**
 * Returns a function that stores the review logs of one import, each with its new `cardId`.
 *
 * A file has no ids, so a stored log with the same `reviewedAt` is the same review. It is not
 * duplicated, and it moves to the imported card if its own card is deleted.
 */
export function createReviewLogImporter(store, transaction) {
  // A stored log matches at most one imported log, so two reviews in one millisecond both survive.
  const matchedIds = new Set();

  /** Returns null if the review is already stored on a live card. */
  function buildRow(log, storedLogs = []) {
    const storedLog = storedLogs.find(({ id }) => !matchedIds.has(id));
    const id = storedLog?.id ?? generateRowId(store.crypto, store.clock.now());
    matchedIds.add(id);
    if (storedLog?.hasLiveCard) return null;
    return { ...log, id, updatedAt: getNextTimestamp(store, storedLog?.updatedAt), deleted: false };
  }

  return async function importReviewLogs(logs) {
    for (const batch of chunk(logs, LOG_BATCH_SIZE)) {
      const times = uniq(batch.map((log) => log.reviewedAt));
      const storedLogs = await listReviewLogsAtTimes(transaction, times);
      const storedLogsByTime = groupBy(storedLogs, (log) => log.reviewedAt);
      const rows = batch.map((log) => buildRow(log, storedLogsByTime[log.reviewedAt]));
      await saveLocalRows(transaction, REVIEW_LOGS, rows.filter(Boolean));
    }
  };
}
