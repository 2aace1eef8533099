import {
  fillFields,
  findButton,
  findText,
  openNewAccount,
  openTab,
  pressButton,
  signIn,
  signUp,
  submitVaultSetup,
  unlockApp,
} from './support/actions';
import { expect, test } from './support/fixtures';
import { createTestCard, TEST_IMAGE } from '../test-support/builders';
import { createUnlockedDevice, generateEmail, getAccount } from '../test-support/devices';
import { readServerImages } from '../test-support/privacy/storedData';
import { listServerRows, waitForResetCode } from '../test-support/testServer';

test('a new learner signs up, sets an encryption password and reaches the empty Home', async ({
  page,
}) => {
  await signUp(page, generateEmail());
  await fillFields(page, { 'Encryption password': 'password123' });
  await expect(findText(page, /^Weak/)).toBeVisible();
  await submitVaultSetup(page);

  await pressButton(page, 'Not now');

  await expect(findText(page, 'No decks yet')).toBeVisible();
  await expect(findButton(page, 'Create a deck')).toBeVisible();
  await expect(findButton(page, 'Browse the library')).toBeVisible();
  await expect(findButton(page, 'Generate with AI')).toBeVisible();
});

test('an e-mailed code resets the account password, and the vault still unlocks', async ({
  page,
}) => {
  const { email } = getAccount(await createUnlockedDevice());
  await page.goto('/sign-in');
  await fillFields(page, { Email: email.toUpperCase() });
  await pressButton(page, 'Forgot password?');
  await pressButton(page, 'Send code');
  await fillFields(page, {
    '6-digit code': await waitForResetCode(email),
    'New password': 'the new account password',
  });
  await pressButton(page, 'Reset password');
  await unlockApp(page);

  await expect(findText(page, 'No decks yet')).toBeVisible();
});

test('deleting the account removes its sign-in, server rows and image files', async ({ page }) => {
  const account = getAccount(
    await openNewAccount(page, (store) => createTestCard(store, { image: TEST_IMAGE })),
  );
  expect(readServerImages(account.id)).toHaveLength(1);
  await openTab(page, 'Settings');
  await pressButton(page, 'Delete account');

  await fillFields(page, { 'Type DELETE to confirm': 'DELETE' });
  await pressButton(page, 'Delete everything');
  await expect(findButton(page, 'Create account')).toBeVisible();
  await signIn(page, account.email);

  await expect(findText(page, 'Wrong email or password')).toBeVisible();
  expect(Object.values(await listServerRows(account.id)).flat()).toEqual([]);
  expect(readServerImages(account.id)).toEqual([]);
});
