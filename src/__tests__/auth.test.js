import { screen } from '@testing-library/react-native';

import {
  ACCOUNT_PASSWORD,
  createTestDevice,
  createUnlockedDevice,
  generateEmail,
  getAccount,
} from '../../test-support/devices';
import { fillFields, pressButton, renderApp } from '../../test-support/screens';
import { respondWithStatus } from '../../test-support/sync/network';
import { waitForResetCode } from '../../test-support/testServer';

async function renderNewInstallation(location, serviceOverrides) {
  const device = await createTestDevice(serviceOverrides);
  renderApp(device, { location });
  return device;
}

async function createAccountEmail() {
  return getAccount(await createUnlockedDevice()).email;
}

async function submitSignIn(email, password = ACCOUNT_PASSWORD) {
  await fillFields({ Email: email, Password: password });
  await pressButton('Sign in');
}

test('sign-up names each invalid field', async () => {
  await renderNewInstallation('/sign-up');
  await fillFields({ Email: 'learner', Password: 'short' });

  await pressButton('Continue');

  expect(await screen.findByText('Enter a valid email address')).toBeOnTheScreen();
  expect(await screen.findByText('Use at least 8 characters')).toBeOnTheScreen();
});

test('sign-up reports an address that is already registered', async () => {
  const email = await createAccountEmail();
  await renderNewInstallation('/sign-up');
  await fillFields({ Email: email, Password: ACCOUNT_PASSWORD });

  await pressButton('Continue');

  expect(await screen.findByText('This email already has an account')).toBeOnTheScreen();
});

test('sign-in to an account with a vault leads to Unlock', async () => {
  const email = await createAccountEmail();
  await renderNewInstallation('/sign-in');

  await submitSignIn(email);

  expect(await screen.findByText('Your cards are locked')).toBeOnTheScreen();
});

test('sign-in reports wrong credentials', async () => {
  await renderNewInstallation('/sign-in');

  await submitSignIn(generateEmail());

  expect(await screen.findByText('Wrong email or password')).toBeOnTheScreen();
});

test('sign-in reports a rate limit', async () => {
  await renderNewInstallation('/sign-in', { fetch: respondWithStatus(429) });

  await submitSignIn(generateEmail());

  expect(await screen.findByText('Too many attempts')).toBeOnTheScreen();
});

test('sign-in without a connection keeps the form', async () => {
  const device = await renderNewInstallation('/sign-in');
  device.connectivity.setOnline(false);

  await submitSignIn('learner@example.com');

  expect(await screen.findByText("Can't connect")).toBeOnTheScreen();
  expect(screen.getByLabelText('Email')).toHaveDisplayValue('learner@example.com');
  expect(screen.getByLabelText('Password')).toHaveDisplayValue(ACCOUNT_PASSWORD);
});

test('a reset refuses a wrong code', async () => {
  const email = await createAccountEmail();
  await renderNewInstallation('/reset');
  await fillFields({ Email: email });
  await pressButton('Send code');
  const wrongCode = (await waitForResetCode(email)) === '000000' ? '000001' : '000000';
  await fillFields({ '6-digit code': wrongCode, 'New password': 'the new account password' });

  await pressButton('Reset password');

  expect(await screen.findByText('Wrong or expired code')).toBeOnTheScreen();
});

test('a new reset code can be sent after 30 seconds', async () => {
  const device = await renderNewInstallation('/reset');
  await fillFields({ Email: generateEmail() });
  await pressButton('Send code');
  await screen.findByRole('button', { name: 'Send a new code in 30 s', disabled: true });

  device.clock.advanceTime(30_000);
  await pressButton('Send a new code');

  expect(await screen.findByRole('button', { name: 'Send a new code in 30 s' })).toBeDisabled();
});
