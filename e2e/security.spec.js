import {
  fillFields,
  findField,
  findText,
  openNewAccount,
  openTab,
  pressButton,
  unlockApp,
} from './support/actions';
import { expect, test } from './support/fixtures';
import { AUTO_LOCK_MS } from '../src/lib/vault/locking';
import { createTestCard } from '../test-support/builders';

function openAccountWithCard(page) {
  return openNewAccount(page, (store) => createTestCard(store));
}

async function enterWrongPassword(page) {
  // Each wrong password makes the app look for a newer vault.
  const vaultResponse = page.waitForResponse('**/vault');
  await unlockApp(page, 'a wrong password');
  await vaultResponse;
}

function setVisibility(page, visibilityState) {
  return page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, visibilityState);
}

test('five wrong passwords block input for 30 seconds and show no data', async ({ page }) => {
  const startTime = Date.now();
  await page.clock.setFixedTime(startTime);
  await openAccountWithCard(page);
  await page.reload();

  for (let index = 0; index < 5; index += 1) await enterWrongPassword(page);

  await expect(findText(page, /Try again in 30 s/)).toBeVisible();
  await expect(findField(page, 'Encryption password')).not.toBeEditable();
  await expect(page.getByText('Capitals')).toHaveCount(0);

  await page.clock.setFixedTime(startTime + 30_000);
  await unlockApp(page);

  await expect(findText(page, 'Capitals')).toBeVisible();
});

test('biometric unlock requires the password after a new fingerprint is enrolled', async ({
  page,
}) => {
  await openAccountWithCard(page);
  await openTab(page, 'Settings');
  const biometricSwitch = page.getByRole('switch', { name: 'Unlock with fingerprint' });
  await biometricSwitch.click();
  await expect(biometricSwitch).toBeChecked();
  await page.goto('/');
  await expect(findText(page, 'Capitals')).toBeVisible();

  await page.evaluate(() => window.hushcardsServices.biometrics.simulateEnrollment());
  await page.reload();

  await expect(findText(page, 'Biometrics have changed')).toBeVisible();
  await unlockApp(page);
  await expect(findText(page, 'Capitals')).toBeVisible();
});

test('deep links open Unlock while the vault is locked', async ({ page }) => {
  const device = await openAccountWithCard(page);
  const { id, deckId } = await device.database.queryRow('SELECT id, deckId FROM cards');

  for (const route of [`/decks/${deckId}`, `/cards/${id}`, '/study', '/export', '/vault-setup']) {
    await page.goto(route);

    await expect(findText(page, 'Your cards are locked'), route).toBeVisible();
    await expect(page.getByText(/Capital|Lima/), route).toHaveCount(0);
  }
});

test('unsaved card text is restored after an automatic lock', async ({ page }) => {
  const startTime = Date.now();
  await page.clock.setFixedTime(startTime);
  await openAccountWithCard(page);
  await pressButton(page, /^Capitals/);
  await pressButton(page, 'Add card');
  await fillFields(page, { Front: 'Capital of Chile', Back: 'Santiago' });

  await setVisibility(page, 'hidden');
  await page.clock.setFixedTime(startTime + AUTO_LOCK_MS);
  await setVisibility(page, 'visible');
  await unlockApp(page);

  await expect(findField(page, 'Front')).toHaveValue('Capital of Chile');
  await expect(findField(page, 'Back')).toHaveValue('Santiago');
});
