import { respondWithError, suspendRequests } from './support/faults';
import { test } from './support/fixtures';
import { findHeading, findSheet, findSkeleton, scrollTo } from './support/locators';
import { createUnusualDeck } from './support/sampleCards';
import { findButton, findField, findText, openNewAccount, pressButton } from '../support/actions';

test.beforeEach(async ({ page }) => {
  await openNewAccount(page, createUnusualDeck);
  await pressButton(page, 'Add');
  await pressButton(page, /^Generate with AI/);
});

test('AI Generate', async ({ page, context, captureState }) => {
  await captureState('generate', findField(page, 'Topic'));
  await captureState('generate-notice', await scrollTo(findText(page, /sent unencrypted/)));

  await suspendRequests(page, '/ai/generate');
  await pressButton(page, 'Baroque painters');
  await pressButton(page, 'Generate 20 cards');
  await captureState('generate-busy', findSkeleton(page));

  await pressButton(page, 'Cancel');
  await respondWithError(page, '/ai/generate', 502);
  await pressButton(page, 'Generate 20 cards');
  await captureState('generate-failed', findText(page, "Couldn't generate, try again"));

  await respondWithError(page, '/ai/generate', 429);
  await pressButton(page, 'Generate 20 cards');
  await captureState('generate-daily-limit', findText(page, 'Daily limit reached'));

  await context.setOffline(true);
  await captureState('generate-offline', findText(page, "You're offline"));
});

test('Draft Review', async ({ page, captureState }) => {
  await pressButton(page, 'Baroque painters');
  await pressButton(page, 'Generate 20 cards');
  await page.getByRole('checkbox').nth(1).click();
  await captureState('draft', findButton(page, 'Add to deck (19)'));

  await findButton(page, /^Edit:/)
    .first()
    .click();
  await captureState('draft-edit', findSheet(page, 'Edit card'));

  await pressButton(page, 'Close');
  await pressButton(page, 'Add to deck (19)');
  await captureState('draft-destination', findHeading(page, 'Or an existing deck'));

  await pressButton(page, 'Close');
  await pressButton(page, 'Select all');
  await pressButton(page, 'Select none');
  await captureState('draft-none-checked', findText(page, '0 of 20 selected'));

  await pressButton(page, 'Go back');
  await captureState('draft-discard', findSheet(page, 'Discard draft?'));
});
