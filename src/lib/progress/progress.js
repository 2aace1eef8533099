import { chunk, range, sumBy } from 'es-toolkit';

import { getStreak } from './streak';
import { listMostLapsedCardRows } from '../../db/cards';
import { countReviewsByRange, hasReviewLogs } from '../../db/reviewLogs';
import { getSettings } from '../../db/settings';
import { countDueCards } from '../../db/studyQueue';
import { decryptRow } from '../cards/rowEncryption';
import { getStudyDayRange, getStudyDayStart } from '../scheduling/studyDay';

const WEEK_COUNT = 12;
export const RECALL_DAY_COUNT = 30;
const FORECAST_DAY_COUNT = 7;
const LAPSED_CARD_COUNT = 5;

/** Returns the review counts of each study day from the Monday of the first week to today. */
async function listStudyDays(database, now) {
  const daysSinceMonday = (new Date(getStudyDayStart(now)).getDay() + 6) % 7;
  const firstDayOffset = -(WEEK_COUNT - 1) * 7 - daysSinceMonday;
  const days = range(firstDayOffset, 1).map((dayOffset) => getStudyDayRange(now, dayOffset));
  const counts = await countReviewsByRange(database, days);
  return days.map(({ start }, index) => ({ start, ...counts[index] }));
}

/** Learning steps are excluded, because the target retention applies only to review cards. */
function calculateRecall(days) {
  const testedCount = sumBy(days, (day) => day.testedCount);
  return testedCount === 0 ? null : sumBy(days, (day) => day.recalledCount) / testedCount;
}

/** Today's count is Home's due count. A learning step that ends later counts towards tomorrow. */
async function listForecastDays(database, now) {
  const forecast = [];
  let dueAfter;
  for (const dayOffset of range(FORECAST_DAY_COUNT)) {
    const { start, end } = getStudyDayRange(now, dayOffset);
    const dueBy = dayOffset === 0 ? now : end - 1;
    forecast.push({ start, dueCount: await countDueCards(database, null, { dueAfter, dueBy }) });
    dueAfter = dueBy;
  }
  return forecast;
}

/** Returns null before the first review. */
export async function getProgress(store) {
  const { database, clock } = store;
  if (!(await hasReviewLogs(database))) return null;
  const now = clock.now();
  const days = await listStudyDays(database, now);
  const recallDays = days.slice(-RECALL_DAY_COUNT);
  const lapsedRows = await listMostLapsedCardRows(database, LAPSED_CARD_COUNT);
  return {
    streak: await getStreak(store),
    recall: calculateRecall(recallDays),
    testedCount: sumBy(recallDays, (day) => day.testedCount),
    targetRetention: (await getSettings(database)).targetRetention,
    weeks: chunk(days, 7).map((weekDays) => ({
      days: weekDays,
      recall: calculateRecall(weekDays),
    })),
    forecast: await listForecastDays(database, now),
    lapsedCards: lapsedRows.map((row) => decryptRow(store, 'card', row)),
  };
}
