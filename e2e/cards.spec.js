import {
  chooseImage,
  fillFields,
  findButton,
  findField,
  findText,
  openNewAccount,
  pressButton,
  rateShownCard,
  signUpAndCreateDeck,
  unlockApp,
} from './support/actions';
import { expect, test } from './support/fixtures';
import { createTestDeck } from '../test-support/builders';

async function addTwoCards(page) {
  await pressButton(page, 'Add card');
  await fillFields(page, { Front: 'Capital of Peru', Back: 'Lima' });
  await pressButton(page, 'Save and add another');
  await expect(findField(page, 'Front')).toHaveValue('');
  await fillFields(page, { Front: 'Capital of Chile', Back: 'Santiago', Notes: 'Founded in 1541' });
  await chooseImage(page);
  await pressButton(page, 'Save');
}

test("a new learner's deck, cards, image, rating and undo survive a restart", async ({ page }) => {
  await signUpAndCreateDeck(page, 'Capitals');
  await addTwoCards(page);
  await pressButton(page, 'Study');
  await rateShownCard(page, 'Easy');
  await rateShownCard(page, 'Easy');
  await pressButton(page, 'Undo last rating');
  await expect(findText(page, '1 / 2')).toBeVisible();

  await page.goto('/');
  await unlockApp(page);

  await pressButton(page, 'Capitals, 2 cards, 0 due, 1 new');
  await expect(findButton(page, /Capital of Peru/)).toContainText('Review');
  await pressButton(page, 'Study');
  await pressButton(page, 'Show answer');
  await expect(findText(page, 'Santiago')).toBeVisible();
  await expect(findText(page, 'Founded in 1541')).toBeVisible();
  await expect(findButton(page, 'Enlarge image').locator('img')).toHaveJSProperty(
    'naturalWidth',
    1024,
  );
});

test('a deck keeps its loaded pages while a card on a later page is edited', async ({ page }) => {
  await openNewAccount(page, (store) => createTestDeck(store, { cardCount: 120 }));
  await pressButton(page, /^Capitals/);
  await findText(page, 'Question 1').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 5000);
    await expect(findText(page, 'Question 120')).toBeInViewport({ timeout: 500 });
  }).toPass();

  await findText(page, 'Question 120').click();
  await fillFields(page, { Front: 'Capital of Chile' });
  await pressButton(page, 'Save');

  await expect(findButton(page, /Capital of Chile/)).toBeAttached();
});
