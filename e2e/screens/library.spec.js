import { respondWithError, suspendDatabase, suspendRequests } from './support/faults';
import { test } from './support/fixtures';
import { findHeading, findSheet, findSkeleton } from './support/locators';
import { findButton, findText, openNewAccount, openTab, pressButton } from '../support/actions';

test.beforeEach(({ page }) => openNewAccount(page));

test('Library', async ({ page, context, captureState }) => {
  await respondWithError(page, '/library', 500);
  await openTab(page, 'Library');
  await captureState('library-error', findButton(page, 'Retry'));

  const resumeRequests = await suspendRequests(page, '/library');
  await pressButton(page, 'Retry');
  await captureState('library-loading', findSkeleton(page));

  resumeRequests();
  await captureState('library', page.getByRole('radio', { name: 'All' }));

  await page.getByRole('searchbox').fill('beekeeping');
  await captureState('library-no-match', findHeading(page, 'No matching decks'));

  await context.setOffline(true);
  await captureState('library-offline', findHeading(page, 'Library needs a connection'));
});

test('Library preview', async ({ page, captureState }) => {
  await openTab(page, 'Library');
  await pressButton(page, /^World capitals/);
  await captureState('library-preview', findButton(page, 'Import'));

  await pressButton(page, 'Import');
  await captureState('library-import-done', findText(page, /cards imported$/));

  await pressButton(page, 'Go back');
  await pressButton(page, /^World capitals.*Imported/);
  await pressButton(page, 'Import');
  await captureState('library-import-again', findSheet(page, 'Import it again?'));

  await suspendDatabase(page);
  await pressButton(page, 'Import again');
  await captureState('library-importing', findButton(page, 'Importing'));
});
