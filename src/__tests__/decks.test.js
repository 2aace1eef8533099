import { screen } from '@testing-library/react-native';
import { once } from 'es-toolkit';

import {
  buildCards,
  createDueDeck,
  createTestCard,
  createTestDeck,
  failWrites,
  rateCardById,
} from '../../test-support/builders';
import { createUnlockedDevice, getStore } from '../../test-support/devices';
import {
  fillFields,
  findHeading,
  pressButton,
  renderApp,
  renderUnlockedApp,
  unlockApp,
} from '../../test-support/screens';
import { addCards } from '../lib/cards/cards';
import { deleteDeck, listDecks } from '../lib/cards/decks';

async function openDeck(addData = (store) => createTestDeck(store, { cardCount: 2 })) {
  const device = await renderUnlockedApp(addData);
  await pressButton(/^Capitals/);
  await findHeading('Capitals');
  return device;
}

async function openNewDeckSheet() {
  const device = await renderUnlockedApp();
  await pressButton('Create a deck');
  return device;
}

/** Runs `callback` once, between the app's first read of the decks and its result. */
async function interceptFirstDeckRead({ services }, callback) {
  const connection = await services.openConnection();
  const runCallbackOnce = once(callback);
  services.openConnection = async () => ({
    ...connection,
    async getAllAsync(sql, params) {
      const rows = await connection.getAllAsync(sql, params);
      if (sql.includes('FROM decks LEFT JOIN deck_counts')) await runCallbackOnce();
      return rows;
    },
  });
}

test('Home shows a deck that is added during its first read', async () => {
  const device = await createUnlockedDevice();
  device.connectivity.setOnline(false);
  await interceptFirstDeckRead(device, async () => {
    await createTestDeck(getStore(device));
    device.appState.setForeground(true);
  });
  renderApp(device);

  await unlockApp();

  expect(await screen.findByRole('button', { name: /^Capitals/ })).toBeOnTheScreen();
});

test('Home shows the total, due and new counts', async () => {
  await renderUnlockedApp(async (store) =>
    addCards(store, await createDueDeck(store, { cardCount: 2 }), buildCards(3)),
  );

  expect(await screen.findByLabelText('Capitals, 5 cards, 2 due, 3 new')).toBeOnTheScreen();
  expect(screen.getByLabelText('Due today: 2')).toBeOnTheScreen();
});

test('a new deck opens empty', async () => {
  await openNewDeckSheet();

  await fillFields({ Name: 'Capitals', Description: 'Of South America' });
  await pressButton('Create deck');

  expect(await findHeading('Add your first card')).toBeOnTheScreen();
  expect(screen.getByText('Of South America')).toBeOnTheScreen();
});

test('a deck needs a name', async () => {
  await openNewDeckSheet();

  await pressButton('Create deck');

  expect(await screen.findByText('Give the deck a name')).toBeOnTheScreen();
});

test('a deck that cannot be saved keeps its input', async () => {
  await failWrites(await openNewDeckSheet());

  await fillFields({ Name: 'Capitals' });
  await pressButton('Create deck');

  expect(await screen.findByText('Your phone is out of storage')).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Capitals');
});

test('Rename changes the name', async () => {
  await openDeck();
  await pressButton('Deck options');
  await pressButton(/Rename/);

  await fillFields({ Name: 'Cities' });
  await pressButton('Save');

  expect(await findHeading('Cities')).toBeOnTheScreen();
});

test('Delete removes the deck after a confirmation that counts its cards', async () => {
  await openDeck();
  await pressButton('Deck options');
  await pressButton(/Delete/);
  await screen.findByText(/the deck and its 2 cards/);

  await pressButton('Delete deck');

  expect(await findHeading('No decks yet')).toBeOnTheScreen();
});

test('a deck that is deleted while open shows an empty state', async () => {
  const device = await openDeck();
  const [deck] = await listDecks(getStore(device));

  await deleteDeck(getStore(device), deck.id);
  device.appState.setForeground(true);

  expect(await findHeading('This deck is gone')).toBeOnTheScreen();
});

test('a row shows the front, the state and the due date', async () => {
  await openDeck(async (store) => rateCardById(store, (await createTestCard(store)).id, 'easy'));

  const row = await screen.findByRole('button', { name: /Capital of Peru/ });

  expect(row).toHaveTextContent(/Review.*Due in 6 days/);
});

test('search finds a card beyond the first page', async () => {
  await openDeck(async (store) =>
    createTestCard(store, {
      deckId: await createTestDeck(store, { cardCount: 60 }),
      front: 'Résumé',
    }),
  );

  await fillFields({ 'Search cards': 'resume' });

  expect(await screen.findByText('1 card found')).toBeOnTheScreen();
  expect(await screen.findByText('Résumé')).toBeOnTheScreen();
});

test('a search without a match leads back to all cards', async () => {
  await openDeck();
  await fillFields({ 'Search cards': 'zebra' });
  await findHeading('No matching cards');

  await pressButton('Show all cards');

  expect(await screen.findByText('Question 1')).toBeOnTheScreen();
});
