import { WebSocket } from 'ws';

import { createTestCard } from '../../../../test-support/builders';
import { getStore } from '../../../../test-support/devices';
import { waitUntil } from '../../../../test-support/polling';
import { getStatus } from '../../../../test-support/session';
import { readSharedCollection } from '../../../../test-support/sync/collection';
import { createSyncedDevices, syncDevices } from '../../../../test-support/sync/devices';
import {
  advanceTimers,
  startEngine,
  waitForLiveUpdates,
  waitUntilIdle,
} from '../../../../test-support/sync/engine';
import { PULL, PUSH, runBeforeResponse } from '../../../../test-support/sync/network';
import { MIN_RETRY_DELAY_MS } from '../retryingTask';
import { WRITE_DEBOUNCE_MS } from '../syncTriggers';

function waitUntilClosed(socket) {
  return waitUntil(() => socket.readyState === WebSocket.CLOSED);
}

test("another device's push is pulled without any other trigger", async () => {
  const [deviceA, deviceB] = await createSyncedDevices(2);
  await startEngine(deviceB);
  await createTestCard(getStore(deviceA));

  await syncDevices(deviceA);
  await waitForLiveUpdates(deviceB, 2);

  expect((await readSharedCollection(deviceA, deviceB)).cards).toHaveLength(1);
});

test('a push announced during a pull is pulled afterwards', async () => {
  const [deviceA, deviceB] = await createSyncedDevices(2);
  await startEngine(deviceB);
  await createTestCard(getStore(deviceA));
  async function pushAndWaitForAnnouncement() {
    await syncDevices(deviceA);
    await waitUntil(() => deviceB.network.cursors.length === 2);
  }
  deviceB.network.interceptNext(PULL, runBeforeResponse(pushAndWaitForAnnouncement));

  await deviceB.syncEngine.syncNow();
  await waitUntilIdle(deviceB);

  expect((await readSharedCollection(deviceA, deviceB)).cards).toHaveLength(1);
});

test("a device's own push causes no pull if it is announced before its response", async () => {
  const [device] = await createSyncedDevices(1);
  await startEngine(device);
  const waitForAnnouncement = () => waitUntil(() => device.network.cursors.length === 2);
  device.network.interceptNext(PUSH, runBeforeResponse(waitForAnnouncement));
  await createTestCard(getStore(device));

  await advanceTimers(device, WRITE_DEBOUNCE_MS);

  expect(device.network.routes).toEqual([PUSH]);
});

test('a dropped socket reconnects and pulls what it missed', async () => {
  const [deviceA, deviceB] = await createSyncedDevices(2);
  await startEngine(deviceB);
  deviceB.network.sockets[0].terminate();
  await waitUntilClosed(deviceB.network.sockets[0]);
  await createTestCard(getStore(deviceA));
  await syncDevices(deviceA);

  await advanceTimers(deviceB, MIN_RETRY_DELAY_MS);
  await waitForLiveUpdates(deviceB, 2);

  expect((await readSharedCollection(deviceA, deviceB)).cards).toHaveLength(1);
});

test.each([
  ['in the background', (device) => device.appState.setForeground(false)],
  ['while offline', (device) => device.connectivity.setOnline(false)],
  ['after the engine stops', (device) => device.syncEngine.stop()],
])('the socket stays closed %s', async (_, changeState) => {
  const [device] = await createSyncedDevices(1);
  await startEngine(device);

  await changeState(device);
  await waitUntilClosed(device.network.sockets[0]);
  await advanceTimers(device, MIN_RETRY_DELAY_MS);

  expect(device.network.sockets).toHaveLength(1);
});

test('a socket that the server rejects expires the session', async () => {
  const [device] = await createSyncedDevices(1);
  await startEngine(device);
  device.network.sockets[0].terminate();
  await waitUntilClosed(device.network.sockets[0]);
  await device.api.signOut();

  await advanceTimers(device, MIN_RETRY_DELAY_MS);
  await waitUntilClosed(device.network.sockets[1]);
  await waitUntilIdle(device);

  expect(getStatus(device)).toBe('expired');
});
