import { act, screen } from '@testing-library/react-native';

import { createTestDeck } from '../../test-support/builders';
import { createUnlockedDevice } from '../../test-support/devices';
import {
  fillFields,
  pressButton,
  pressControl,
  renderApp,
  renderUnlockedApp,
  triggerAutoLock,
  unlockApp,
} from '../../test-support/screens';
import { enterWrongPasswords } from '../../test-support/session';
import { enableBiometrics } from '../lib/vault/biometricUnlock';

const HOME_TEXT = 'No decks yet';

async function createBiometricDevice() {
  const device = await createUnlockedDevice();
  await enableBiometrics(device);
  return device;
}

test('a wrong password is explained', async () => {
  renderApp(await createUnlockedDevice());

  await unlockApp('a wrong password');

  expect(await screen.findByText('Wrong password')).toBeOnTheScreen();
});

test('a restart during a lockout shows the remaining time and blocks the field', async () => {
  const device = await createUnlockedDevice();
  await enterWrongPasswords(device, 5);
  device.clock.advanceTime(10_000);

  renderApp(device);

  expect(await screen.findByText(/Try again in 20 s/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Encryption password')).toHaveProp('readOnly', true);
});

test('biometrics unlock a cold start with one prompt', async () => {
  const device = await createBiometricDevice();

  renderApp(device);

  expect(await screen.findByText(HOME_TEXT)).toBeOnTheScreen();
  expect(device.biometrics.promptCount).toBe(1);
});

test('a failed biometric prompt offers the password and another attempt', async () => {
  const device = await createBiometricDevice();
  device.biometrics.promptError = new Error('Lockout');

  renderApp(device);

  expect(await screen.findByText("Couldn't confirm it's you")).toBeOnTheScreen();
  expect(screen.getByLabelText('Encryption password')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Unlock with fingerprint' })).toBeOnTheScreen();
});

test('changed biometrics are explained and no longer offered', async () => {
  const device = await createBiometricDevice();
  device.biometrics.simulateEnrollment();

  renderApp(device);

  expect(await screen.findByText('Biometrics have changed')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Unlock with fingerprint' })).not.toBeOnTheScreen();
});

test('"Lock now" does not open the biometric prompt', async () => {
  const device = await createBiometricDevice();
  renderApp(device);
  await pressControl('tab', 'Settings');

  await pressButton(/Lock now/);

  expect(await screen.findByRole('button', { name: 'Unlock with fingerprint' })).toBeOnTheScreen();
  expect(device.biometrics.promptCount).toBe(1);
});

test('the app is covered in the background', async () => {
  const device = await renderUnlockedApp();

  act(() => device.appState.setForeground(false));

  expect(screen.getByTestId('privacy-cover')).toBeOnTheScreen();
});

test('the first frame after 5 minutes in the background is Unlock', async () => {
  const device = await renderUnlockedApp((store) => createTestDeck(store));
  await screen.findByText('Capitals');

  triggerAutoLock(device);

  expect(screen.getByText('Your cards are locked')).toBeOnTheScreen();
  expect(screen.queryByText('Capitals', { includeHiddenElements: true })).not.toBeOnTheScreen();
});

test('unsaved card text is restored after an automatic lock', async () => {
  const device = await renderUnlockedApp((store) => createTestDeck(store));
  await pressButton(/^Capitals/);
  await pressButton('Add card');
  await fillFields({ Front: 'Capital of Chile' });
  triggerAutoLock(device);

  await unlockApp();

  expect(await screen.findByDisplayValue('Capital of Chile')).toBeOnTheScreen();
});
