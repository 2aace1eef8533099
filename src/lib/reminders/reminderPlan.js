import { countDueCards } from '../../db/studyQueue';

const PLANNED_DAY_COUNT = 30;

/** Returns the local time `reminderTime` ("HH:mm") on the calendar day `dayOffset` after `now`. */
export function getDeliveryTime(reminderTime, now, dayOffset = 0) {
  const [hours, minutes] = reminderTime.split(':').map(Number);
  const date = new Date(now);
  return new Date(
    date.getFullYear(),
    date.getMonth(),
    date.getDate() + dayOffset,
    hours,
    minutes,
  ).getTime();
}

/**
 * Returns `{time, count}` for each of the next 30 reminder times at which cards are due. The counts
 * assume no further study, so they stay correct if the app never runs again.
 */
export async function planReminders(database, reminderTime, now) {
  const firstDayOffset = getDeliveryTime(reminderTime, now) > now ? 0 : 1;
  const reminders = [];
  let count = 0;
  let previousTime;
  for (let index = 0; index < PLANNED_DAY_COUNT; index += 1) {
    const time = getDeliveryTime(reminderTime, now, firstDayOffset + index);
    count += await countDueCards(database, null, { dueAfter: previousTime, dueBy: time });
    if (count > 0) reminders.push({ time, count });
    previousTime = time;
  }
  return reminders;
}
