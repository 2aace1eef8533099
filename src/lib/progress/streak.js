import { range } from 'es-toolkit';

import { findRangeWithoutReviews } from '../../db/reviewLogs';
import { getStudyDayRange } from '../scheduling/studyDay';

const DAYS_PER_QUERY = 60;

async function countConsecutiveDaysBeforeToday(database, now) {
  for (let dayCount = 0; ; dayCount += DAYS_PER_QUERY) {
    const days = range(DAYS_PER_QUERY).map((index) => getStudyDayRange(now, -1 - dayCount - index));
    const gapIndex = await findRangeWithoutReviews(database, days);
    if (gapIndex !== null) return dayCount + gapIndex;
  }
}

/** Counts consecutive study days with a review. Today does not break the streak until it ends. */
export async function getStreak({ database, clock }) {
  const now = clock.now();
  const hasStudiedToday =
    (await findRangeWithoutReviews(database, [getStudyDayRange(now)])) === null;
  const previousDayCount = await countConsecutiveDaysBeforeToday(database, now);
  return { dayCount: previousDayCount + (hasStudiedToday ? 1 : 0), hasStudiedToday };
}
