import { screen } from '@testing-library/react-native';

import {
  ACCOUNT_PASSWORD,
  createUnlockedDevice,
  ENCRYPTION_PASSWORD,
} from '../../test-support/devices';
import {
  fillFields,
  pressButton,
  pressControl,
  renderApp,
  renderUnlockedApp,
} from '../../test-support/screens';
import { checkPassword, NEW_ENCRYPTION_PASSWORD } from '../../test-support/session';

async function renderSettings() {
  const device = await renderUnlockedApp();
  await pressControl('tab', 'Settings');
  return device;
}

async function submitPasswordChange(currentPassword) {
  await pressButton(/Change encryption password/);
  await fillFields({
    'Current password': currentPassword,
    'New password': NEW_ENCRYPTION_PASSWORD,
    'Repeat it': NEW_ENCRYPTION_PASSWORD,
  });
  await pressButton('Change password');
}

async function openDeletionFromUnlock() {
  renderApp(await createUnlockedDevice());
  await pressButton('Forgot it?');
  await pressButton(/Delete account/);
}

async function submitDeletion(valuesByLabel) {
  await fillFields({ 'Type DELETE to confirm': 'DELETE', ...valuesByLabel });
  await pressButton('Delete everything');
}

test('the biometric switch stores the key', async () => {
  const device = await renderSettings();

  await pressControl('switch', /Unlock with fingerprint/);

  await screen.findByRole('switch', { name: /Unlock with fingerprint/, checked: true });
  expect(await device.biometrics.readKey()).toMatchObject({ key: expect.any(String) });
});

test('the biometric switch is disabled on a device without biometrics', async () => {
  const device = await renderUnlockedApp();
  device.biometrics.kind = null;

  await pressControl('tab', 'Settings');

  expect(await screen.findByText('Not set up on this phone')).toBeOnTheScreen();
  expect(screen.getByRole('switch', { name: /Unlock with biometrics/ })).toBeDisabled();
});

test('a password change applies and returns to Settings', async () => {
  const device = await renderSettings();

  await submitPasswordChange(ENCRYPTION_PASSWORD);

  expect(await screen.findByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
  expect(await checkPassword(device, NEW_ENCRYPTION_PASSWORD)).toBe(true);
});

test('a password change with a wrong current password keeps the form', async () => {
  await renderSettings();

  await submitPasswordChange('a wrong password');

  expect(await screen.findByText('Wrong password')).toBeOnTheScreen();
  expect(screen.getByLabelText('New password')).toHaveDisplayValue(NEW_ENCRYPTION_PASSWORD);
});

test('deletion requires the word DELETE', async () => {
  await renderSettings();
  await pressButton(/Delete account/);

  await submitDeletion({ 'Type DELETE to confirm': 'delete' });

  expect(await screen.findByText('Type DELETE in capital letters')).toBeOnTheScreen();
});

test('deletion without a connection is explained', async () => {
  const device = await renderSettings();
  await pressButton(/Delete account/);
  device.connectivity.setOnline(false);

  await submitDeletion();

  expect(await screen.findByText("Can't connect")).toBeOnTheScreen();
});

test('deletion from Unlock leads to Welcome', async () => {
  await openDeletionFromUnlock();

  await submitDeletion({ 'Account password': ACCOUNT_PASSWORD });

  expect(await screen.findByRole('button', { name: 'Create account' })).toBeOnTheScreen();
});

test('deletion from Unlock refuses a wrong account password', async () => {
  await openDeletionFromUnlock();

  await submitDeletion({ 'Account password': 'a wrong password' });

  expect(await screen.findByText('Wrong password')).toBeOnTheScreen();
});
