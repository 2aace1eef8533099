import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { preferences } from './preferences';
import { formatCount } from '../lib/text';

const CHANNEL_ID = 'daily-reminder';
const PROMPTED_FLAG_NAME = 'notificationPermissionRequested';

/** @returns {Promise<'granted' | 'denied' | 'undetermined'>} */
async function getPermission() {
  const { status, canAskAgain } = await Notifications.getPermissionsAsync();
  // Android 13 and later report this both before the first prompt and after one refusal.
  if (status === 'denied' && canAskAgain) {
    return (await preferences.getFlag(PROMPTED_FLAG_NAME)) ? 'denied' : 'undetermined';
  }
  return status;
}

async function createChannel() {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Daily reminder',
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

export function createNotifier() {
  // Without a handler, a reminder that arrives while the app is open is not shown.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });

  return {
    getPermission,

    async requestPermission() {
      // Android 13 shows the prompt only after a channel exists.
      await createChannel();
      await Notifications.requestPermissionsAsync();
      await preferences.setFlag(PROMPTED_FLAG_NAME, true);
    },

    /** Schedules one notification at `time`, in epoch milliseconds. */
    async schedule(time, count) {
      await createChannel();
      await Notifications.scheduleNotificationAsync({
        content: {
          title: 'Time to review',
          body: `${formatCount(count, 'card')} due`,
          sound: true,
        },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: time,
          channelId: CHANNEL_ID,
        },
      });
    },

    cancel: () => Notifications.cancelAllScheduledNotificationsAsync(),

    subscribeToTaps(listener) {
      const subscription = Notifications.addNotificationResponseReceivedListener(listener);
      return () => subscription.remove();
    },
  };
}
