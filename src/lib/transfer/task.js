import { delay, noop } from 'es-toolkit';

import { CancellationError } from './errors';

const TIME_SLICE_MS = 12;
// Each report renders the progress screen.
const REPORT_INTERVAL_MS = 100;

/**
 * Returns the context of one long operation, which awaits `reportProgress` between its steps. That
 * call yields to the event loop once per time slice, and throws if `signal` is aborted.
 *
 * @param {(progress: {stage: string, fraction: number}) => void} [options.onProgress]
 */
export function createTask({ signal, onProgress = noop } = {}) {
  let sliceStartedAt = performance.now();
  let lastReport = null;

  function throwIfCancelled() {
    if (signal?.aborted) throw new CancellationError('The signal is aborted');
  }

  function isTimeSliceOver() {
    return performance.now() - sliceStartedAt >= TIME_SLICE_MS;
  }

  async function yieldToEventLoop() {
    await delay(0);
    sliceStartedAt = performance.now();
    throwIfCancelled();
  }

  async function reportProgress(stage, fraction) {
    throwIfCancelled();
    const time = performance.now();
    const isFinished = fraction === 1;
    const hasStateChanged = stage !== lastReport?.stage || isFinished !== lastReport.isFinished;
    if (hasStateChanged || time - lastReport.time >= REPORT_INTERVAL_MS) {
      lastReport = { stage, isFinished, time };
      onProgress({ stage, fraction });
    }
    if (isTimeSliceOver()) await yieldToEventLoop();
  }

  return { isTimeSliceOver, yieldToEventLoop, reportProgress };
}
