import { respondWithError } from './support/faults';
import { test } from './support/fixtures';
import { findHeading } from './support/locators';
import { createTestCard } from '../../test-support/builders';
import { findText, openNewAccount, openTab, pressButton } from '../support/actions';

test('sync status', async ({ page, context, captureState }) => {
  await openNewAccount(page, (store) => createTestCard(store));
  await openTab(page, 'Settings');
  await pressButton(page, /^Sync/);
  await captureState('sync', findText(page, 'Last synced'));

  await pressButton(page, 'Go back');
  await context.setOffline(true);
  await pressButton(page, 'Increase new cards per day');
  await openTab(page, 'Home');
  await captureState('home-offline', findText(page, 'Offline · 1 pending'));

  const fieldError = { loc: ['body', 'settings', 'newPerDay'], msg: 'Invalid value' };
  await respondWithError(page, '/sync/push', 422, [fieldError]);
  await context.setOffline(false);
  await captureState('home-sync-issue', findText(page, 'Sync issue'));

  await openTab(page, 'Settings');
  await pressButton(page, /^Sync/);
  await captureState('sync-issue', findHeading(page, "Couldn't sync"));
});
