/** Test devices. A device is a runtime, plus the `services` and `directory` that it was made from. */
import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createNodeServices } from './node/createNodeServices';
import { createFakeClock } from './node/fakes';
import { signIn, signUp } from '../src/lib/account/authentication';
import { createCardStore } from '../src/lib/cards/store';
import { KEY_BYTES } from '../src/lib/crypto/keyDerivation';
import { createRuntime } from '../src/lib/runtime';
import { unlockWithPassword } from '../src/lib/vault/locking';
import { createVault, downloadVault } from '../src/lib/vault/vaultSetup';

export const ACCOUNT_PASSWORD = randomUUID();
export const ENCRYPTION_PASSWORD = randomUUID();

/** A Friday at noon, local time: far from the study day's rollover. */
export const TEST_TIME = new Date(2027, 0, 8, 12).getTime();

const openDevices = new Set();

async function openDevice(services, directory) {
  const device = Object.assign(await createRuntime(services), { services, directory });
  openDevices.add(device);
  return device;
}

async function closeDevice(device) {
  openDevices.delete(device);
  await device.syncEngine.stop();
  await device.database.closeConnection();
}

export async function disposeTestDevices() {
  for (const device of openDevices) {
    await closeDevice(device);
    await rm(device.directory, { recursive: true, force: true });
  }
}

/** Returns a new installation. Nothing runs in the background until startRuntime is called. */
export async function createTestDevice(serviceOverrides = {}) {
  const directory = await mkdtemp(path.join(tmpdir(), 'hushcards-'));
  const services = createNodeServices({ apiUrl: process.env.TEST_API_URL, directory });
  return openDevice({ ...services, ...serviceOverrides }, directory);
}

/** Returns the same device after a cold start, which leaves it locked. */
export async function restartDevice(device) {
  await closeDevice(device);
  return openDevice(device.services, device.directory);
}

export function generateEmail() {
  return `learner-${randomUUID().slice(0, 8)}@example.com`;
}

/** Returns a device with a new account that has no vault yet. */
export async function createSignedUpDevice(serviceOverrides) {
  const device = await createTestDevice(serviceOverrides);
  await signUp(device, { email: generateEmail(), password: ACCOUNT_PASSWORD });
  return device;
}

/** Returns an unlocked device with a new account and vault. */
export async function createUnlockedDevice(serviceOverrides) {
  const device = await createSignedUpDevice(serviceOverrides);
  await createVault(device, ENCRYPTION_PASSWORD);
  return device;
}

/** Returns an unlocked device of the same account as `otherDevice`. It has not synced yet. */
export async function createLinkedDevice(otherDevice, serviceOverrides) {
  const device = await createTestDevice(serviceOverrides);
  await signIn(device, getAccountLogin(otherDevice));
  await downloadVault(device);
  await unlockWithPassword(device, ENCRYPTION_PASSWORD);
  return device;
}

/** Returns a device with a random master key and no account, for tests that need no server. */
export async function createLocalDevice(serviceOverrides) {
  const device = await createTestDevice(serviceOverrides);
  const store = createCardStore(device, device.crypto.getRandomBytes(KEY_BYTES));
  device.session.setState({ store });
  return device;
}

/** Returns the card store of a local device whose clock is at TEST_TIME. */
export async function createTestStore(serviceOverrides) {
  const clock = createFakeClock(TEST_TIME);
  return getStore(await createLocalDevice({ clock, ...serviceOverrides }));
}

export function getStore(device) {
  return device.session.getState().store;
}

export function getAccount(device) {
  return device.session.getState().account;
}

export function getAccountLogin(device) {
  return { email: getAccount(device).email, password: ACCOUNT_PASSWORD };
}
