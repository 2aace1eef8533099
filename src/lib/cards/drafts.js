/**
 * A draft is the unsaved result of AI generation.
 *
 * @typedef {{topic: string, cards: {key: number, front: string, back: string, notes?: string, checked: boolean}[]}} Draft
 */
import { z } from 'zod';

import { countCharacters } from '../text';
import { addCards } from './cards';
import { createDeck } from './decks';
import { buildTextSchema, cardSchema } from './schemas';

const MIN_TOPIC_LENGTH = 10;
export const MAX_TOPIC_LENGTH = 500;
export const CARD_COUNT_RANGE = { min: 5, max: 50 };
export const DEFAULT_CARD_COUNT = 20;

export const generationSchema = z.object({
  topic: buildTextSchema(MAX_TOPIC_LENGTH).refine(
    (text) => countCharacters(text) >= MIN_TOPIC_LENGTH,
    `Describe the topic in at least ${MIN_TOPIC_LENGTH} characters`,
  ),
  count: z.int().min(CARD_COUNT_RANGE.min).max(CARD_COUNT_RANGE.max),
});

/**
 * Drops the cards that could not be saved, such as those with an empty front or back.
 *
 * @returns {Promise<Draft>}
 */
export async function generateDraft(api, { topic, count }) {
  const response = await api.generateCards({ topic, count });
  const cards = response.cards
    .filter((card) => cardSchema.safeParse(card).success)
    .map(({ front, back, notes }, key) => ({ key, front, back, notes, checked: true }));
  if (cards.length === 0) throw new Error('The generation response has no valid card');
  return { topic, cards };
}

export function listCheckedCards(draft) {
  return draft.cards.filter((card) => card.checked);
}

/** Adds the checked cards to `deckId`, or to a new deck called `name`. Returns the deck's id. */
export async function saveDraft(store, draft, { deckId, name }) {
  if (!deckId) return createDeck(store, { name, icon: 'zap' }, listCheckedCards(draft));
  await addCards(store, deckId, listCheckedCards(draft));
  return deckId;
}
