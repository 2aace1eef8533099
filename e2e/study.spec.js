import { millisecondsInDay } from 'date-fns/constants';

import {
  findButton,
  findText,
  openNewAccount,
  pressButton,
  rateShownCard,
} from './support/actions';
import { expect, test } from './support/fixtures';
import { createDueDeck, createTestCard } from '../test-support/builders';
import { getAccount, TEST_TIME } from '../test-support/devices';
import { listServerRows } from '../test-support/testServer';

function pollServerRows(device) {
  return expect.poll(() => listServerRows(getAccount(device).id));
}

async function swipeCard(page, distance) {
  await pressButton(page, 'Show answer');
  await expect(findButton(page, /^Good,/)).toBeEnabled();
  const { width, height } = page.viewportSize();
  await page.mouse.move(width / 2, height / 2);
  await page.mouse.down();
  await page.mouse.move(width / 2 + distance, height / 2, { steps: 10 });
  await page.mouse.up();
}

test('a new card rated Good twice becomes a review card with two review logs', async ({ page }) => {
  await page.clock.setSystemTime(TEST_TIME);
  const device = await openNewAccount(page, (store) => createTestCard(store));
  await pressButton(page, 'Study all');

  await rateShownCard(page, 'Good');
  await rateShownCard(page, 'Good');

  await pollServerRows(device).toMatchObject({
    cards: [{ state: 'review' }],
    review_logs: [
      { rating: 3, deleted: false },
      { rating: 3, deleted: false },
    ],
  });
  const [card] = (await listServerRows(getAccount(device).id)).cards;
  expect(card.due - card.last_review).toBeGreaterThanOrEqual(millisecondsInDay);
});

test('Undo after Easy restores the state and due date and removes the log', async ({ page }) => {
  const device = await openNewAccount(page, (store) => createTestCard(store));
  const [{ due }] = (await listServerRows(getAccount(device).id)).cards;
  await pressButton(page, 'Study all');
  await rateShownCard(page, 'Easy');
  await pollServerRows(device).toMatchObject({ cards: [{ state: 'review' }] });

  await pressButton(page, 'Undo last rating');
  await pressButton(page, 'Close');

  await expect(findButton(page, 'Capitals, 1 card, 0 due, 1 new')).toBeVisible();
  await pollServerRows(device).toMatchObject({
    cards: [{ state: 'new', due }],
    review_logs: [{ deleted: true }],
  });
});

test('a swipe to the left rates Again and one to the right rates Good', async ({ page }) => {
  await openNewAccount(page, (store) => createDueDeck(store, { cardCount: 1 }));
  await pressButton(page, 'Study all');

  await swipeCard(page, -150);
  await expect(findText(page, 'Relearning')).toBeVisible();
  await swipeCard(page, 150);

  await expect(page.getByRole('group', { name: 'Again: 1' })).toBeVisible();
  await expect(page.getByRole('group', { name: 'Good: 1' })).toBeVisible();
});
