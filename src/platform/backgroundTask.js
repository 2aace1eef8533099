import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';

import { logError } from '../lib/logging';

const TASK_NAME = 'refresh-reminders';
const MINIMUM_INTERVAL_MINUTES = 6 * 60;

export const backgroundTask = {
  /** Must be called while the bundle loads, outside any component. */
  define(operation) {
    TaskManager.defineTask(TASK_NAME, async () => {
      try {
        await operation();
        return BackgroundTask.BackgroundTaskResult.Success;
      } catch (error) {
        logError(error);
        return BackgroundTask.BackgroundTaskResult.Failed;
      }
    });
  },

  async setEnabled(isEnabled) {
    if (isEnabled) {
      await BackgroundTask.registerTaskAsync(TASK_NAME, {
        minimumInterval: MINIMUM_INTERVAL_MINUTES,
      });
    } else {
      await BackgroundTask.unregisterTaskAsync(TASK_NAME);
    }
  },
};
