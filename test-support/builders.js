import { createCard } from '../src/lib/cards/cards';
import { createDeck } from '../src/lib/cards/decks';
import { rateCard } from '../src/lib/scheduling/ratings';
import { getStudyCard } from '../src/lib/scheduling/studyQueue';

export function buildCards(count) {
  return Array.from({ length: count }, (_, index) => ({
    front: `Question ${index + 1}`,
    back: `Answer ${index + 1}`,
  }));
}

/** Returns the id of a deck with `cardCount` new cards. */
export function createTestDeck(store, { cardCount = 0, ...fields } = {}) {
  return createDeck(store, { name: 'Capitals', ...fields }, buildCards(cardCount));
}

/** Returns a new card, with its rating outcomes. It gets a deck of its own unless `deckId` is given. */
export async function createTestCard(store, { deckId, ...fields } = {}) {
  const cardFields = { front: 'Capital of Peru', back: 'Lima', ...fields };
  const id = await createCard(store, deckId ?? (await createTestDeck(store)), cardFields);
  return getStudyCard(store, id);
}

/** Rates the card's current schedule at the store's current time, and returns the undo entry. */
export async function rateCardById(store, id, rating) {
  return rateCard(store, await getStudyCard(store, id), rating);
}
