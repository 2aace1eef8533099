/**
 * The study queue is not held in memory. Each card is one index lookup, so the cost is independent
 * of the collection's size, and syncs, edits and the day rollover take effect at the next card.
 */
import { previewRatings } from './scheduler';
import { getStudyDayRange } from './studyDay';
import { getCardRow } from '../../db/cards';
import { countNewCardReviews } from '../../db/reviewLogs';
import { getSettings } from '../../db/settings';
import {
  countDueCards,
  countLearningCards,
  countNewCards,
  findEarliestCardRow,
  findLearningCardRow,
  findNewCardRow,
} from '../../db/studyQueue';
import { getDeckName } from '../cards/decks';
import { decryptRow } from '../cards/rowEncryption';

const LEARN_AHEAD_MS = 20 * 60_000;

/** Returns how many more new cards can be studied today, across all decks. */
export async function getNewCardAllowance(database, now) {
  const { newPerDay } = await getSettings(database);
  return Math.max(0, newPerDay - (await countNewCardReviews(database, getStudyDayRange(now))));
}

async function findNextRow(database, { deckId, lastCardId, now }) {
  // A learning step counts from when the card appeared, so the last card can be due again already.
  const earliestRow = await findEarliestCardRow(database, deckId, lastCardId);
  if (earliestRow && earliestRow.due <= now) return earliestRow;

  const newRow = await findNewCardRow(database, deckId);
  if (newRow && (await getNewCardAllowance(database, now)) > 0) return newRow;

  return findLearningCardRow(database, deckId, { dueBy: now + LEARN_AHEAD_MS, lastCardId });
}

async function buildStudyCard(store, row) {
  const { targetRetention } = await getSettings(store.database);
  const outcomes = previewRatings(row, { now: store.clock.now(), targetRetention });
  const deckName = await getDeckName(store, row.deckId);
  return { ...decryptRow(store, 'card', row), deckName, outcomes };
}

/** Returns the next card with its rating `outcomes`, or null. A null `deckId` means all decks. */
export async function getNextStudyCard(store, deckId, lastCardId = null) {
  const row = await findNextRow(store.database, { deckId, lastCardId, now: store.clock.now() });
  return row && buildStudyCard(store, row);
}

/** Returns one card with its rating `outcomes`, or null if it is deleted. */
export async function getStudyCard(store, id) {
  const row = await getCardRow(store.database, id);
  return row && !row.deleted ? buildStudyCard(store, row) : null;
}

export async function countQueuedCards({ database, clock }, deckId) {
  const now = clock.now();
  const dueCount = await countDueCards(database, deckId, { dueBy: now });
  const newCount = await countNewCards(database, deckId);
  const allowance = await getNewCardAllowance(database, now);
  const learningCount = await countLearningCards(database, deckId, {
    dueAfter: now,
    dueBy: now + LEARN_AHEAD_MS,
  });
  return dueCount + Math.min(newCount, allowance) + learningCount;
}
