import { createTestDeck, rateCardById } from '../../../../test-support/builders';
import { getAccount, getStore } from '../../../../test-support/devices';
import { readCollection } from '../../../../test-support/sync/collection';
import { createSyncedDevices, syncDevices } from '../../../../test-support/sync/devices';
import {
  advanceTimers,
  readSyncStatus,
  startEngine,
  waitForLiveUpdates,
  waitUntilIdle,
} from '../../../../test-support/sync/engine';
import { corruptPushedRow, dropRequest, PULL, PUSH } from '../../../../test-support/sync/network';
import { listServerRows } from '../../../../test-support/testServer';
import { retrySync } from '../syncSummary';
import { WRITE_DEBOUNCE_MS } from '../syncTriggers';

async function createRunningDevice({ cardCount = 0 } = {}) {
  const [device] = await createSyncedDevices(1);
  await createTestDeck(getStore(device), { cardCount });
  await syncDevices(device);
  await startEngine(device);
  return device;
}

test('pushing 100 ratings takes one HTTP request', async () => {
  const device = await createRunningDevice({ cardCount: 100 });
  const { cards } = await readCollection(device);
  for (const card of cards) await rateCardById(getStore(device), card.id, 'good');

  await advanceTimers(device, WRITE_DEBOUNCE_MS);
  await waitForLiveUpdates(device, 2);

  expect(device.network.routes).toEqual([PUSH]);
  expect((await listServerRows(getAccount(device).id)).review_logs).toHaveLength(100);
});

test('starting the engine syncs', async () => {
  const [device] = await createSyncedDevices(1);
  await createTestDeck(getStore(device));

  await startEngine(device);

  expect(await readSyncStatus(device)).toMatchObject({ phase: 'synced', pendingCount: 0 });
});

test.each([
  [1999, []],
  [2000, [PUSH]],
])('%d ms after a write, the requests are %j', async (elapsedMs, expectedRoutes) => {
  const device = await createRunningDevice();
  await createTestDeck(getStore(device));

  await advanceTimers(device, elapsedMs);

  expect(device.network.routes).toEqual(expectedRoutes);
});

test('each write restarts the debounce', async () => {
  const device = await createRunningDevice();
  await createTestDeck(getStore(device));
  await advanceTimers(device, WRITE_DEBOUNCE_MS - 1);

  await createTestDeck(getStore(device));
  await advanceTimers(device, WRITE_DEBOUNCE_MS - 1);

  expect(device.network.routes).toEqual([]);
});

test('a debounced write that has been pushed already sends no request', async () => {
  const device = await createRunningDevice();
  await createTestDeck(getStore(device));
  await device.syncEngine.syncNow();

  await advanceTimers(device, WRITE_DEBOUNCE_MS);

  expect(device.network.routes).toEqual([PUSH]);
});

test('reconnecting pushes the changes made offline', async () => {
  const device = await createRunningDevice();
  device.connectivity.setOnline(false);
  await createTestDeck(getStore(device));
  await advanceTimers(device, WRITE_DEBOUNCE_MS);

  device.connectivity.setOnline(true);
  await waitUntilIdle(device);

  expect(device.network.routes).toEqual([PUSH]);
});

test('entering the background pushes a debounced write at once', async () => {
  const device = await createRunningDevice();
  await createTestDeck(getStore(device));

  device.appState.setForeground(false);
  await waitUntilIdle(device);

  expect(device.network.routes).toEqual([PUSH]);
});

test('returning to the foreground pulls', async () => {
  const device = await createRunningDevice();
  device.appState.setForeground(false);

  device.appState.setForeground(true);
  await waitUntilIdle(device);

  expect(device.network.routes).toEqual([PULL]);
});

test('retrySync skips the backoff', async () => {
  const device = await createRunningDevice();
  device.network.interceptNext(PUSH, dropRequest);
  await createTestDeck(getStore(device));
  await advanceTimers(device, WRITE_DEBOUNCE_MS);

  await retrySync(device);

  expect(await readSyncStatus(device)).toMatchObject({ phase: 'synced' });
});

test('retrySync pushes a rejected row again', async () => {
  const device = await createRunningDevice();
  const deckId = await createTestDeck(getStore(device));
  device.network.interceptNext(PUSH, corruptPushedRow(deckId));
  await advanceTimers(device, WRITE_DEBOUNCE_MS);
  expect(await readSyncStatus(device)).toMatchObject({ phase: 'issue' });

  await retrySync(device);

  expect(await readSyncStatus(device)).toMatchObject({ phase: 'synced' });
});
