import { readFile } from 'node:fs/promises';

import {
  chooseFile,
  chooseImage,
  fillFields,
  findButton,
  findText,
  getShownImageSource,
  openNewAccount,
  pressButton,
} from './support/actions';
import { expect, test } from './support/fixtures';
import { createTestDeck } from '../test-support/builders';
import { FILE_PASSWORD } from '../test-support/node/transfer';
import vectors from '../test-support/vectors/crypto.json';

async function openImportFile(page, name, content) {
  await pressButton(page, 'Add');
  await pressButton(page, /^Import file/);
  const file = { name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) };
  await chooseFile(page, 'Choose a file', file);
}

async function submitFilePassword(page, password) {
  await fillFields(page, { 'File password': password });
  await pressButton(page, 'Open file');
}

/** Returns the source of the image. */
async function addCardWithImage(page, front) {
  await pressButton(page, 'Add card');
  await fillFields(page, { Front: front, Back: 'A keyhole' });
  const imageSource = await chooseImage(page);
  await pressButton(page, 'Save');
  return imageSource;
}

async function exportShownDeck(page) {
  await pressButton(page, 'Deck options');
  await pressButton(page, 'Export');
  await page.getByRole('radio', { name: 'A separate password' }).click();
  await fillFields(page, { 'File password': FILE_PASSWORD });
  const download = page.waitForEvent('download');
  await pressButton(page, 'Export file');
  await pressButton(page, 'Done');
  return download;
}

async function deleteShownDeck(page) {
  await pressButton(page, 'Deck options');
  await pressButton(page, 'Delete');
  await pressButton(page, 'Delete deck');
  await expect(findText(page, 'No decks yet')).toBeVisible();
}

test('an exported and deleted deck is restored with its image', async ({ page }) => {
  await openNewAccount(page, (store) => createTestDeck(store, { cardCount: 2 }));
  await pressButton(page, /^Capitals/);
  const imageSource = await addCardWithImage(page, 'Question 3');
  const download = await exportShownDeck(page);
  await deleteShownDeck(page);

  await openImportFile(page, download.suggestedFilename(), await readFile(await download.path()));
  await submitFilePassword(page, FILE_PASSWORD);
  await pressButton(page, 'Import 3 cards');

  await expect(findButton(page, /^Question \d/)).toHaveCount(3);
  await pressButton(page, /^Question 3/);
  expect(await getShownImageSource(page)).toBe(imageSource);
});

test('a wrong file password shows an error', async ({ page }) => {
  await openNewAccount(page);
  await openImportFile(page, 'backup.json', JSON.stringify(vectors.export.file));

  await submitFilePassword(page, 'pass-4321');

  await expect(findText(page, 'Wrong password or damaged file')).toBeVisible();
});

test('a CSV file becomes a deck', async ({ page }) => {
  await openNewAccount(page);
  await openImportFile(page, 'Spanish.csv', 'Answer;Question\r\ndog;perro\r\ncat;gato\r\n');

  await pressButton(page, 'Import 2 cards');

  await expect(page.getByRole('heading', { name: 'Spanish' })).toBeVisible();
  await expect(findButton(page, /^perro/)).toBeVisible();
});
