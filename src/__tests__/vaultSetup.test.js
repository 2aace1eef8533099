import { screen } from '@testing-library/react-native';

import {
  createSignedUpDevice,
  createTestDevice,
  createUnlockedDevice,
  ENCRYPTION_PASSWORD,
  getAccountLogin,
} from '../../test-support/devices';
import { fillFields, pressButton, pressControl, renderApp } from '../../test-support/screens';
import { signIn } from '../lib/account/authentication';
import { getBiometricStatus } from '../lib/vault/biometricUnlock';

async function renderVaultSetup() {
  const device = await createSignedUpDevice();
  renderApp(device);
  return device;
}

async function submitVaultSetup() {
  await fillFields({
    'Encryption password': ENCRYPTION_PASSWORD,
    'Repeat it': ENCRYPTION_PASSWORD,
  });
  await pressControl('checkbox', /^I understand/);
  await pressButton('Set encryption password');
}

async function renderFailedVaultDownload() {
  const login = getAccountLogin(await createUnlockedDevice());
  const device = await createTestDevice();
  await signIn(device, login);
  device.connectivity.setOnline(false);
  renderApp(device);
  await screen.findByText("Can't connect");
  return device;
}

test('the setup names each unmet condition', async () => {
  await renderVaultSetup();
  await fillFields({ 'Encryption password': 'too short', 'Repeat it': 'different' });

  await pressButton('Set encryption password');

  expect(await screen.findByText('Use at least 10 characters')).toBeOnTheScreen();
  expect(await screen.findByText("The passwords don't match")).toBeOnTheScreen();
  expect(await screen.findByText('Tick the box to continue')).toBeOnTheScreen();
});

test('accepting the biometric offer enables biometrics and opens Home', async () => {
  const device = await renderVaultSetup();
  await submitVaultSetup();

  await pressButton('Turn on');

  expect(await screen.findByText('No decks yet')).toBeOnTheScreen();
  expect(await getBiometricStatus(device)).toMatchObject({ isEnabled: true });
});

test("the biometric offer uses the device's own term", async () => {
  const device = await renderVaultSetup();
  device.biometrics.kind = 'faceId';

  await submitVaultSetup();

  expect(await screen.findByText('Unlock with Face ID?')).toBeOnTheScreen();
});

test('a device without biometrics skips the offer', async () => {
  const device = await renderVaultSetup();
  device.biometrics.kind = null;

  await submitVaultSetup();

  expect(await screen.findByText('No decks yet')).toBeOnTheScreen();
});

test('a failed vault download never offers the setup', async () => {
  await renderFailedVaultDownload();

  expect(screen.queryByLabelText('Encryption password')).not.toBeOnTheScreen();
});

test('retrying a failed vault download leads to Unlock', async () => {
  const device = await renderFailedVaultDownload();
  device.connectivity.setOnline(true);

  await pressButton('Retry');

  expect(await screen.findByText('Your cards are locked')).toBeOnTheScreen();
});
