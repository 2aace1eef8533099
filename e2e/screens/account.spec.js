import { abortRequests, respondWithError, suspendRequests } from './support/faults';
import { test } from './support/fixtures';
import { findBusyButton, findHeading, findSheet } from './support/locators';
import {
  ACCOUNT_PASSWORD,
  createUnlockedDevice,
  generateEmail,
  getAccount,
} from '../../test-support/devices';
import {
  fillFields,
  findButton,
  findText,
  openNewAccount,
  openTab,
  pressButton,
  signIn,
} from '../support/actions';

test('Welcome and Sign up', async ({ page, captureState }) => {
  await page.goto('/');
  await captureState('welcome', findButton(page, 'Create account'));

  await pressButton(page, 'Create account');
  await captureState('sign-up', findHeading(page, 'Create your account'));

  await pressButton(page, 'Continue');
  await captureState('sign-up-invalid', findText(page, 'Enter a valid email address'));

  await respondWithError(page, '/auth/signup', 409);
  await fillFields(page, { Email: 'maya@example.com', Password: ACCOUNT_PASSWORD });
  await pressButton(page, 'Continue');
  await captureState('sign-up-address-taken', findText(page, 'This email already has an account'));
});

test('Sign in', async ({ page, captureState }) => {
  const resumeRequests = await suspendRequests(page, '/auth/signin');
  await signIn(page, generateEmail());
  await captureState('sign-in-busy', findBusyButton(page));

  resumeRequests();
  await captureState('sign-in-wrong-password', findText(page, 'Wrong email or password'));

  await respondWithError(page, '/auth/signin', 429);
  await pressButton(page, 'Sign in');
  await captureState('sign-in-too-many-attempts', findText(page, 'Too many attempts'));

  await abortRequests(page, '/auth/signin');
  await pressButton(page, 'Sign in');
  await captureState('sign-in-offline', findText(page, "Can't connect"));
});

test('Sign in after the session expired', async ({ page, captureState }) => {
  await openNewAccount(page);
  await respondWithError(page, '/sync/push', 401);
  await openTab(page, 'Settings');
  await pressButton(page, 'Increase new cards per day');
  await captureState('sign-in-expired', findText(page, /1 unsynced change/));

  const otherAccount = getAccount(await createUnlockedDevice());
  await fillFields(page, { Email: otherAccount.email, Password: ACCOUNT_PASSWORD });
  await pressButton(page, 'Sign in');
  await captureState('sign-in-switch-account', findSheet(page, 'Switch account?'));
});

test('Reset', async ({ page, captureState }) => {
  await page.goto('/reset');
  await captureState('reset', findHeading(page, 'Reset your password'));

  await fillFields(page, { Email: generateEmail() });
  await pressButton(page, 'Send code');
  await captureState('reset-code', findHeading(page, 'Check your email'));

  await fillFields(page, { '6-digit code': '123456', 'New password': ACCOUNT_PASSWORD });
  await pressButton(page, 'Reset password');
  await captureState('reset-wrong-code', findText(page, 'Wrong or expired code'));

  await page.evaluate(() => {
    window.hushcardsServices.clock.now = () => Date.now() + 60_000;
  });
  await pressButton(page, 'Send a new code');
  await captureState('reset-resent', findText(page, 'New code sent'));
});
