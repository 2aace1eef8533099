import {
  createLinkedDevice,
  createUnlockedDevice,
  ENCRYPTION_PASSWORD,
  getStore,
} from '../../../../test-support/devices';
import {
  checkPassword,
  NEW_ENCRYPTION_PASSWORD,
  PASSWORD_CHANGE,
} from '../../../../test-support/session';
import {
  createTestNetwork,
  dropRequest,
  dropResponse,
} from '../../../../test-support/sync/network';
import { ignoreRequestError, NetworkError } from '../../../api/errors';
import { syncRows } from '../../sync/syncRows';
import {
  changeEncryptionPassword,
  verifyEncryptionPassword,
  WrongPasswordError,
} from '../encryptionPassword';

/** Returns a device that lost its connection right after the server stored PASSWORD_CHANGE. */
async function createDeviceWithUnconfirmedChange() {
  const network = createTestNetwork();
  const device = await createUnlockedDevice(network.services);
  network.interceptNext('PUT /vault', dropResponse);
  network.interceptNext('GET /vault', dropRequest);
  await changeEncryptionPassword(device, PASSWORD_CHANGE).catch(ignoreRequestError);
  return device;
}

test('the password is verified offline', async () => {
  const device = await createUnlockedDevice();

  device.connectivity.setOnline(false);

  expect(await checkPassword(device, ENCRYPTION_PASSWORD)).toBe(true);
  expect(await checkPassword(device, NEW_ENCRYPTION_PASSWORD)).toBe(false);
});

test('a new password unwraps the same master key', async () => {
  const device = await createUnlockedDevice();

  await changeEncryptionPassword(device, PASSWORD_CHANGE);

  expect(await verifyEncryptionPassword(device, NEW_ENCRYPTION_PASSWORD)).toEqual(
    getStore(device).masterKey,
  );
});

test('the old password stops working', async () => {
  const device = await createUnlockedDevice();

  await changeEncryptionPassword(device, PASSWORD_CHANGE);

  expect(await checkPassword(device, ENCRYPTION_PASSWORD)).toBe(false);
});

test('a wrong current password changes nothing', async () => {
  const device = await createUnlockedDevice();

  const change = changeEncryptionPassword(device, { ...PASSWORD_CHANGE, currentPassword: 'wrong' });

  await expect(change).rejects.toThrow(WrongPasswordError);
  expect(await device.api.getVault()).toMatchObject({ version: 1 });
});

test('a change without a connection keeps the old password', async () => {
  const device = await createUnlockedDevice();
  device.connectivity.setOnline(false);

  await expect(changeEncryptionPassword(device, PASSWORD_CHANGE)).rejects.toThrow(NetworkError);

  expect(await checkPassword(device, ENCRYPTION_PASSWORD)).toBe(true);
});

test("the later of two concurrent changes fails, and the earlier one's password applies", async () => {
  const deviceA = await createUnlockedDevice();
  const deviceB = await createLinkedDevice(deviceA);
  await changeEncryptionPassword(deviceA, PASSWORD_CHANGE);

  const change = changeEncryptionPassword(deviceB, {
    ...PASSWORD_CHANGE,
    newPassword: 'chosen on device B',
  });

  await expect(change).rejects.toMatchObject({ status: 409 });
  expect(await checkPassword(deviceB, ENCRYPTION_PASSWORD)).toBe(false);
  expect(await checkPassword(deviceB, NEW_ENCRYPTION_PASSWORD)).toBe(true);
});

test('a change whose response is lost succeeds', async () => {
  const network = createTestNetwork();
  const device = await createUnlockedDevice(network.services);
  network.interceptNext('PUT /vault', dropResponse);

  await changeEncryptionPassword(device, PASSWORD_CHANGE);

  expect(await checkPassword(device, ENCRYPTION_PASSWORD)).toBe(false);
});

test('repeating an unconfirmed change succeeds', async () => {
  const device = await createDeviceWithUnconfirmedChange();

  await changeEncryptionPassword(device, PASSWORD_CHANGE);

  expect(await checkPassword(device, NEW_ENCRYPTION_PASSWORD)).toBe(true);
});

test('repeating an unconfirmed change succeeds after a sync has adopted it', async () => {
  const device = await createDeviceWithUnconfirmedChange();
  await syncRows(device);

  await changeEncryptionPassword(device, PASSWORD_CHANGE);

  expect(await checkPassword(device, NEW_ENCRYPTION_PASSWORD)).toBe(true);
});
