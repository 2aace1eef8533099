import { createTestDeck } from '../../../../test-support/builders';
import { getStore } from '../../../../test-support/devices';
import { waitUntil } from '../../../../test-support/polling';
import { createSyncedDevices } from '../../../../test-support/sync/devices';
import {
  advanceTimers,
  getEngineStatus,
  readSyncStatus,
  startEngine,
  waitForLiveUpdates,
  waitUntilIdle,
} from '../../../../test-support/sync/engine';
import {
  dropRequest,
  dropResponse,
  PULL,
  PUSH,
  respondWithStatus,
  stallRequest,
} from '../../../../test-support/sync/network';
import { MIN_RETRY_DELAY_MS } from '../retryingTask';
import { WRITE_DEBOUNCE_MS } from '../syncTriggers';

const RETRY_DELAYS_MS = [2, 4, 8, 16, 32, 64, 128, 256, 300, 300, 300].map(
  (seconds) => seconds * 1000,
);

/** Returns a device whose pushes fail. The first attempt has been made. */
async function createFailingDevice(handlePush = respondWithStatus(503)) {
  const [device] = await createSyncedDevices(1);
  await createTestDeck(getStore(device));
  device.network.interceptAll(PUSH, handlePush);
  await startEngine(device);
  return device;
}

async function runRetries(device, retryCount) {
  for (const delayMs of RETRY_DELAYS_MS.slice(0, retryCount)) await advanceTimers(device, delayMs);
}

async function createDeviceWithStalledPush() {
  const [device] = await createSyncedDevices(1);
  await startEngine(device);
  device.network.interceptNext(PUSH, stallRequest);
  await createTestDeck(getStore(device));
  jest.advanceTimersByTime(WRITE_DEBOUNCE_MS);
  await waitUntil(() => device.network.routes.includes(PUSH));
  return device;
}

test('the retry delay doubles from 2 seconds up to 5 minutes', async () => {
  const device = await createFailingDevice();

  for (const [retryCount, delayMs] of RETRY_DELAYS_MS.entries()) {
    await advanceTimers(device, delayMs - 1);
    expect(device.network.routes).toHaveLength(retryCount);
    await advanceTimers(device, 1);
    expect(device.network.routes).toHaveLength(retryCount + 1);
  }
});

test.each([
  { attemptCount: 9, phase: 'retrying' },
  { attemptCount: 10, phase: 'issue' },
])('the phase is $phase after $attemptCount failed attempts', async ({ attemptCount, phase }) => {
  const device = await createFailingDevice(dropRequest);

  await runRetries(device, attemptCount - 1);

  expect(await readSyncStatus(device)).toMatchObject({ phase, maxAttemptCount: attemptCount });
});

test('ten failed pulls are a sync issue', async () => {
  const [device] = await createSyncedDevices(1);
  device.network.interceptAll(PULL, respondWithStatus(500));
  await startEngine(device);

  await runRetries(device, 9);

  expect(await readSyncStatus(device)).toMatchObject({ phase: 'issue' });
});

test('a successful retry ends the sync issue', async () => {
  const device = await createFailingDevice();
  await runRetries(device, 9);
  device.network.clearInterceptors();

  await advanceTimers(device, RETRY_DELAYS_MS[9]);

  expect(await readSyncStatus(device)).toMatchObject({ phase: 'synced', pendingCount: 0 });
});

test('a write does not skip the backoff', async () => {
  const device = await createFailingDevice();
  await runRetries(device, 1);
  device.network.clearRoutes();

  await createTestDeck(getStore(device));
  await advanceTimers(device, WRITE_DEBOUNCE_MS);

  expect(device.network.routes).toEqual([]);
});

test('the live update of a push whose response was lost does not skip the backoff', async () => {
  const [device] = await createSyncedDevices(1);
  await startEngine(device);
  device.network.interceptNext(PUSH, dropResponse);
  await createTestDeck(getStore(device));

  await advanceTimers(device, WRITE_DEBOUNCE_MS);
  await waitForLiveUpdates(device, 2);

  expect(device.network.routes).toEqual([PUSH]);
});

test('an offline device makes no attempt', async () => {
  const [device] = await createSyncedDevices(1);
  await startEngine(device);
  device.connectivity.setOnline(false);

  await createTestDeck(getStore(device));
  await runRetries(device, 10);

  expect(device.network.routes).toEqual([]);
  expect(await readSyncStatus(device)).toMatchObject({ phase: 'offline', maxAttemptCount: 0 });
});

test('going offline ends a request without counting an attempt', async () => {
  const device = await createDeviceWithStalledPush();

  device.connectivity.setOnline(false);
  await waitUntilIdle(device);

  expect(getEngineStatus(device).rows.failureCount).toBe(0);
  expect(await readSyncStatus(device)).toMatchObject({ pendingCount: 1, maxAttemptCount: 0 });
});

test('a stalled request times out after 60 seconds and is retried', async () => {
  const device = await createDeviceWithStalledPush();

  await advanceTimers(device, 60_000);
  await advanceTimers(device, MIN_RETRY_DELAY_MS);

  expect(device.network.routes).toEqual([PUSH, PUSH]);
  expect(await readSyncStatus(device)).toMatchObject({ phase: 'synced' });
});
