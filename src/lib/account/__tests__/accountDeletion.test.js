import { readFile } from 'node:fs/promises';
import path from 'node:path';

import {
  createTestCard,
  enableReminders,
  rateCardById,
  TEST_IMAGE,
} from '../../../../test-support/builders';
import {
  ACCOUNT_PASSWORD,
  createUnlockedDevice,
  getAccount,
  getStore,
} from '../../../../test-support/devices';
import { getStatus } from '../../../../test-support/session';
import {
  createTestNetwork,
  dropRequest,
  respondWithStatus,
} from '../../../../test-support/sync/network';
import { listServerRows } from '../../../../test-support/testServer';
import { requestReminderPermission } from '../../reminders/reminders';
import { syncRows } from '../../sync/syncRows';
import { enableBiometrics } from '../../vault/biometricUnlock';
import { lockVault } from '../../vault/locking';
import { deleteAccount, deleteAccountWithPassword } from '../accountRemoval';

let account;
let device;
let network;

beforeEach(async () => {
  network = createTestNetwork();
  device = await createUnlockedDevice(network.services);
  account = getAccount(device);
  const store = getStore(device);
  const card = await createTestCard(store, { image: TEST_IMAGE });
  await rateCardById(store, card.id, 'good');
  await enableReminders(store);
  await requestReminderPermission(device);
  await enableBiometrics(device);
  await syncRows(device);
});

async function readDeviceData() {
  return {
    status: getStatus(device),
    cards: await device.database.queryRows('SELECT id FROM cards'),
    images: await device.fileStore.listImages(),
    token: await device.secureStore.readToken(),
    biometricKey: (await device.biometrics.readKey()).key,
    isBiometricEnabled: await device.preferences.getFlag('biometricEnabled'),
    reminders: device.notifier.scheduledReminders,
    hasBackgroundTask: device.backgroundTask.isEnabled,
  };
}

async function countServerRows() {
  return Object.values(await listServerRows(account.id)).flat().length;
}

test("deletion removes the account's server rows", async () => {
  await deleteAccount(device);

  expect(await countServerRows()).toBe(0);
});

test('deletion wipes the device', async () => {
  await deleteAccount(device);

  expect(await readDeviceData()).toEqual({
    status: 'signedOut',
    cards: [],
    images: [],
    token: null,
    biometricKey: null,
    isBiometricEnabled: false,
    reminders: [],
    hasBackgroundTask: false,
  });
});

test.each(['hushcards.db', 'hushcards.db-wal'])(
  'deletion leaves no e-mail address in %s',
  async (fileName) => {
    await deleteAccount(device);

    const content = await readFile(path.join(device.directory, fileName));
    expect(content.includes(account.email)).toBe(false);
  },
);

test.each([
  ['a network error', dropRequest],
  ['a server error', respondWithStatus(503)],
])('%s wipes nothing', async (_, handleRequest) => {
  const expectedData = await readDeviceData();
  network.interceptNext('DELETE /account', handleRequest);

  await expect(deleteAccount(device)).rejects.toThrow();

  expect(await readDeviceData()).toEqual(expectedData);
});

test('sync resumes after a failed deletion', async () => {
  device.syncEngine.start();
  network.interceptNext('DELETE /account', dropRequest);

  await expect(deleteAccount(device)).rejects.toThrow();

  expect(device.syncEngine.status.getState().isStarted).toBe(true);
});

test('a locked device deletes the account with the account password', async () => {
  await lockVault(device);

  await deleteAccountWithPassword(device, ACCOUNT_PASSWORD);

  expect(await countServerRows()).toBe(0);
});

test('a locked device deletes nothing with a wrong account password', async () => {
  await lockVault(device);

  await expect(deleteAccountWithPassword(device, 'wrong')).rejects.toMatchObject({ status: 401 });

  expect(getStatus(device)).toBe('locked');
  expect(await countServerRows()).toBeGreaterThan(0);
});
