import { failDatabaseReads, suspendDatabase, suspendRequests } from './support/faults';
import { test } from './support/fixtures';
import { findHeading, findSheet, findSkeleton } from './support/locators';
import { createUnlockedDevice, getAccount } from '../../test-support/devices';
import {
  fillFields,
  findButton,
  findText,
  openNewAccount,
  openTab,
  pressButton,
  signIn,
  unlockApp,
} from '../support/actions';

test('Home without decks', async ({ page, captureState }) => {
  await openNewAccount(page);
  await captureState('home-empty', findHeading(page, 'No decks yet'));

  await pressButton(page, 'Add');
  await captureState('home-add-menu', findSheet(page, 'Add cards'));

  await pressButton(page, /^New deck/);
  await captureState('deck-sheet', findSheet(page, 'New deck'));

  await pressButton(page, 'Create deck');
  await captureState('deck-sheet-required', findText(page, 'Give the deck a name'));

  await fillFields(page, { Name: 'Spanish verbs' });
  await pressButton(page, 'Create deck');
  await captureState('deck-empty', findHeading(page, 'Add your first card'));

  await pressButton(page, 'Go back');
  await captureState('home-no-cards', findHeading(page, 'Nothing to study yet'));
});

test('Home during the first download', async ({ page, context, captureState }) => {
  await suspendRequests(page, '/sync/pull');
  await signIn(page, getAccount(await createUnlockedDevice()).email);
  await unlockApp(page);
  await captureState('home-first-download', findText(page, 'Downloading your cards'));

  await context.setOffline(true);
  await captureState('home-first-download-paused', findText(page, 'Download paused'));
});

test('Home while the database fails', async ({ page, captureState }) => {
  await openNewAccount(page);
  await openTab(page, 'Settings');
  await pressButton(page, 'Lock now');
  await failDatabaseReads(page);
  await unlockApp(page);
  await captureState('home-error', findButton(page, 'Retry'));

  await suspendDatabase(page);
  await pressButton(page, 'Retry');
  await captureState('home-loading', findSkeleton(page));
});
