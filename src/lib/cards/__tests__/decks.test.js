import { buildCards, createDueDeck, createTestDeck } from '../../../../test-support/builders';
import { createTestStore } from '../../../../test-support/devices';
import { getDeckRow } from '../../../db/decks';
import { CARD_BATCH_SIZE } from '../cardBatches';
import { addCards, listCards } from '../cards';
import { createDeck, deleteDeck, getDeck, listDecks, updateDeck } from '../decks';

let store;

beforeEach(async () => {
  store = await createTestStore();
});

test('listDecks sorts by name, with numbers by value', async () => {
  for (const name of ['Unit 10', 'biology', 'Unit 2', 'Économie']) {
    await createTestDeck(store, { name });
  }

  const decks = await listDecks(store);

  expect(decks.map((deck) => deck.name)).toEqual(['biology', 'Économie', 'Unit 2', 'Unit 10']);
});

test('a deck counts its due and new cards separately', async () => {
  const deckId = await createDueDeck(store, { cardCount: 2 });

  await addCards(store, deckId, buildCards(3));

  expect(await getDeck(store, deckId)).toMatchObject({ totalCount: 5, dueCount: 2, newCount: 3 });
});

test('createDeck stores nothing if a card in a later batch is invalid', async () => {
  const cards = [...buildCards(CARD_BATCH_SIZE), { front: 'Question', back: '' }];

  await expect(createDeck(store, { name: 'Capitals' }, cards)).rejects.toThrow('on the back');

  expect(await listDecks(store)).toEqual([]);
  expect(await store.database.queryRows('SELECT id FROM cards')).toEqual([]);
});

test('updateDeck keeps the fields that it is not given', async () => {
  const deckId = await createTestDeck(store, { icon: 'globe', sourceLibraryId: 'world-capitals' });

  await updateDeck(store, await getDeck(store, deckId), { name: 'Cities' });

  expect(await getDeck(store, deckId)).toMatchObject({
    name: 'Cities',
    icon: 'globe',
    sourceLibraryId: 'world-capitals',
  });
});

test('deleteDeck leaves a tombstone without content', async () => {
  const deckId = await createTestDeck(store, { description: 'Of the world' });

  await deleteDeck(store, deckId);

  expect(await getDeckRow(store.database, deckId)).toMatchObject({
    deleted: 1,
    name: null,
    description: null,
    icon: null,
  });
});

test('deleteDeck deletes all of its cards and no others', async () => {
  const deckId = await createTestDeck(store, { cardCount: CARD_BATCH_SIZE + 1 });
  const otherDeckId = await createTestDeck(store, { cardCount: 2 });

  await deleteDeck(store, deckId);

  expect(await listCards(store, deckId)).toEqual([]);
  expect(await listCards(store, otherDeckId)).toHaveLength(2);
});

test('an unreadable deck is listed with its cards', async () => {
  await createTestDeck(store, { cardCount: 2 });

  await store.database.runScript('UPDATE decks SET name = icon');

  expect(await listDecks(store)).toMatchObject([{ name: 'Unreadable deck', totalCount: 2 }]);
});
