import { abortRequests, suspendRequests } from './support/faults';
import { expect, test } from './support/fixtures';
import { findHeading, findSheet, findSkeleton } from './support/locators';
import {
  createUnlockedDevice,
  ENCRYPTION_PASSWORD,
  generateEmail,
  getAccount,
} from '../../test-support/devices';
import {
  fillFields,
  findButton,
  findField,
  findText,
  openNewAccount,
  openTab,
  pressButton,
  signIn,
  signUp,
  unlockApp,
} from '../support/actions';

test('Vault Setup', async ({ page, context, captureState }) => {
  await abortRequests(page, '/vault');
  await signUp(page, generateEmail());
  await captureState('vault-setup-error', findButton(page, 'Retry'));

  const resumeRequests = await suspendRequests(page, '/vault');
  await pressButton(page, 'Retry');
  await captureState('vault-setup-loading', findSkeleton(page));

  resumeRequests();
  await captureState('vault-setup', findHeading(page, 'Lock your cards'));

  await fillFields(page, { 'Encryption password': 'lantern' });
  await pressButton(page, 'Set encryption password');
  await captureState('vault-setup-too-short', findText(page, 'Use at least 10 characters'));

  await page.getByRole('checkbox').click();
  await fillFields(page, { 'Encryption password': ENCRYPTION_PASSWORD, 'Repeat it': 'lantern' });
  await pressButton(page, 'Set encryption password');
  await captureState('vault-setup-mismatch', findText(page, "The passwords don't match"));

  await context.setOffline(true);
  await fillFields(page, { 'Repeat it': ENCRYPTION_PASSWORD });
  await pressButton(page, 'Set encryption password');
  await captureState('vault-setup-offline', findText(page, "Can't connect"));

  await context.setOffline(false);
  await pressButton(page, 'Set encryption password');
  await captureState('vault-setup-biometrics', findButton(page, 'Turn on'));
});

test('Unlock with the password', async ({ page, captureState }) => {
  await signIn(page, getAccount(await createUnlockedDevice()).email);
  await captureState('unlock', findButton(page, 'Unlock'));

  await pressButton(page, 'Forgot it?');
  await captureState('unlock-forgot', findSheet(page, "It can't be reset"));

  await pressButton(page, 'Delete account');
  await captureState('unlock-delete-account', findSheet(page, 'Delete account?'));

  await pressButton(page, 'Close');
  await unlockApp(page, 'wrong password');
  await captureState('unlock-wrong-password', findText(page, 'Wrong password'));

  await expect(async () => {
    await findField(page, 'Encryption password').press('Enter');
    await expect(findText(page, /^Try again in/)).toBeVisible({ timeout: 500 });
  }).toPass({ intervals: [0] });
  await captureState('unlock-countdown', findText(page, /^Try again in/));
});

test('Unlock with biometrics', async ({ page, captureState }) => {
  await openNewAccount(page);
  await openTab(page, 'Settings');
  await page.getByRole('switch', { name: 'Unlock with fingerprint' }).click();
  await page.getByRole('switch', { name: 'Unlock with fingerprint', checked: true }).waitFor();
  await pressButton(page, 'Lock now');
  await captureState('unlock-biometrics', findButton(page, 'Unlock with fingerprint'));

  await page.evaluate(() => window.hushcardsServices.biometrics.simulateEnrollment());
  await pressButton(page, 'Unlock with fingerprint');
  await captureState('unlock-biometrics-changed', findText(page, 'Biometrics have changed'));

  await page.evaluate(() => {
    window.hushcardsServices.crypto.scrypt = () => new Promise(() => {});
  });
  await unlockApp(page);
  await captureState('unlock-busy', findButton(page, 'Unlocking'));
});
