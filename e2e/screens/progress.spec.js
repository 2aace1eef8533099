import { test } from './support/fixtures';
import { findHeading } from './support/locators';
import { syncRows } from '../../src/lib/sync/syncRows';
import { createTestCard, rateCardById } from '../../test-support/builders';
import { getStore } from '../../test-support/devices';
import { findText, openNewAccount, openTab } from '../support/actions';

test('Progress of a new learner', async ({ page, captureState }) => {
  const device = await openNewAccount(page);
  await openTab(page, 'Progress');
  await captureState('progress-empty', findHeading(page, 'No reviews yet'));

  const card = await createTestCard(getStore(device));
  await rateCardById(getStore(device), card.id, 'easy');
  await syncRows(device);
  await captureState('progress-first-day', findText(page, 'Nothing to measure yet'));
});
