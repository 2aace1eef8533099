import { truncate, writeFile } from 'node:fs/promises';

import { respondWithError, suspendDatabase } from './support/faults';
import { test } from './support/fixtures';
import { findHeading, findSheet, scrollTo } from './support/locators';
import { createMountainDeck, createUnusualDeck, drawMountain } from './support/sampleCards';
import { MAX_IMAGE_BYTES } from '../../src/lib/cards/schemas';
import { buildImage, createTestCard } from '../../test-support/builders';
import { ENCRYPTION_PASSWORD } from '../../test-support/devices';
import {
  chooseFile,
  fillFields,
  findButton,
  findText,
  openNewAccount,
  openTab,
  pressButton,
} from '../support/actions';

const OVERSIZED_FILE_BYTES = 101 * 1024 * 1024;
const CSV_TEXT = 'Front,Back,Notes\nlöyly,steam,From water on the stones\nkiuas,stove,\nvihta,,\n';

async function submitExport(page) {
  await fillFields(page, { 'Encryption password': ENCRYPTION_PASSWORD });
  await pressButton(page, 'Export file');
}

test('Export and Import of an encrypted file', async ({ page, captureState }, testInfo) => {
  const base64 = await drawMountain(page);
  await respondWithError(page, '/images', 404);
  await openNewAccount(page, async (store) => {
    await createUnusualDeck(store);
    await createMountainDeck(store, base64);
  });
  await openTab(page, 'Settings');
  await pressButton(page, 'Export');
  await captureState('export', findHeading(page, 'What to export'));

  await pressButton(page, /^All data/);
  await captureState('export-decks', findSheet(page, 'What to export'));

  await pressButton(page, 'Close');
  await submitExport(page);
  await captureState('export-images-missing', findButton(page, 'Export anyway'));

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, 'Export anyway'),
  ]);
  const filePath = testInfo.outputPath(download.suggestedFilename());
  await download.saveAs(filePath);
  await captureState('export-done', findHeading(page, 'Export finished'));

  await pressButton(page, 'Done');
  await pressButton(page, 'Import file');
  await chooseFile(page, 'Choose a file', filePath);
  await fillFields(page, { 'File password': 'wrong password' });
  await pressButton(page, 'Open file');
  await captureState('import-wrong-password', findText(page, 'Wrong password or damaged file'));

  await fillFields(page, { 'File password': ENCRYPTION_PASSWORD });
  await pressButton(page, 'Open file');
  await captureState('import-confirmation', findButton(page, 'Import 6 cards'));

  await suspendDatabase(page);
  await pressButton(page, 'Import 6 cards');
  await captureState('import-progress', findHeading(page, 'Adding your cards'));
});

test('Export of an oversized collection', async ({ page, captureState }) => {
  await openNewAccount(page, async (store) => {
    const card = await createTestCard(store, {
      image: buildImage(MAX_IMAGE_BYTES),
    });
    // The file repeats an image for each card that shows it.
    for (let index = 0; index < 30; index += 1) {
      await createTestCard(store, { deckId: card.deckId, image: { id: card.imageId } });
    }
  });
  await openTab(page, 'Settings');
  await pressButton(page, 'Export');
  await submitExport(page);
  await captureState('export-too-large', page.getByRole('alert').filter({ hasText: '100 MB' }));

  await page.evaluate(() => {
    window.hushcardsServices.fileStore.readImage = () => new Promise(() => {});
  });
  await submitExport(page);
  await captureState('export-progress', findHeading(page, 'Collecting your cards'));
});

test('Import of an oversized file and a text file', async ({ page, captureState }, testInfo) => {
  await openNewAccount(page);
  await pressButton(page, 'Add');
  await pressButton(page, /^Import file/);
  await captureState('import', findButton(page, 'Choose a file'));

  const filePath = testInfo.outputPath('oversized.json');
  await writeFile(filePath, '{');
  await truncate(filePath, OVERSIZED_FILE_BYTES);
  await chooseFile(page, 'Choose a file', filePath);
  await captureState('import-too-large', findText(page, 'This file is too large'));

  await chooseFile(page, 'Choose a file', {
    name: 'Sauna words.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(CSV_TEXT),
  });
  await captureState('import-text', findButton(page, 'Import 2 cards'));
  await captureState('import-text-columns', await scrollTo(findHeading(page, 'Left out')));

  await pressButton(page, /^1 skipped row/);
  await captureState('import-text-skipped-rows', findSheet(page, '1 skipped row'));
});
