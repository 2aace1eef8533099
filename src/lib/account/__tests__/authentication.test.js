import { createTestCard } from '../../../../test-support/builders';
import {
  ACCOUNT_PASSWORD,
  createTestDevice,
  createUnlockedDevice,
  ENCRYPTION_PASSWORD,
  generateEmail,
  getAccount,
  getAccountLogin,
  getStore,
  restartDevice,
} from '../../../../test-support/devices';
import { checkPassword, getStatus } from '../../../../test-support/session';
import { waitForResetCode } from '../../../../test-support/testServer';
import vectors from '../../../../test-support/vectors/crypto.json';
import { getCard } from '../../cards/cards';
import { enableBiometrics } from '../../vault/biometricUnlock';
import { unlockWithPassword } from '../../vault/locking';
import { downloadVault } from '../../vault/vaultSetup';
import { resetAccountPassword, signIn, signUp } from '../authentication';

const NEW_PASSWORD = 'the new account password';

function restartWithFailingSecureStore(device) {
  const error = new Error('An error occurred when accessing the keystore');
  jest.spyOn(device.secureStore, 'readToken').mockRejectedValue(error);
  jest.spyOn(device.secureStore, 'writeToken').mockRejectedValue(error);
  jest.spyOn(console, 'warn').mockImplementation();
  return restartDevice(device);
}

afterEach(() => jest.restoreAllMocks());

/** Resets the account password on a new device, and returns that device. */
async function resetOnNewDevice({ email }) {
  const device = await createTestDevice();
  await device.api.requestReset({ email });
  const code = await waitForResetCode(email);
  await resetAccountPassword(device, { email, code, password: NEW_PASSWORD });
  return device;
}

test('sign-in sends the derived secret of the vector, not the password', async () => {
  const fetch = jest.fn(async () => Response.json({}, { status: 401 }));
  const device = await createTestDevice({ fetch });

  await expect(signIn(device, vectors.authSecret)).rejects.toMatchObject({ status: 401 });

  const [request] = fetch.mock.lastCall;
  expect(await request.json()).toEqual({
    email: 'learner@example.com',
    password: vectors.authSecret.expected,
  });
});

test('an account password typed with a combining tilde is accepted', async () => {
  const email = generateEmail();
  await signUp(await createTestDevice(), { email, password: 'ma\u00f1ana-account' });
  const device = await createTestDevice();

  await signIn(device, { email, password: 'man\u0303ana-account' });

  expect(getAccount(device).email).toBe(email);
});

test('a reinstall deletes the keychain entries of the earlier installation', async () => {
  const earlierDevice = await createUnlockedDevice();
  await enableBiometrics(earlierDevice);
  const { biometrics, secureStore } = earlierDevice;

  const device = await createTestDevice({ biometrics, secureStore });

  expect(getStatus(device)).toBe('signedOut');
  expect(await secureStore.readToken()).toBeNull();
  expect(await biometrics.readKey()).toMatchObject({ key: null });
});

test('an unreadable secure store counts as an expired session', async () => {
  const device = await createUnlockedDevice();

  const restartedDevice = await restartWithFailingSecureStore(device);

  expect(getStatus(restartedDevice)).toBe('expired');
});

test('a sign-in reaches the stored cards although the secure store keeps failing', async () => {
  const earlierDevice = await createUnlockedDevice();
  const card = await createTestCard(getStore(earlierDevice));
  const device = await restartWithFailingSecureStore(earlierDevice);

  await signIn(device, getAccountLogin(device));
  await unlockWithPassword(device, ENCRYPTION_PASSWORD);

  expect(await getCard(getStore(device), card.id)).toMatchObject({ front: card.front });
});

test('a reset replaces the account password', async () => {
  const { email } = getAccount(await createUnlockedDevice());

  const device = await resetOnNewDevice({ email });

  await expect(signIn(device, { email, password: ACCOUNT_PASSWORD })).rejects.toMatchObject({
    status: 401,
  });
  await expect(signIn(device, { email, password: NEW_PASSWORD })).resolves.toBeUndefined();
});

test('a reset keeps the encryption password', async () => {
  const account = getAccount(await createUnlockedDevice());

  const device = await resetOnNewDevice(account);
  await downloadVault(device);

  expect(await checkPassword(device, ENCRYPTION_PASSWORD)).toBe(true);
});

test("a reset ends another device's session at its next request", async () => {
  const device = await createUnlockedDevice();
  await resetOnNewDevice(getAccount(device));

  await expect(device.api.getVault()).rejects.toMatchObject({ status: 401 });

  expect(getStatus(device)).toBe('expired');
});
