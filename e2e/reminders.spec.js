import { startOfTomorrow } from 'date-fns/startOfTomorrow';

import { openNewAccount, openTab, pressButton, rateShownCard } from './support/actions';
import { expect, test } from './support/fixtures';
import { createCardDueAt } from '../test-support/builders';

const NOON = startOfTomorrow().setHours(12);
const DELIVERY_TIME = NOON + 60_000;

function getNextReminder(page) {
  return page.evaluate(() => window.hushcardsServices.notifier.scheduledReminders[0]);
}

test('a reminder one minute ahead counts 2 due cards, and none once they are studied', async ({
  page,
}) => {
  await page.clock.setFixedTime(NOON);
  await openNewAccount(page, async (store) => {
    await createCardDueAt(store, NOON);
    await createCardDueAt(store, NOON);
  });

  await openTab(page, 'Settings');
  await page.getByRole('switch', { name: 'Daily reminder' }).click();
  await pressButton(page, /^Time/);
  await page.getByLabel('Time', { exact: true }).fill('12:01');
  await pressButton(page, 'Set time');

  await expect.poll(() => getNextReminder(page)).toEqual({ time: DELIVERY_TIME, count: 2 });

  await openTab(page, 'Home');
  await pressButton(page, 'Study all');
  await rateShownCard(page, 'Good');
  await rateShownCard(page, 'Good');

  await expect.poll(async () => (await getNextReminder(page))?.time).toBeGreaterThan(DELIVERY_TIME);
});
