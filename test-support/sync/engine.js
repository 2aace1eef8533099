/** Runs the sync engine with its triggers. Its timers fire only when a test advances them. */

import { getSyncPhase, getSyncSummary } from '../../src/lib/sync/syncSummary';
import { startSyncTriggers } from '../../src/lib/sync/syncTriggers';
import { startAutoLock } from '../../src/lib/vault/locking';
import { waitUntil } from '../polling';

let cleanups = [];

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['Date', 'nextTick', 'queueMicrotask', 'setImmediate'] });
});

afterEach(() => {
  cleanups.forEach((cleanup) => cleanup());
  cleanups = [];
  jest.useRealTimers();
});

export function getEngineStatus(device) {
  return device.syncEngine.status.getState();
}

/** Resolves once the work that has been triggered so far has ended. */
export function waitUntilIdle(device) {
  return waitUntil(async () => {
    const previousRevision = getEngineStatus(device).revision;
    // A trigger queries the database before it starts a task. The first query lets it take its
    // turn at the database's mutex, and the second ends after it.
    await device.database.queryRow('SELECT 1');
    await device.database.queryRow('SELECT 1');
    const { revision, rows, uploads, downloads } = getEngineStatus(device);
    const isRunning = [rows, uploads, downloads].some((task) => task.isRunning);
    return !isRunning && revision === previousRevision;
  });
}

/** Resolves once the device has received and handled `totalCount` WebSocket messages. */
export async function waitForLiveUpdates(device, totalCount) {
  await waitUntil(() => device.network.cursors.length >= totalCount);
  await waitUntilIdle(device);
}

/** Resolves after the first sync and the first live update. Clears the recorded routes. */
export async function startEngine(device) {
  cleanups.push(startAutoLock(device), startSyncTriggers(device));
  await waitForLiveUpdates(device, 1);
  device.network.clearRoutes();
}

/** Fires the timers that are due within `durationMs`, and waits for the work that they start. */
export function advanceTimers(device, durationMs) {
  jest.advanceTimersByTime(durationMs);
  return waitUntilIdle(device);
}

export async function readSyncStatus(device) {
  const summary = await getSyncSummary(device.database);
  return { ...summary, phase: getSyncPhase(getEngineStatus(device), summary) };
}
