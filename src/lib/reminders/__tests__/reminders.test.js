/** @jest-environment-options {"timeZone": "Europe/Berlin"} */
import { runInThisContext } from 'node:vm';

import {
  createCardDueAt,
  createTestCard,
  enableReminders,
  rateCardById,
} from '../../../../test-support/builders';
import { createUnlockedDevice, getStore, restartDevice } from '../../../../test-support/devices';
import { createFakeClock } from '../../../../test-support/node/fakes';
import { updateSettings } from '../../cards/settings';
import { getStudyPlan } from '../../scheduling/studyPlan';
import { refreshReminders, refreshRemindersInBackground } from '../reminders';

let device;
let store;

// A test's process.env is a copy, on which TZ has no effect.
function setTimeZone(timeZone) {
  runInThisContext('process').env.TZ = timeZone;
}

/** Returns a local time in March 2027. Berlin's clocks go forward on the 28th. */
function getMarchTime(day, hour, minute = 0) {
  return new Date(2027, 2, day, hour, minute).getTime();
}

async function listRefreshedReminders() {
  await refreshReminders(device);
  return device.notifier.scheduledReminders;
}

beforeEach(async () => {
  setTimeZone('Europe/Berlin');
  device = await createUnlockedDevice({ clock: createFakeClock(getMarchTime(1, 9)) });
  device.notifier.permission = 'granted';
  store = getStore(device);
  await enableReminders(store);
});

test('2 cards due tomorrow give no reminder today and one on each later day', async () => {
  await createCardDueAt(store, getMarchTime(2, 4));
  await createCardDueAt(store, getMarchTime(2, 4));

  const reminders = await listRefreshedReminders();

  expect(reminders).toEqual(
    Array.from({ length: 29 }, (_, index) => ({ time: getMarchTime(2 + index, 19), count: 2 })),
  );
});

test("finishing the due cards at 18:00 cancels today's reminder", async () => {
  const cardIds = [
    await createCardDueAt(store, getMarchTime(1, 4)),
    await createCardDueAt(store, getMarchTime(1, 4)),
  ];
  const [todayReminder] = await listRefreshedReminders();
  device.clock.setTime(getMarchTime(1, 18));

  for (const id of cardIds) await rateCardById(store, id, 'good');

  expect(todayReminder).toEqual({ time: getMarchTime(1, 19), count: 2 });
  expect((await listRefreshedReminders())[0].time).toBeGreaterThan(todayReminder.time);
});

test("each count equals Home's due count at the delivery time, across three decks", async () => {
  for (const day of [1, 3, 20]) await createCardDueAt(store, getMarchTime(day, 20));

  const reminders = await listRefreshedReminders();

  const plans = await Promise.all(
    reminders.map(({ time }) => getStudyPlan({ ...store, clock: createFakeClock(time) })),
  );
  expect(reminders.map(({ count }) => count)).toEqual(plans.map(({ dueCount }) => dueCount));
  expect(reminders.at(-1).count).toBe(3);
});

test('new cards give no reminder', async () => {
  await createTestCard(store);

  expect(await listRefreshedReminders()).toEqual([]);
});

test('a reminder time that has passed today starts tomorrow', async () => {
  await createCardDueAt(store, getMarchTime(1, 4));
  await updateSettings(store, { reminderTime: '07:30' });

  const reminders = await listRefreshedReminders();

  expect(reminders[0].time).toBe(getMarchTime(2, 7, 30));
});

test('after a time zone change the next refresh schedules 19:00 local time', async () => {
  await createCardDueAt(store, getMarchTime(1, 4));
  await refreshReminders(device);

  setTimeZone('America/New_York');

  expect((await listRefreshedReminders())[0].time).toBe(Date.parse('2027-03-01T19:00-05:00'));
});

test('turning reminders off cancels them and the background task', async () => {
  await createCardDueAt(store, getMarchTime(1, 4));
  await refreshReminders(device);

  await updateSettings(store, { reminderEnabled: false });

  expect(await listRefreshedReminders()).toEqual([]);
  expect(device.backgroundTask.isEnabled).toBe(false);
});

test('nothing is scheduled without the permission', async () => {
  await createCardDueAt(store, getMarchTime(1, 4));

  device.notifier.permission = 'denied';

  expect(await listRefreshedReminders()).toEqual([]);
});

test('a reminder that the system rejects does not drop the later ones', async () => {
  await createCardDueAt(store, getMarchTime(1, 4));
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});

  jest.spyOn(device.notifier, 'schedule').mockRejectedValueOnce(new Error('The time has passed'));

  expect(await listRefreshedReminders()).toHaveLength(29);
});

test('the background task stays enabled while nothing is due within 30 days', async () => {
  await createCardDueAt(store, new Date(2027, 5, 1).getTime());

  await refreshReminders(device);

  expect(device.backgroundTask.isEnabled).toBe(true);
});

test('the background task counts due cards on a locked device', async () => {
  await createCardDueAt(store, getMarchTime(1, 4));
  const { services } = await restartDevice(device);

  await refreshRemindersInBackground(services);

  expect(services.notifier.scheduledReminders[0]).toEqual({ time: getMarchTime(1, 19), count: 1 });
});
