import { createStore } from 'zustand/vanilla';

import { downloadImages, uploadImages } from './imageTransfer';
import { createRetryingTask } from './retryingTask';
import { syncRows } from './syncRows';
import { readSyncState } from './syncState';

const IDLE_TASK_STATUS = { isRunning: false, failureCount: 0, error: null };

/**
 * Runs row sync, image upload and image download as separate tasks, so that a slow image never
 * delays rows. syncTriggers.js decides when they run.
 */
export function createSyncEngine(runtime) {
  const status = createStore(() => ({
    // Increases with every change of a task's status.
    revision: 0,
    isStarted: false,
    isOnline: true,
    rows: IDLE_TASK_STATUS,
    uploads: IDLE_TASK_STATUS,
    downloads: IDLE_TASK_STATUS,
  }));
  let controller;
  let rowCompletion = Promise.resolve();

  function createTask(name, operation) {
    return createRetryingTask({
      // After stop(), the running operation fails at its current or next request.
      operation: () => operation({ ...runtime, api: runtime.createApi(controller.signal) }),
      canRun: () => status.getState().isStarted && status.getState().isOnline,
      onStatusChange: (taskStatus) =>
        status.setState(({ revision }) => ({ [name]: taskStatus, revision: revision + 1 })),
    });
  }

  const uploadTask = createTask('uploads', uploadImages);
  const downloadTask = createTask('downloads', downloadImages);
  const rowTask = createTask('rows', async (taskRuntime) => {
    rowCompletion = syncRows(taskRuntime);
    await rowCompletion;
    uploadTask.runUnlessBackingOff();
  });

  /** Skips any backoff. Resolves, without rejecting, once rows and uploads have been attempted. */
  async function syncNow() {
    await rowTask.runNow();
    downloadTask.runNow();
    await uploadTask.runNow();
  }

  /** This device's own push is announced too, often before its response arrives. */
  async function syncToCursor(serverCursor) {
    await Promise.allSettled([rowCompletion]);
    const { cursor } = await readSyncState(runtime.database);
    if (serverCursor > cursor) await rowTask.runNow();
  }

  return {
    status,
    syncNow,
    syncToCursor,
    syncUnlessBackingOff: rowTask.runUnlessBackingOff,
    downloadImages: downloadTask.runNow,

    /** Does nothing without a session token and a vault. */
    start() {
      const { token, hasVault } = runtime.session.getState();
      if (status.getState().isStarted || !token || !hasVault) return;
      controller = new AbortController();
      status.setState({ isStarted: true });
      syncNow();
    },

    /** Resolves once no task is running. */
    async stop() {
      status.setState({ isStarted: false });
      controller?.abort();
      await Promise.all([rowTask, uploadTask, downloadTask].map((task) => task.resetTask()));
    },
  };
}
