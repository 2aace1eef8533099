import {
  fillFields,
  findButton,
  findText,
  openNewAccount,
  pressButton,
  rateShownCard,
} from './support/actions';
import { expect, test } from './support/fixtures';
import { DEFAULT_CARD_COUNT } from '../src/lib/cards/drafts';

async function generateTenCards(page) {
  await pressButton(page, 'Generate with AI');
  await fillFields(page, { Topic: 'Baroque painters' });
  for (let count = DEFAULT_CARD_COUNT - 1; count >= 10; count -= 1) {
    await pressButton(page, 'Decrease number of cards');
    await expect(findButton(page, `Generate ${count} cards`)).toBeVisible();
  }
  await pressButton(page, 'Generate 10 cards');
}

test('a draft of 10 cards with 2 unchecked becomes a deck of 8 to study', async ({ page }) => {
  await openNewAccount(page);
  await generateTenCards(page);

  await page.getByRole('checkbox').first().uncheck();
  await page.getByRole('checkbox').last().uncheck();
  await pressButton(page, 'Add to deck (8)');
  await pressButton(page, 'Create deck');

  await expect(page.getByRole('group', { name: 'Cards: 8' })).toBeVisible();

  await pressButton(page, 'Study');
  await rateShownCard(page, 'Easy');

  await expect(findText(page, '1 / 8')).toBeVisible();
});
