import { millisecondsInDay } from 'date-fns/constants';

import {
  findButton,
  findText,
  openNewAccount,
  openTab,
  pressButton,
  rateShownCard,
  unlockApp,
} from './support/actions';
import { expect, test } from './support/fixtures';
import { updateSettings } from '../src/lib/cards/settings';
import { createTestDeck } from '../test-support/builders';
import { TEST_TIME } from '../test-support/devices';

test('a week of study brings cards back on schedule and builds a streak', async ({ page }) => {
  test.slow();
  // A card learned with two Goods returns after two days, and then not within the week.
  const dueCountsByDay = [0, 0, 1, 1, 1, 1, 1];
  await page.clock.setSystemTime(TEST_TIME);
  await openNewAccount(page, async (store) => {
    await createTestDeck(store, { cardCount: 7 });
    await updateSettings(store, { newPerDay: 1 });
  });

  for (const [dayIndex, dueCount] of dueCountsByDay.entries()) {
    await expect(page.getByRole('group', { name: `Due today: ${dueCount}` })).toBeVisible();
    await pressButton(page, 'Study all');
    for (let count = 0; count < dueCount + 2; count += 1) await rateShownCard(page, 'Good');
    await pressButton(page, 'Done');
    await expect(findText(page, `${dueCount + 1} done today`)).toBeVisible();
    await expect(findButton(page, `${dayIndex + 1}-day streak`)).toBeVisible();
    await page.clock.setSystemTime(TEST_TIME + (dayIndex + 1) * millisecondsInDay);
    await page.reload();
    await unlockApp(page);
  }

  await openTab(page, 'Progress');
  await expect(findText(page, '7-day streak')).toBeVisible();
  await expect(page.getByRole('group', { name: 'Reviews: 19' })).toBeVisible();
  await expect(page.getByRole('img', { name: 'Today: 1 due' })).toBeVisible();
});
