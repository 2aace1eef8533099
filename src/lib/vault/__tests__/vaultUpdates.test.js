import {
  createLinkedDevice,
  createSignedUpDevice,
  createUnlockedDevice,
  ENCRYPTION_PASSWORD,
  getAccount,
} from '../../../../test-support/devices';
import {
  checkPassword,
  NEW_ENCRYPTION_PASSWORD,
  PASSWORD_CHANGE,
} from '../../../../test-support/session';
import { createTestNetwork } from '../../../../test-support/sync/network';
import { backUpServerAccount, restoreServerAccount } from '../../../../test-support/testServer';
import { readDeviceState } from '../../../db/deviceState';
import { KEY_BYTES } from '../../crypto/keyDerivation';
import { syncRows } from '../../sync/syncRows';
import { changeEncryptionPassword } from '../encryptionPassword';
import { lockVault } from '../locking';
import { buildVault } from '../vaultFormat';
import { createVault } from '../vaultSetup';
import { reconcileVault } from '../vaultUpdates';

describe('after a password change on another device', () => {
  let device;

  beforeEach(async () => {
    device = await createUnlockedDevice();
    await syncRows(device);
    await changeEncryptionPassword(await createLinkedDevice(device), PASSWORD_CHANGE);
  });

  test('the new password works before a sync', async () => {
    expect(await checkPassword(device, NEW_ENCRYPTION_PASSWORD)).toBe(true);
  });

  test('the old password stops working after a sync', async () => {
    await syncRows(device);

    expect(await checkPassword(device, ENCRYPTION_PASSWORD)).toBe(false);
  });

  test('the old password stops working after a sync while locked', async () => {
    await lockVault(device);

    await syncRows(device);

    expect(await checkPassword(device, ENCRYPTION_PASSWORD)).toBe(false);
  });

  test('the new password works offline after a sync while locked', async () => {
    await lockVault(device);

    await syncRows(device);
    device.connectivity.setOnline(false);

    expect(await checkPassword(device, NEW_ENCRYPTION_PASSWORD)).toBe(true);
  });
});

describe('with a vault that the account did not write', () => {
  let device;
  let network;

  beforeEach(async () => {
    network = createTestNetwork();
    device = await createUnlockedDevice(network.services);
  });

  async function receiveVault(vault) {
    network.interceptAll('GET /vault', () => Response.json(vault));
    await reconcileVault(device, vault.version);
  }

  test('another master key is never adopted', async () => {
    const masterKey = device.crypto.getRandomBytes(KEY_BYTES);
    const vault = await buildVault(device.crypto, {
      masterKey,
      password: NEW_ENCRYPTION_PASSWORD,
      version: 2,
    });

    await receiveVault(vault);

    expect(await checkPassword(device, NEW_ENCRYPTION_PASSWORD)).toBe(false);
    expect(await checkPassword(device, ENCRYPTION_PASSWORD)).toBe(true);
  });

  test('an old vault with a higher version does not restore its password', async () => {
    const oldVault = await device.api.getVault();
    await changeEncryptionPassword(device, PASSWORD_CHANGE);

    await receiveVault({ ...oldVault, version: 3 });

    expect(await checkPassword(device, ENCRYPTION_PASSWORD)).toBe(false);
    expect(await checkPassword(device, NEW_ENCRYPTION_PASSWORD)).toBe(true);
  });

  test('other kdfParams are ignored', async () => {
    const vault = await device.api.getVault();

    await receiveVault({ ...vault, version: 2, kdfParams: { N: 2 ** 22, r: 8, p: 1 } });

    expect(await readDeviceState(device.database, 'unverifiedVault')).toBeNull();
  });
});

test('a server restored to two password changes earlier receives the latest vault', async () => {
  const device = await createUnlockedDevice();
  await syncRows(device);
  await backUpServerAccount(getAccount(device).id);
  await changeEncryptionPassword(device, PASSWORD_CHANGE);
  await changeEncryptionPassword(device, {
    currentPassword: NEW_ENCRYPTION_PASSWORD,
    newPassword: 'the third password',
  });
  const latestVault = await device.api.getVault();
  await restoreServerAccount(getAccount(device).id);

  await syncRows(device);

  expect(await device.api.getVault()).toEqual(latestVault);
});

test('a server restored to before the vault setup receives the vault', async () => {
  const device = await createSignedUpDevice();
  await backUpServerAccount(getAccount(device).id);
  await createVault(device, ENCRYPTION_PASSWORD);
  await syncRows(device);
  await restoreServerAccount(getAccount(device).id);

  await syncRows(device);

  expect(await device.api.getVault()).toEqual(await readDeviceState(device.database, 'vault'));
});
