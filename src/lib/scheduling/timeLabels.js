import { daysInYear, millisecondsInMinute, minutesInDay } from 'date-fns/constants';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { round } from 'es-toolkit';

import { countStudyDaysBetween } from './studyDay';

/** Returns the label of a rating button, such as "10 min", "7 d" or "3.5 mo". */
export function formatInterval(intervalDays) {
  if (intervalDays < 1) return `${Math.round(intervalDays * minutesInDay)} min`;
  if (intervalDays < 100) return `${intervalDays} d`;
  if (intervalDays < 365) return `${round((intervalDays / daysInYear) * 12, 1)} mo`;
  return `${round(intervalDays / daysInYear, 1)} y`;
}

/** Returns the words that follow "Due", such as "now", "in 8 min", "tomorrow" or "on Mar 4". */
export function formatDueTime(due, now) {
  if (due <= now) return 'now';
  const minuteCount = Math.ceil((due - now) / millisecondsInMinute);
  if (minuteCount < 60) return `in ${minuteCount} min`;
  const dayCount = countStudyDaysBetween(now, due);
  if (dayCount === 0) return 'later today';
  if (dayCount === 1) return 'tomorrow';
  if (dayCount <= 14) return `in ${dayCount} days`;
  return `on ${format(due, isSameYear(due, now) ? 'MMM d' : 'MMM d, yyyy')}`;
}

export function formatDuration(durationMs) {
  const secondCount = Math.max(1, Math.round(durationMs / 1000));
  if (secondCount < 60) return `${secondCount} s`;
  return `${Math.round(secondCount / 60)} min`;
}
