import { failDatabaseWrites } from './support/faults';
import { test } from './support/fixtures';
import { findSheet, scrollTo } from './support/locators';
import { createMountainDeck, drawMountain, LONG_TEXT } from './support/sampleCards';
import {
  fillFields,
  findButton,
  findField,
  findText,
  openNewAccount,
  pressButton,
} from '../support/actions';

test.beforeEach(async ({ page }) => {
  const base64 = await drawMountain(page);
  await openNewAccount(page, (store) => createMountainDeck(store, base64));
  await pressButton(page, /^Mountains/);
});

test('a new card', async ({ page, captureState }) => {
  await pressButton(page, 'Add card');
  await captureState('editor', findField(page, 'Front'));

  await pressButton(page, 'Save');
  await captureState('editor-required', findText(page, 'Write something on the front'));

  await fillFields(page, { Front: `${LONG_TEXT} and more`, Back: 'Kilimanjaro' });
  await pressButton(page, 'Save');
  await captureState('editor-too-long', findText(page, 'Use at most 2,000 characters'));

  await fillFields(page, { Front: 'Highest mountain in Africa' });
  await pressButton(page, 'Go back');
  await captureState('editor-discard', findSheet(page, 'Discard changes?'));

  await pressButton(page, 'Keep editing');
  await pressButton(page, 'Save and add another');
  await captureState('editor-saved', findText(page, 'Card saved'));

  await page.evaluate(() => {
    window.hushcardsServices.imagePicker.isCameraDenied = true;
  });
  await pressButton(page, 'Camera');
  await captureState('editor-permission-denied', findText(page, 'No camera access'));
});

test('an existing card', async ({ page, captureState }) => {
  await pressButton(page, /^Highest mountain/);
  await captureState('editor-image', await scrollTo(findButton(page, 'Enlarge image')));

  await pressButton(page, 'Delete');
  await captureState('editor-delete', findButton(page, 'Delete card'));

  await pressButton(page, 'Cancel');
  await failDatabaseWrites(page);
  await fillFields(page, { Back: 'Fujisan' });
  await pressButton(page, 'Save');
  await captureState('editor-save-failed', findText(page, 'Your phone is out of storage'));
});
