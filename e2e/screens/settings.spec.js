import { test } from './support/fixtures';
import { findHeading, findSheet, scrollTo } from './support/locators';
import {
  fillFields,
  findButton,
  findField,
  findText,
  openNewAccount,
  openTab,
  pressButton,
} from '../support/actions';

test.beforeEach(({ page }) => openNewAccount(page));

test('Settings without biometrics or notification permission', async ({ page, captureState }) => {
  await page.evaluate(() => {
    window.hushcardsServices.biometrics.kind = null;
    window.hushcardsServices.notifier.permissionResponse = 'denied';
  });
  await openTab(page, 'Settings');
  await captureState('settings', findText(page, 'New cards per day'));

  await page.getByRole('switch', { name: 'Daily reminder' }).click();
  await findText(page, 'Enable in system settings').waitFor();
  await captureState('settings-permission-denied', await scrollTo(findHeading(page, 'Reminder')));
  await captureState('settings-account', await scrollTo(findHeading(page, 'Account')));

  await pressButton(page, /^Time/);
  await captureState('settings-reminder-time', findSheet(page, 'Reminder time'));
});

test('changing the password and signing out', async ({ page, context, captureState }) => {
  await openTab(page, 'Settings');
  await pressButton(page, 'Change encryption password');
  await captureState('change-password', findField(page, 'Current password'));

  await fillFields(page, {
    'Current password': 'wrong password',
    'New password': 'password123',
    'Repeat it': 'password123',
  });
  await pressButton(page, 'Change password');
  await captureState('change-password-wrong', findText(page, 'Wrong password'));

  await pressButton(page, 'Go back');
  await context.setOffline(true);
  await pressButton(page, 'Increase new cards per day');
  await pressButton(page, /^Sign out/);
  await captureState('sign-out', findSheet(page, 'Sign out?'));

  await pressButton(page, 'Sign out');
  await captureState('sign-out-unsynced', findButton(page, 'Sign out anyway'));
});

test('Privacy and account deletion', async ({ page, captureState }) => {
  await openTab(page, 'Settings');
  await pressButton(page, /^No ads, no tracking/);
  await captureState('privacy', findHeading(page, /no data mining/));
  await captureState('privacy-server', await scrollTo(findHeading(page, 'What we can see')));

  await pressButton(page, /^Delete account/);
  await pressButton(page, 'Delete everything');
  await captureState('delete-account', findText(page, 'Type DELETE in capital letters'));

  await fillFields(page, { 'Type DELETE to confirm': 'DELETE' });
  await pressButton(page, 'Delete everything');
  await captureState('delete-account-done', findText(page, 'Account deleted'));
});
