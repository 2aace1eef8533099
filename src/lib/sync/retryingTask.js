import { Mutex } from 'async-mutex';

export const MIN_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 5 * 60_000;

export const IDLE_TASK_STATUS = { isRunning: false, failureCount: 0, error: null };

export function getRetryDelayMs(failureCount) {
  return Math.min(MIN_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
}

/**
 * Runs `operation` one at a time while `canRun()` holds, and retries it with exponential backoff.
 * `onStatusChange` receives `{isRunning, failureCount, error}`.
 */
export function createRetryingTask({ operation, canRun, onStatusChange }) {
  const requestMutex = new Mutex();
  let status = IDLE_TASK_STATUS;
  let isRequested = false;
  let completion = Promise.resolve();
  let retryTimer = null;

  function updateStatus(changes) {
    status = { ...status, ...changes };
    onStatusChange(status);
  }

  function cancelRetry() {
    clearTimeout(retryTimer);
    retryTimer = null;
  }

  async function runWhileRequested() {
    updateStatus({ isRunning: true });
    while (isRequested && canRun()) {
      isRequested = false;
      cancelRetry();
      try {
        await operation();
        updateStatus({ failureCount: 0, error: null });
      } catch (error) {
        // Going offline or stopping is not a failed attempt.
        if (!canRun()) break;
        updateStatus({ failureCount: status.failureCount + 1, error });
        retryTimer = setTimeout(runNow, getRetryDelayMs(status.failureCount));
      }
    }
    updateStatus({ isRunning: false });
  }

  /** Resolves once a run that started after this call has ended. Never rejects. */
  function runNow() {
    isRequested = true;
    cancelRetry();
    if (!status.isRunning && canRun()) completion = runWhileRequested();
    return completion;
  }

  /** Waits for earlier runs, because they can start a backoff or make `isNeeded()` false. */
  function runUnlessBackingOff(isNeeded = () => true) {
    return requestMutex.runExclusive(async () => {
      await completion;
      if (canRun() && (await isNeeded()) && retryTimer === null) await runNow();
    });
  }

  /** Call once `canRun()` is false. Resolves when the current run has ended. */
  async function resetTask() {
    cancelRetry();
    await completion;
    updateStatus({ failureCount: 0, error: null });
  }

  return { runNow, runUnlessBackingOff, cancelRetry, resetTask };
}
