import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createNotifier } from '../notifier';
import { preferences } from '../preferences';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const DELIVERY_TIME = Date.parse('2027-03-01T19:00:00Z');
const ANDROID_13_INITIAL_RESPONSE = { status: 'denied', granted: false, canAskAgain: true };

beforeEach(async () => {
  jest.restoreAllMocks();
  jest.clearAllMocks();
  await preferences.clearFlags();
});

test.each([
  ['iOS before the prompt', { status: 'undetermined', canAskAgain: true }, 'undetermined'],
  ['Android 13 before the prompt', ANDROID_13_INITIAL_RESPONSE, 'undetermined'],
  ['a granted permission', { status: 'granted', canAskAgain: true }, 'granted'],
  ['a final refusal', { status: 'denied', canAskAgain: false }, 'denied'],
])('getPermission reads the response of %s', async (_, response, expectedPermission) => {
  Notifications.getPermissionsAsync.mockResolvedValue(response);

  expect(await createNotifier().getPermission()).toBe(expectedPermission);
});

test('one refusal on Android 13 counts as denied, also after a restart', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue(ANDROID_13_INITIAL_RESPONSE);

  await createNotifier().requestPermission();

  expect(await createNotifier().getPermission()).toBe('denied');
});

test('Android creates the channel before it requests the permission', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  await createNotifier().requestPermission();

  expect(Notifications.setNotificationChannelAsync.mock.invocationCallOrder[0]).toBeLessThan(
    Notifications.requestPermissionsAsync.mock.invocationCallOrder[0],
  );
});

test('Android schedules on the channel that it created', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  await createNotifier().schedule(DELIVERY_TIME, 2);

  const [{ trigger }] = Notifications.scheduleNotificationAsync.mock.lastCall;
  expect(trigger.channelId).toBe(Notifications.setNotificationChannelAsync.mock.lastCall[0]);
});

test.each([
  [1, '1 card due'],
  [2, '2 cards due'],
])('a count of %i is scheduled at its date as "%s"', async (count, body) => {
  await createNotifier().schedule(DELIVERY_TIME, count);

  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    content: { title: 'Time to review', body, sound: true },
    trigger: expect.objectContaining({ type: 'date', date: DELIVERY_TIME }),
  });
});

test('cancel removes every scheduled notification', async () => {
  await createNotifier().cancel();

  expect(Notifications.cancelAllScheduledNotificationsAsync).toHaveBeenCalled();
});

test('a reminder is shown while the app is open', async () => {
  createNotifier();
  const [handler] = Notifications.setNotificationHandler.mock.lastCall;

  const behavior = await handler.handleNotification();

  expect(behavior).toMatchObject({ shouldShowBanner: true, shouldShowList: true });
});

test('a tap reaches the listener', () => {
  const listener = jest.fn();
  createNotifier().subscribeToTaps(listener);
  const [emitResponse] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;

  emitResponse();

  expect(listener).toHaveBeenCalledTimes(1);
});
