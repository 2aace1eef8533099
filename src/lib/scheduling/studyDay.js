/** A study day runs from 04:00 to 04:00 on the local wall clock. Times are epoch milliseconds. */
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

const ROLLOVER_HOUR = 4;

/** Returns the start of the study day that is `dayOffset` days after the one containing `time`. */
export function getStudyDayStart(time, dayOffset = 0) {
  const date = new Date(time);
  const dayOfMonth = date.getDate() - (date.getHours() < ROLLOVER_HOUR ? 1 : 0) + dayOffset;
  return new Date(date.getFullYear(), date.getMonth(), dayOfMonth, ROLLOVER_HOUR).getTime();
}

/** `end` is exclusive. */
export function getStudyDayRange(time, dayOffset = 0) {
  return { start: getStudyDayStart(time, dayOffset), end: getStudyDayStart(time, dayOffset + 1) };
}

/** The result is negative if `endTime` is in an earlier study day than `startTime`. */
export function countStudyDaysBetween(startTime, endTime) {
  return differenceInCalendarDays(getStudyDayStart(endTime), getStudyDayStart(startTime));
}
