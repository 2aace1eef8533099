import { createCard, listCards } from '../src/lib/cards/cards';
import { createDeck } from '../src/lib/cards/decks';
import { updateSettings } from '../src/lib/cards/settings';
import { rateCard } from '../src/lib/scheduling/ratings';
import { getStudyDayStart } from '../src/lib/scheduling/studyDay';
import { getStudyCard } from '../src/lib/scheduling/studyQueue';

/** Returns an image that has a JPEG's signature. It is not decodable. */
export function buildImage(byteCount) {
  const bytes = Buffer.alloc(byteCount, 'pixels');
  bytes.set([0xff, 0xd8, 0xff]);
  return { base64: bytes.toString('base64') };
}

export const TEST_IMAGE = buildImage(64);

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

/** Returns the ids of a deck's first cards, in creation order. */
export async function listCardIds(store, deckId) {
  return (await listCards(store, deckId)).map((card) => card.id);
}

/** Returns the schedule of a review card that is due at `due`, five days after its last review. */
export function buildReviewSchedule(due, fields) {
  return {
    state: 'review',
    stability: 5,
    difficulty: 5,
    due,
    lastReview: getStudyDayStart(due, -5),
    reps: 3,
    lapses: 0,
    learningStep: 0,
    ...fields,
  };
}

/** Returns the id of a deck with `cardCount` review cards, which fell due in their order. */
export function createDueDeck(store, { cardCount, ...fields }) {
  const cards = buildCards(cardCount).map((card, index) => ({
    ...card,
    schedule: buildReviewSchedule(store.clock.now() - cardCount + index),
  }));
  return createDeck(store, { name: 'Capitals', ...fields }, cards);
}

/** Returns the id of a review card, in a deck of its own, that falls due at the time `due`. */
export async function createCardDueAt(store, due) {
  const card = await createTestCard(store, { schedule: buildReviewSchedule(due) });
  return card.id;
}

export function enableReminders(store) {
  return updateSettings(store, { reminderEnabled: true });
}

/** Makes a card unreadable, by storing the ciphertext of its back as its front. */
export function corruptCard({ database }, id) {
  return database.runTransaction((transaction) =>
    transaction.runStatement('UPDATE cards SET front = back WHERE id = ?', [id]),
  );
}

/** Makes every local write fail at its queue item. Returns a function that ends the failure. */
export async function failWrites({ database }) {
  await database.runScript(`
    CREATE TRIGGER fail_writes BEFORE INSERT ON sync_queue
    BEGIN SELECT RAISE(ABORT, 'database or disk is full'); END`);
  return () => database.runScript('DROP TRIGGER fail_writes');
}
