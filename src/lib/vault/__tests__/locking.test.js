import {
  createUnlockedDevice,
  ENCRYPTION_PASSWORD,
  getStore,
  restartDevice,
} from '../../../../test-support/devices';
import { getStatus } from '../../../../test-support/session';
import { readDeviceState } from '../../../db/deviceState';
import { lockVault, startAutoLock, unlockWithPassword } from '../locking';
import { registerForm, takeUnsavedInput } from '../unsavedInput';

const FIVE_MINUTES_MS = 5 * 60_000;
const INPUT = { href: { pathname: '/cards/new' }, value: { front: 'Capital of Peru' } };

let device;

beforeEach(async () => {
  device = await createUnlockedDevice();
  startAutoLock(device);
});

function suspendApp(durationMs) {
  device.appState.setForeground(false);
  device.clock.advanceTime(durationMs);
  device.appState.setForeground(true);
}

async function takeInputAfterRestart() {
  device = await restartDevice(device);
  await unlockWithPassword(device, ENCRYPTION_PASSWORD);
  return takeUnsavedInput(getStore(device));
}

test('a cold start is locked', async () => {
  expect(getStatus(await restartDevice(device))).toBe('locked');
});

test.each([
  ['just under 5 minutes', 'unlocked', FIVE_MINUTES_MS - 1],
  ['5 minutes', 'locked', FIVE_MINUTES_MS],
  ['a clock set backwards', 'locked', -1],
])('after %s in the background the vault is %s', (_, expectedStatus, durationMs) => {
  suspendApp(durationMs);

  expect(getStatus(device)).toBe(expectedStatus);
});

test('separate periods in the background do not add up', () => {
  suspendApp(FIVE_MINUTES_MS - 1);

  suspendApp(FIVE_MINUTES_MS - 1);

  expect(getStatus(device)).toBe('unlocked');
});

test('the key is dropped before the session returns to the foreground', () => {
  const states = [];
  device.session.subscribe((state) => states.push(state));

  suspendApp(FIVE_MINUTES_MS);

  expect(states.filter((state) => !state.isInBackground)).toMatchObject([{ store: null }]);
});

test('unsaved input is stored as ciphertext', async () => {
  const store = getStore(device);
  registerForm(store, () => INPUT);

  await lockVault(device);

  const ciphertext = await readDeviceState(device.database, 'unsavedInput');
  expect(store.cipher.decryptText(ciphertext, 'device:unsavedInput')).toBe(JSON.stringify(INPUT));
});

test('unsaved input survives the end of the process in the background', async () => {
  registerForm(getStore(device), () => INPUT);

  device.appState.setForeground(false);

  expect(await takeInputAfterRestart()).toEqual(INPUT);
});

test('unsaved input is restored only once', async () => {
  registerForm(getStore(device), () => INPUT);
  await lockVault(device);

  await takeInputAfterRestart();

  expect(await takeInputAfterRestart()).toBeNull();
});

test('a return without a lock leaves no stored input', async () => {
  registerForm(getStore(device), () => INPUT);

  suspendApp(1000);

  expect(await takeInputAfterRestart()).toBeNull();
});

test('input whose save finished in the background is not restored', async () => {
  const unregisterForm = registerForm(getStore(device), () => INPUT);
  device.appState.setForeground(false);
  unregisterForm();

  await lockVault(device);

  expect(await takeInputAfterRestart()).toBeNull();
});
