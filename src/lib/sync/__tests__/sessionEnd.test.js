import { createTestCard, createTestDeck } from '../../../../test-support/builders';
import { getAccount, getAccountLogin, getStore } from '../../../../test-support/devices';
import { waitUntil } from '../../../../test-support/polling';
import { getStatus } from '../../../../test-support/session';
import {
  createDevicesWithCard,
  createSyncedDevices,
  createUnsyncedDevice,
} from '../../../../test-support/sync/devices';
import {
  advanceTimers,
  readSyncStatus,
  startEngine,
  waitUntilIdle,
} from '../../../../test-support/sync/engine';
import { PUSH, stallRequest } from '../../../../test-support/sync/network';
import { listServerRows } from '../../../../test-support/testServer';
import { AccountMismatchError, signIn, switchAccount } from '../../account/authentication';
import { wipeDevice } from '../../account/deviceWipe';
import { downloadVault } from '../../vault/vaultSetup';
import { WRITE_DEBOUNCE_MS } from '../syncTriggers';

/** Returns a device that received a 401 while it had 30 queued changes. */
async function createExpiredDevice() {
  const [device] = await createSyncedDevices(1);
  await startEngine(device);
  await createTestDeck(getStore(device), { cardCount: 29 });
  await device.api.signOut();
  await advanceTimers(device, WRITE_DEBOUNCE_MS);
  return device;
}

function listStoredKeys({ database }) {
  return database.queryRows(
    'SELECT id FROM decks UNION SELECT id FROM cards UNION SELECT key FROM device_state',
  );
}

describe('after a 401', () => {
  test('the session is expired and the queue is unchanged', async () => {
    const device = await createExpiredDevice();

    expect(getStatus(device)).toBe('expired');
    expect(await readSyncStatus(device)).toMatchObject({ pendingCount: 30, maxAttemptCount: 0 });
  });

  test('signing in to the same account pushes the queued changes', async () => {
    const device = await createExpiredDevice();

    await signIn(device, getAccountLogin(device));
    await waitUntilIdle(device);

    const { decks, cards } = await listServerRows(getAccount(device).id);
    expect(decks.length + cards.length).toBe(30);
  });

  test('signing in to another account is refused until it is confirmed', async () => {
    const device = await createExpiredDevice();
    const [otherDevice] = await createSyncedDevices(1);

    await expect(signIn(device, getAccountLogin(otherDevice))).rejects.toThrow(
      AccountMismatchError,
    );
    await waitUntilIdle(device);

    expect(await readSyncStatus(device)).toMatchObject({ pendingCount: 30 });
  });

  test('switching to another account pushes nothing to it', async () => {
    const device = await createExpiredDevice();
    const [otherDevice] = await createSyncedDevices(1);
    const mismatchError = await signIn(device, getAccountLogin(otherDevice)).catch(
      (error) => error,
    );

    await switchAccount(device, mismatchError.newSession);
    await downloadVault(device);
    await waitUntilIdle(device);

    const serverRows = await listServerRows(getAccount(otherDevice).id);
    expect(serverRows).toMatchObject({ decks: [], cards: [] });
    expect(await readSyncStatus(device)).toMatchObject({ lastSyncedAt: device.clock.now() });
  });
});

describe('a wipe during a sync leaves the database empty', () => {
  test('if a request is stalled', async () => {
    const [device] = await createSyncedDevices(1);
    await createTestCard(getStore(device));
    device.network.interceptNext(PUSH, stallRequest);
    device.syncEngine.start();
    await waitUntil(() => device.network.routes.includes(PUSH));

    await wipeDevice(device);

    expect(await listStoredKeys(device)).toEqual([]);
  });

  test('if a page has been stored but the sync has not ended', async () => {
    const { deviceA } = await createDevicesWithCard();
    const device = await createUnsyncedDevice(deviceA);
    const wipeCompletion = new Promise((resolve) => {
      device.events.on('remoteChange', () => resolve(wipeDevice(device)));
    });

    device.syncEngine.start();
    await wipeCompletion;
    await waitUntilIdle(device);

    expect(await listStoredKeys(device)).toEqual([]);
  });
});
