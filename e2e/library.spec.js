import {
  findButton,
  findText,
  openNewAccount,
  pressButton,
  rateShownCard,
} from './support/actions';
import { expect, test } from './support/fixtures';

test('a library deck is imported with all its cards new, and can be studied', async ({ page }) => {
  const device = await openNewAccount(page);
  const { cardCount, cards } = await device.api.getLibraryDeck('world-capitals');
  await pressButton(page, 'Browse the library');
  await pressButton(page, /World capitals/);

  await pressButton(page, 'Import');

  await expect(page.getByRole('group', { name: `Cards: ${cardCount}` })).toBeVisible();
  await expect(page.getByRole('group', { name: `New: ${cardCount}` })).toBeVisible();

  await pressButton(page, 'Study');
  await rateShownCard(page, 'Easy');

  await expect(findButton(page, 'Undo')).toBeEnabled();
  await expect(findText(page, cards[1].front)).toBeVisible();
});
