import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';

import { backgroundTask } from '../backgroundTask';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(),
  unregisterTaskAsync: jest.fn(),
}));
jest.mock('../../lib/logging');

function defineTask(operation = async () => {}) {
  backgroundTask.define(operation);
  const [taskName, runTask] = TaskManager.defineTask.mock.lastCall;
  return { taskName, runTask };
}

test('the task reports success after its operation', async () => {
  const { runTask } = defineTask();

  expect(await runTask()).toBe(BackgroundTask.BackgroundTaskResult.Success);
});

test('the task reports a failed operation', async () => {
  const { runTask } = defineTask(() => Promise.reject(new Error('database is locked')));

  expect(await runTask()).toBe(BackgroundTask.BackgroundTaskResult.Failed);
});

test('enabling registers the defined task with an interval in minutes', async () => {
  const { taskName } = defineTask();

  await backgroundTask.setEnabled(true);

  expect(BackgroundTask.registerTaskAsync).toHaveBeenCalledWith(taskName, { minimumInterval: 360 });
});

test('disabling unregisters the defined task', async () => {
  const { taskName } = defineTask();

  await backgroundTask.setEnabled(false);

  expect(BackgroundTask.unregisterTaskAsync).toHaveBeenCalledWith(taskName);
});
