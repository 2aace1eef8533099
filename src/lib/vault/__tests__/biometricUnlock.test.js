import {
  createUnlockedDevice,
  ENCRYPTION_PASSWORD,
  getStore,
  restartDevice,
} from '../../../../test-support/devices';
import { getStatus, PASSWORD_CHANGE } from '../../../../test-support/session';
import vectors from '../../../../test-support/vectors/crypto.json';
import {
  BiometricError,
  disableBiometrics,
  enableBiometrics,
  getBiometricStatus,
  unlockWithBiometrics,
} from '../biometricUnlock';
import { changeEncryptionPassword } from '../encryptionPassword';
import { lockVault, unlockWithPassword } from '../locking';

async function createLockedDevice() {
  const device = await createUnlockedDevice();
  await enableBiometrics(device);
  return restartDevice(device);
}

test('one prompt unlocks the vault', async () => {
  const device = await createLockedDevice();

  await unlockWithBiometrics(device);

  expect(getStatus(device)).toBe('unlocked');
  expect(device.biometrics.promptCount).toBe(1);
});

test('a cancelled prompt keeps biometrics enabled', async () => {
  const device = await createLockedDevice();
  device.biometrics.isPromptCancelled = true;

  await unlockWithBiometrics(device);

  expect(getStatus(device)).toBe('locked');
  expect(await getBiometricStatus(device)).toMatchObject({ isEnabled: true });
});

test('a failed prompt keeps the key for the next attempt', async () => {
  const device = await createLockedDevice();
  device.biometrics.promptError = new Error('Lockout');

  await expect(unlockWithBiometrics(device)).rejects.toThrow(BiometricError);
  device.biometrics.promptError = null;

  expect(await unlockWithBiometrics(device)).toBe('unlocked');
});

test('a new enrollment disables biometrics', async () => {
  const device = await createLockedDevice();
  device.biometrics.simulateEnrollment();

  const outcome = await unlockWithBiometrics(device);

  expect(outcome).toBe('invalidated');
  expect(await getBiometricStatus(device)).toMatchObject({ isEnabled: false });
});

test('biometrics can be enabled again after a new enrollment', async () => {
  const device = await createLockedDevice();
  device.biometrics.simulateEnrollment();
  await unlockWithBiometrics(device);
  await unlockWithPassword(device, ENCRYPTION_PASSWORD);

  await enableBiometrics(device);

  expect(await unlockWithBiometrics(await restartDevice(device))).toBe('unlocked');
});

test("another vault's key does not unlock", async () => {
  const device = await createLockedDevice();
  await device.biometrics.storeKey(vectors.masterKey);

  await unlockWithBiometrics(device);

  expect(getStatus(device)).toBe('locked');
});

test('a password change keeps biometric unlock', async () => {
  const device = await createUnlockedDevice();
  const { masterKey } = getStore(device);
  await enableBiometrics(device);
  await changeEncryptionPassword(device, PASSWORD_CHANGE);
  await lockVault(device);

  await unlockWithBiometrics(device);

  expect(getStore(device).masterKey).toEqual(masterKey);
});

test('cancelling the opt-in prompt leaves biometrics disabled', async () => {
  const device = await createUnlockedDevice();
  device.biometrics.isPromptCancelled = true;

  await enableBiometrics(device);

  expect(await getBiometricStatus(device)).toMatchObject({ isEnabled: false });
});

test('disabling biometrics deletes the stored key', async () => {
  const device = await createLockedDevice();

  await disableBiometrics(device);

  expect(await device.biometrics.readKey()).toMatchObject({ key: null });
});
