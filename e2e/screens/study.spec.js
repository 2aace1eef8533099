import { failDatabaseWrites, suspendDatabase, suspendRequests } from './support/faults';
import { test } from './support/fixtures';
import { findHeading, findRatingButton, findSkeleton } from './support/locators';
import {
  createMountainDeck,
  createUnusualDeck,
  drawMountain,
  UNUSUAL_CARDS,
} from './support/sampleCards';
import { updateSettings } from '../../src/lib/cards/settings';
import { createTestCard, createTestDeck, rateCardById } from '../../test-support/builders';
import {
  findButton,
  findText,
  openNewAccount,
  pressButton,
  rateShownCard,
} from '../support/actions';

test('long, CJK, right-to-left and emoji cards', async ({ page, captureState }) => {
  await openNewAccount(page, createUnusualDeck);
  await pressButton(page, 'Study all');
  for (const name of Object.keys(UNUSUAL_CARDS)) {
    await captureState(`study-${name}-front`, findButton(page, 'Show answer'));
    await pressButton(page, 'Show answer');
    await captureState(`study-${name}-back`, findRatingButton(page));
    await pressButton(page, /^Easy,/);
  }
  await captureState('summary', findText(page, /^Next review/));

  await pressButton(page, 'Done');
  await captureState('home-all-done', findHeading(page, 'All done for now'));

  await pressButton(page, /^Languages/);
  await captureState('deck-nothing-due', findText(page, /^Next review/));

  await pressButton(page, 'Study');
  await captureState('study-nothing-due', findHeading(page, 'Nothing due'));
});

test('a card with an image', async ({ page, captureState }) => {
  const base64 = await drawMountain(page);
  const resumeRequests = await suspendRequests(page, '/images');
  await openNewAccount(page, (store) => createMountainDeck(store, base64));
  await pressButton(page, 'Study all');
  await pressButton(page, 'Show answer');
  await captureState('study-image-downloading', findText(page, 'Image is downloading'));

  resumeRequests();
  await captureState('study-image', findButton(page, 'Enlarge image'));

  await pressButton(page, 'Enlarge image');
  await captureState('study-image-enlarged', page.getByRole('dialog'));
});

test('swipes and a failed rating', async ({ page, captureState }) => {
  await openNewAccount(page, (store) => createTestCard(store));
  await pressButton(page, 'Study all');
  await pressButton(page, 'Show answer');
  await findRatingButton(page).waitFor();

  await page.mouse.move(160, 200);
  await page.mouse.down();
  await page.mouse.move(300, 200, { steps: 10 });
  await captureState('study-swipe-good', findText(page, 'Lima'));

  await page.mouse.move(60, 200, { steps: 10 });
  await captureState('study-swipe-again', findText(page, 'Lima'));

  await failDatabaseWrites(page);
  await page.mouse.up();
  await captureState('study-save-failed', findText(page, 'Your phone is out of storage'));
});

test('the daily limit and a slow start', async ({ page, captureState }) => {
  await openNewAccount(page, async (store) => {
    const deckId = await createTestDeck(store, { cardCount: 3 });
    await updateSettings(store, { newPerDay: 1 });
    await rateCardById(store, (await createTestCard(store, { deckId })).id, 'easy');
  });
  await pressButton(page, /^Capitals/);
  await pressButton(page, 'Study');
  await captureState('study-daily-limit', findButton(page, 'Change the daily limit'));

  await pressButton(page, 'Done');
  await suspendDatabase(page);
  await pressButton(page, 'Study');
  await captureState('study-loading', findSkeleton(page));
});

test.describe('with animations', () => {
  test.use({ contextOptions: { reducedMotion: 'no-preference' } });

  test('Summary', async ({ page, captureState }) => {
    await openNewAccount(page, (store) => createTestCard(store));
    await pressButton(page, 'Study all');
    for (const rating of ['Again', 'Hard', 'Good', 'Good']) await rateShownCard(page, rating);
    await captureState(
      'summary-confetti',
      page.getByRole('button', { name: 'Done', disabled: false }),
    );
  });
});
