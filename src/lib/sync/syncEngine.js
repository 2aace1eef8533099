import { createStore } from 'zustand/vanilla';

import { downloadImages, uploadImages } from './imageTransfer';
import { hasPendingRows } from './pushBatch';
import { createRetryingTask, IDLE_TASK_STATUS } from './retryingTask';
import { syncRows } from './syncRows';
import { readSyncState } from './syncState';
import { canSync } from '../account/sessionState';

/**
 * Runs row sync, image upload and image download as separate tasks, so that a slow image never
 * delays rows. syncTriggers.js decides when they run.
 */
export function createSyncEngine(runtime) {
  const status = createStore(() => ({
    // Increases with every change of the other fields.
    revision: 0,
    isStarted: false,
    isOnline: true,
    rows: IDLE_TASK_STATUS,
    uploads: IDLE_TASK_STATUS,
    downloads: IDLE_TASK_STATUS,
  }));
  let controller = new AbortController();

  function updateStatus(changes) {
    status.setState(({ revision }) => ({ ...changes, revision: revision + 1 }));
  }

  /** Makes each running operation fail at its current or next request. */
  function abortOperations() {
    controller.abort();
    controller = new AbortController();
  }

  function createTask(name, operation) {
    return createRetryingTask({
      operation() {
        const { signal } = controller;
        return operation({ ...runtime, signal, api: runtime.createApi(signal) });
      },
      canRun: () => status.getState().isStarted && status.getState().isOnline,
      onStatusChange: (taskStatus) => updateStatus({ [name]: taskStatus }),
    });
  }

  const uploadTask = createTask('uploads', uploadImages);
  const downloadTask = createTask('downloads', downloadImages);
  const rowTask = createTask('rows', async (taskRuntime) => {
    await syncRows(taskRuntime);
    uploadTask.runUnlessBackingOff();
  });

  /** Skips any backoff. Resolves, without rejecting, once rows and uploads have been attempted. */
  async function syncNow() {
    uploadTask.cancelRetry();
    await rowTask.runNow();
    downloadTask.runNow();
    // A successful row sync has started the uploads; runNow would repeat a failed one at once.
    await uploadTask.runUnlessBackingOff();
  }

  return {
    status,
    syncNow,
    downloadImages: downloadTask.runNow,

    /** Sends no request if another sync has pushed the rows already. */
    syncPendingRows: () => rowTask.runUnlessBackingOff(() => hasPendingRows(runtime.database)),

    /**
     * The server announces this device's own pushes too. If the announcement skipped the backoff,
     * a push that is stored but never acknowledged would repeat without a delay.
     */
    syncToCursor: (serverCursor) =>
      rowTask.runUnlessBackingOff(
        async () => serverCursor > (await readSyncState(runtime.database)).cursor,
      ),

    setOnline(isOnline) {
      if (isOnline === status.getState().isOnline) return;
      updateStatus({ isOnline });
      // A request on the lost connection would block the next sync until its timeout.
      if (isOnline) syncNow();
      else abortOperations();
    },

    /** Does nothing without a session token and a vault. */
    start() {
      if (status.getState().isStarted || !canSync(runtime.session.getState())) return;
      updateStatus({ isStarted: true });
      syncNow();
    },

    /** Resolves once no task is running. */
    async stop() {
      updateStatus({ isStarted: false });
      abortOperations();
      await Promise.all([rowTask, uploadTask, downloadTask].map((task) => task.resetTask()));
    },
  };
}
