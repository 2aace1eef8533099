import { createTestDevice } from '../../../../test-support/devices';
import { refreshReminders, startReminderTriggers } from '../reminders';

let device;
let stopTriggers;

/** Runs the pending refreshes and returns their number. Each refresh calls notifier.cancel once. */
async function countPendingRefreshes() {
  device.notifier.cancel = jest.fn();
  jest.runOnlyPendingTimers();
  // Refreshes run in order, so this extra one ends after all the others.
  await refreshReminders(device);
  return device.notifier.cancel.mock.calls.length - 1;
}

beforeEach(async () => {
  device = await createTestDevice();
  jest.useFakeTimers();
  stopTriggers = startReminderTriggers(device);
});

afterEach(() => {
  stopTriggers();
  jest.useRealTimers();
});

test('a start refreshes the reminders', async () => {
  expect(await countPendingRefreshes()).toBe(1);
});

test.each([
  ['a settings change', ({ events }) => events.emit('localChange', 'settings')],
  ['a content change', ({ events }) => events.emit('localChange', 'content')],
  ['a pulled change', ({ events }) => events.emit('remoteChange')],
  ['the end of a study session', ({ events }) => events.emit('studyEnd')],
  ['returning to the app', ({ appState }) => appState.setForeground(true)],
])('%s refreshes the reminders', async (_, fireTrigger) => {
  await countPendingRefreshes();

  fireTrigger(device);

  expect(await countPendingRefreshes()).toBe(1);
});

test('a single rating does not refresh the reminders', async () => {
  await countPendingRefreshes();

  device.events.emit('localChange', 'rating');

  expect(await countPendingRefreshes()).toBe(0);
});

test('leaving the app after a rating refreshes the reminders', async () => {
  await countPendingRefreshes();
  device.events.emit('localChange', 'rating');

  device.appState.setForeground(false);

  expect(await countPendingRefreshes()).toBe(1);
});

test('leaving the app without a change keeps the scheduled reminders', async () => {
  await countPendingRefreshes();

  device.appState.setForeground(false);

  expect(await countPendingRefreshes()).toBe(0);
});
