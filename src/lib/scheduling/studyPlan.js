import { getStudyDayRange } from './studyDay';
import { getNewCardAllowance } from './studyQueue';
import { countReviewedCards } from '../../db/reviewLogs';
import { getSettings } from '../../db/settings';
import { countDueCards, countNewCards, findEarliestCardRow } from '../../db/studyQueue';

/**
 * Returns what a study session would contain now. `newCount` respects the daily limit, and
 * `deferredNewCount` is the number of new cards beyond it. A null `deckId` means all decks.
 */
export async function getStudyPlan({ database, clock }, deckId = null) {
  const now = clock.now();
  const totalNewCount = await countNewCards(database, deckId);
  const newCount = Math.min(totalNewCount, await getNewCardAllowance(database, now));
  const deferredNewCount = totalNewCount - newCount;
  const { newPerDay } = await getSettings(database);
  return {
    dueCount: await countDueCards(database, deckId, { dueBy: now }),
    newCount,
    deferredNewCount,
    nextNewCardTime: deferredNewCount > 0 && newPerDay > 0 ? getStudyDayRange(now).end : null,
    nextDue: (await findEarliestCardRow(database, deckId))?.due ?? null,
  };
}

export function countCardsDoneToday({ database, clock }) {
  return countReviewedCards(database, getStudyDayRange(clock.now()));
}
