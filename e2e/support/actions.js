/** Steps that a learner performs. Screens beneath the current one stay in the page, hidden. */
import path from 'node:path';

import { expect } from '@playwright/test';

import { uploadImages } from '../../src/lib/sync/imageTransfer';
import { syncRows } from '../../src/lib/sync/syncRows';
import {
  ACCOUNT_PASSWORD,
  createUnlockedDevice,
  ENCRYPTION_PASSWORD,
  generateEmail,
  getAccount,
  getStore,
} from '../../test-support/devices';

const PHOTO_PATH = path.join(__dirname, '..', '..', 'assets', 'icon.png');

/** A string `name` must match exactly. */
export function findButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

export function findText(page, text) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

export function findField(page, label) {
  return page.getByRole('textbox', { name: label, exact: true });
}

export function pressButton(page, name) {
  return findButton(page, name).click();
}

export function openTab(page, name) {
  return page.getByRole('tab', { name }).click();
}

export async function fillFields(page, valuesByLabel) {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    await findField(page, label).fill(value);
  }
}

export async function chooseFile(page, buttonName, file) {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(page, buttonName),
  ]);
  await fileChooser.setFiles(file);
}

export function getShownImageSource(page) {
  return findButton(page, 'Enlarge image').locator('img').getAttribute('src');
}

/** Attaches `file` in the card editor. Returns the data URI of the JPEG that the app made from it. */
export async function chooseImage(page, file = PHOTO_PATH) {
  await chooseFile(page, 'Gallery', file);
  await expect(findButton(page, 'Remove image')).toBeVisible();
  return getShownImageSource(page);
}

export async function signUp(page, email) {
  await page.goto('/');
  await pressButton(page, 'Create account');
  await fillFields(page, { Email: email, Password: ACCOUNT_PASSWORD });
  await pressButton(page, 'Continue');
}

export async function submitVaultSetup(page) {
  await fillFields(page, {
    'Encryption password': ENCRYPTION_PASSWORD,
    'Repeat it': ENCRYPTION_PASSWORD,
  });
  await page.getByRole('checkbox').click();
  await pressButton(page, 'Set encryption password');
}

/** Creates an account, its vault and an empty deck through the screens, and ends on that deck. */
export async function signUpAndCreateDeck(page, deckName) {
  await signUp(page, generateEmail());
  await submitVaultSetup(page);
  await pressButton(page, 'Not now');
  await pressButton(page, 'Create a deck');
  await fillFields(page, { Name: deckName });
  await pressButton(page, 'Create deck');
}

export async function signIn(page, email) {
  await page.goto('/');
  await pressButton(page, 'Sign in');
  await fillFields(page, { Email: email, Password: ACCOUNT_PASSWORD });
  await pressButton(page, 'Sign in');
}

export async function unlockApp(page, password = ENCRYPTION_PASSWORD) {
  await fillFields(page, { 'Encryption password': password });
  await pressButton(page, 'Unlock');
}

export async function openAccount(page, email) {
  await signIn(page, email);
  await unlockApp(page);
  await expect(findText(page, 'Synced')).toBeVisible();
}

/**
 * Creates an account on a Node device, fills it with `addData(store, api)` and opens it on Home.
 * Returns the Node device.
 */
export async function openNewAccount(page, addData) {
  const device = await createUnlockedDevice();
  await addData?.(getStore(device), device.api);
  await syncRows(device);
  await uploadImages(device);
  await openAccount(page, getAccount(device).email);
  return device;
}

/** @param {'Again' | 'Hard' | 'Good' | 'Easy'} ratingLabel */
export async function rateShownCard(page, ratingLabel) {
  await pressButton(page, 'Show answer');
  await pressButton(page, new RegExp(`^${ratingLabel},`));
}
