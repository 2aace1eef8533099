import { test } from './support/fixtures';
import { findHeading, scrollTo } from './support/locators';
import { createUnusualDeck, LONG_DECK_NAME, UNUSUAL_CARDS } from './support/sampleCards';
import { deleteDeck, listDecks } from '../../src/lib/cards/decks';
import { syncRows } from '../../src/lib/sync/syncRows';
import { corruptCard, createTestCard } from '../../test-support/builders';
import { getStore } from '../../test-support/devices';
import { findButton, findField, findText, openNewAccount, pressButton } from '../support/actions';

test('Deck Detail', async ({ page, captureState }) => {
  const device = await openNewAccount(page, createUnusualDeck);
  await captureState('home-long-name', findText(page, LONG_DECK_NAME));

  await pressButton(page, /^Languages/);
  await findText(page, UNUSUAL_CARDS.cjk.front).waitFor();
  await captureState('deck-long-name', findHeading(page, LONG_DECK_NAME));
  await captureState('deck-unusual-cards', await scrollTo(page.getByRole('searchbox')));

  await page.getByRole('searchbox').fill('cats');
  await captureState('deck-search', findText(page, '1 card found'));

  await page.getByRole('searchbox').fill('zebra');
  await captureState('deck-no-match', findHeading(page, 'No matching cards'));

  await pressButton(page, 'Show all cards');
  await pressButton(page, 'Deck options');
  await captureState('deck-menu', findButton(page, 'Rename'));

  await pressButton(page, 'Delete');
  await captureState('deck-delete', findButton(page, 'Delete deck'));

  await pressButton(page, 'Cancel');
  const [deck] = await listDecks(getStore(device));
  await deleteDeck(getStore(device), deck.id);
  await syncRows(device);
  await captureState('deck-deleted-elsewhere', findHeading(page, 'This deck is gone'));
});

test('an unreadable card', async ({ page, captureState }) => {
  await openNewAccount(page, async (store) => corruptCard(store, (await createTestCard(store)).id));
  await pressButton(page, /^Capitals/);
  await captureState('deck-unreadable-card', findText(page, 'Unreadable card'));

  await pressButton(page, 'Study');
  await captureState('study-unreadable-card', findButton(page, 'Show answer'));

  await pressButton(page, 'Edit card');
  await captureState('editor-unreadable-card', findField(page, 'Front'));
});
