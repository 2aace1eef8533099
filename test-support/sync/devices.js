import { createHash } from 'node:crypto';

import { createTestNetwork, dropRequest, PULL } from './network';
import { NetworkError } from '../../src/api/errors';
import { switchAccount } from '../../src/lib/account/authentication';
import { syncRows } from '../../src/lib/sync/syncRows';
import { unlockWithPassword } from '../../src/lib/vault/locking';
import { downloadVault } from '../../src/lib/vault/vaultSetup';
import { createTestCard } from '../builders';
import {
  createTestDevice,
  createUnlockedDevice,
  ENCRYPTION_PASSWORD,
  getAccount,
  getStore,
  restartDevice,
  TEST_TIME,
} from '../devices';
import { nodeCrypto } from '../node/crypto';
import { createFakeClock } from '../node/fakes';
import { purgeServerAccount } from '../testServer';

// Sync does not depend on the key derivation, which would take most of each test's time.
const fastCrypto = {
  ...nodeCrypto,
  scrypt: async (password, salt) =>
    new Uint8Array(createHash('sha256').update(password).update(salt).digest()),
};

async function createNetworkedDevice(createDevice) {
  const network = createTestNetwork();
  const services = { ...network.services, crypto: fastCrypto, clock: createFakeClock(TEST_TIME) };
  return Object.assign(await createDevice(services), { network });
}

/** Returns an unlocked device that shares the session of `otherDevice`. It has not synced yet. */
export async function createUnsyncedDevice(otherDevice) {
  const device = await createNetworkedDevice(createTestDevice);
  await switchAccount(device, otherDevice.session.getState());
  await downloadVault(device);
  await unlockWithPassword(device, ENCRYPTION_PASSWORD);
  return device;
}

/** Returns synced, unlocked devices of one new account. Each has a `network`. */
export async function createSyncedDevices(deviceCount) {
  const devices = [await createNetworkedDevice(createUnlockedDevice)];
  while (devices.length < deviceCount) devices.push(await createUnsyncedDevice(devices[0]));
  await syncDevices(...devices);
  devices.forEach((device) => device.network.clearRoutes());
  return devices;
}

/** Returns two synced devices that both have `card`. */
export async function createDevicesWithCard(cardFields) {
  const [deviceA, deviceB] = await createSyncedDevices(2);
  const card = await createTestCard(getStore(deviceA), cardFields);
  await syncDevices(deviceA, deviceB);
  advanceClocks([deviceA, deviceB]);
  [deviceA, deviceB].forEach((device) => device.network.clearRoutes());
  return { deviceA, deviceB, card };
}

/** Syncs the rows of each device, in the given order. */
export async function syncDevices(...devices) {
  for (const device of devices) await syncRows(device);
}

/** Runs a sync that fails once it has stored one page. */
export async function interruptSyncAfterFirstPage(device) {
  const dropNextPull = () => device.network.interceptNext(PULL, dropRequest);
  device.events.on('remoteChange', dropNextPull);
  await expect(syncRows(device)).rejects.toThrow(NetworkError);
  device.events.off('remoteChange', dropNextPull);
}

export function advanceClocks(devices, durationMs = 60_000) {
  devices.forEach((device) => device.clock.advanceTime(durationMs));
}

export async function restartAndUnlock(device) {
  const restartedDevice = await restartDevice(device);
  await unlockWithPassword(restartedDevice, ENCRYPTION_PASSWORD);
  return Object.assign(restartedDevice, { network: device.network });
}

/** Purges every tombstone of the device's account. */
export function purgeServer(device) {
  return purgeServerAccount(getAccount(device).id, { afterDays: 31 });
}
