import { millisecondsInDay } from 'date-fns/constants';

import {
  createUnlockedDevice,
  ENCRYPTION_PASSWORD,
  restartDevice,
} from '../../../../test-support/devices';
import { checkPassword, enterWrongPasswords } from '../../../../test-support/session';
import { LockoutError } from '../encryptionPassword';
import { getBlockedUntil } from '../lockout';

async function createDeviceWithFailures(attemptCount) {
  const device = await createUnlockedDevice();
  await enterWrongPasswords(device, attemptCount);
  return device;
}

async function getRemainingBlockMs(device) {
  return Math.max(0, (await getBlockedUntil(device)) - device.clock.now());
}

test('four wrong passwords do not block', async () => {
  const device = await createDeviceWithFailures(4);

  expect(await checkPassword(device, ENCRYPTION_PASSWORD)).toBe(true);
});

test('five wrong passwords block even the correct one', async () => {
  const device = await createDeviceWithFailures(5);

  await expect(checkPassword(device, ENCRYPTION_PASSWORD)).rejects.toThrow(LockoutError);
});

test('the block ends after 30 seconds', async () => {
  const device = await createDeviceWithFailures(5);

  device.clock.advanceTime(30_000);

  expect(await checkPassword(device, ENCRYPTION_PASSWORD)).toBe(true);
});

test('a restart keeps the rest of the block', async () => {
  const device = await createDeviceWithFailures(5);
  device.clock.advanceTime(10_000);

  const restartedDevice = await restartDevice(device);

  expect(await getRemainingBlockMs(restartedDevice)).toBe(20_000);
});

test('each further wrong password blocks again', async () => {
  const device = await createDeviceWithFailures(5);
  device.clock.advanceTime(30_000);

  await enterWrongPasswords(device, 1);

  expect(await getRemainingBlockMs(device)).toBe(30_000);
});

test('the correct password resets the count', async () => {
  const device = await createDeviceWithFailures(4);
  await checkPassword(device, ENCRYPTION_PASSWORD);

  await enterWrongPasswords(device, 1);

  expect(await getRemainingBlockMs(device)).toBe(0);
});

test('a clock set backwards does not lengthen the block', async () => {
  const device = await createDeviceWithFailures(5);

  device.clock.advanceTime(-millisecondsInDay);

  expect(await getRemainingBlockMs(device)).toBe(30_000);
});
