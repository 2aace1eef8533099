import {
  createLinkedDevice,
  createSignedUpDevice,
  createTestDevice,
  createUnlockedDevice,
  ENCRYPTION_PASSWORD,
  getAccountLogin,
  getStore,
} from '../../../../test-support/devices';
import { getStatus } from '../../../../test-support/session';
import {
  createTestNetwork,
  dropRequest,
  dropResponse,
  runBeforeResponse,
} from '../../../../test-support/sync/network';
import vectors from '../../../../test-support/vectors/crypto.json';
import { ignoreRequestError, NetworkError } from '../../../api/errors';
import { readDeviceState } from '../../../db/deviceState';
import { signOut } from '../../account/accountRemoval';
import { signIn } from '../../account/authentication';
import { unlockWithPassword } from '../locking';
import { createVault, downloadVault } from '../vaultSetup';

async function createDeviceWithNetwork() {
  const network = createTestNetwork();
  const device = await createSignedUpDevice(network.services);
  return { device, network };
}

test('a new account has no vault to download', async () => {
  const { device } = await createDeviceWithNetwork();

  expect(await downloadVault(device)).toBe(false);
});

test('a second device unlocks the same master key', async () => {
  const deviceA = await createUnlockedDevice();

  const deviceB = await createLinkedDevice(deviceA);

  expect(getStore(deviceB).masterKey).toEqual(getStore(deviceA).masterKey);
});

test('the second of two devices that submit the setup discards its key and locks', async () => {
  const { device: deviceA } = await createDeviceWithNetwork();
  const deviceB = await createTestDevice();
  await signIn(deviceB, getAccountLogin(deviceA));
  await createVault(deviceA, ENCRYPTION_PASSWORD);

  await createVault(deviceB, 'password of device B');

  expect(getStatus(deviceB)).toBe('locked');
  expect(await readDeviceState(deviceB.database, 'vault')).toEqual(
    await readDeviceState(deviceA.database, 'vault'),
  );
});

test('a key that the server did not receive is never used', async () => {
  const { device, network } = await createDeviceWithNetwork();
  network.interceptNext('POST /vault', dropRequest);

  await expect(createVault(device, ENCRYPTION_PASSWORD)).rejects.toThrow(NetworkError);

  expect(getStatus(device)).toBe('needsVault');
});

test('a setup repeated after a lost response can be unlocked', async () => {
  const { device, network } = await createDeviceWithNetwork();
  network.interceptNext('POST /vault', dropResponse);
  await createVault(device, ENCRYPTION_PASSWORD).catch(ignoreRequestError);

  await createVault(device, ENCRYPTION_PASSWORD);
  await unlockWithPassword(device, ENCRYPTION_PASSWORD);

  expect(getStatus(device)).toBe('unlocked');
});

test('a sign-out during the setup leaves no vault for the next account', async () => {
  const { device, network } = await createDeviceWithNetwork();
  network.interceptNext(
    'POST /vault',
    runBeforeResponse(() => signOut(device)),
  );

  await expect(createVault(device, ENCRYPTION_PASSWORD)).rejects.toThrow('signed out');

  expect(await readDeviceState(device.database, 'vault')).toBeNull();
});

test('a vault with weaker kdfParams is refused', async () => {
  const { device, network } = await createDeviceWithNetwork();
  const weakVault = { ...vectors.vault, kdfParams: { N: 2, r: 8, p: 1 } };
  network.interceptNext('GET /vault', () => Response.json(weakVault));

  await expect(downloadVault(device)).rejects.toThrow(RangeError);

  expect(getStatus(device)).toBe('needsVault');
});
