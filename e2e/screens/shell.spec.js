import { test } from './support/fixtures';
import { findHeading } from './support/locators';
import { openNewAccount, openTab } from '../support/actions';

test('an unknown link', async ({ page, captureState }) => {
  await page.goto('/no-such-screen');

  await captureState('not-found', findHeading(page, 'Nothing here'));
});

test('the error boundary', async ({ page, captureState }) => {
  await openNewAccount(page);
  await openTab(page, 'Settings');

  // The reminder's time row calls this method while it renders.
  await page.evaluate(() => {
    delete Date.prototype.toLocaleTimeString;
  });
  await page.getByRole('switch', { name: 'Daily reminder' }).click();

  await captureState('error-boundary', findHeading(page, 'Something went wrong'));
});
