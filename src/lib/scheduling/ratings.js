import { pick } from 'es-toolkit';

import { RATINGS } from './scheduler';
import { getCardRow, saveSchedule } from '../../db/cards';
import { getReviewLog } from '../../db/reviewLogs';
import { saveLocalRows } from '../../db/syncedRows';
import { REVIEW_LOGS, SCHEDULE_FIELDS } from '../../db/tables';
import { generateRowId } from '../cards/rowIds';
import { commitChange, getNextTimestamp } from '../cards/store';

/**
 * Stores the outcome that the rating's button showed, and returns the entry that undoRating takes.
 *
 * @param card A card from the study queue, with the `outcomes` of previewRatings.
 */
export function rateCard(store, card, rating) {
  const { schedule, elapsedDays, scheduledDays } = card.outcomes[rating];
  const reviewLog = {
    id: generateRowId(store.crypto, store.clock.now()),
    cardId: card.id,
    rating: RATINGS.indexOf(rating) + 1,
    reviewedAt: schedule.lastReview,
    elapsedDays,
    scheduledDays,
    prevState: card.state,
    updatedAt: store.clock.now(),
    deleted: false,
  };
  return commitChange(store, 'rating', async (transaction) => {
    // A sync can change the stored schedule while the card is on screen. Undo restores that one.
    const storedRow = (await getCardRow(transaction, card.id)) ?? card;
    await saveSchedule(transaction, card.id, schedule, reviewLog.updatedAt);
    await saveLocalRows(transaction, REVIEW_LOGS, [reviewLog]);
    return { reviewLog, previousSchedule: pick(storedRow, SCHEDULE_FIELDS) };
  });
}

export function undoRating(store, { reviewLog, previousSchedule }) {
  return commitChange(store, 'rating', async (transaction) => {
    const storedLog = (await getReviewLog(transaction, reviewLog.id)) ?? reviewLog;
    const updatedAt = getNextTimestamp(store, storedLog.updatedAt);
    await saveLocalRows(transaction, REVIEW_LOGS, [{ ...storedLog, updatedAt, deleted: true }]);

    // Another device's later rating must survive. If it has been pulled, lastReview differs. If it
    // has not, it still wins the merge, because the undo is stamped previous + 1 instead of now.
    const storedRow = await getCardRow(transaction, reviewLog.cardId);
    if (storedRow?.lastReview === reviewLog.reviewedAt) {
      await saveSchedule(
        transaction,
        storedRow.id,
        previousSchedule,
        storedRow.scheduleUpdatedAt + 1,
      );
    }
  });
}
