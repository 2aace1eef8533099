import { formatDueTime } from '../../lib/scheduling/timeLabels';

/** Says when there is more to study, for a study plan that has nothing left now. */
export function describeNextStudy({ nextDue, deferredNewCount, nextNewCardTime }, now) {
  if (nextNewCardTime !== null && (nextDue === null || nextNewCardTime < nextDue)) {
    return 'More new cards tomorrow';
  }
  if (nextDue !== null) return `Next review ${formatDueTime(nextDue, now)}`;
  return deferredNewCount > 0
    ? 'New cards are turned off in Settings'
    : 'Add a card to get started';
}
