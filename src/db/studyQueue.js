/** Queries over the cards to study. A `deckId` of null selects all decks. */

/** A card is due at a time if it satisfies this condition and its `due` is not after that time. */
export const IS_SCHEDULED = "cards.deleted = 0 AND state != 'new'";

const IS_NEW = "deleted = 0 AND state = 'new'";
const IS_LEARNING = "deleted = 0 AND state IN ('learning', 'relearning')";

function buildDeckFilter(deckId) {
  return deckId ? { sql: 'AND deckId = ?', params: [deckId] } : { sql: '', params: [] };
}

/** Returns the scheduled card with the earliest due time, whether or not it is due yet. */
export function findEarliestCardRow(database, deckId, excludedCardId = null) {
  const filter = buildDeckFilter(deckId);
  return database.queryRow(
    `SELECT * FROM cards WHERE ${IS_SCHEDULED} ${filter.sql} AND id IS NOT ? ORDER BY due LIMIT 1`,
    [...filter.params, excludedCardId],
  );
}

export function findNewCardRow(database, deckId) {
  const filter = buildDeckFilter(deckId);
  return database.queryRow(
    `SELECT * FROM cards INDEXED BY ${deckId ? 'cards_new_by_deck' : 'cards_new'}
     WHERE ${IS_NEW} ${filter.sql} ORDER BY createdAt LIMIT 1`,
    filter.params,
  );
}

/** Returns a card in learning that is due by `dueBy`; `lastCardId` only if there is no other. */
export async function findLearningCardRow(database, deckId, { dueBy, lastCardId }) {
  const filter = buildDeckFilter(deckId);
  const rows = await database.queryRows(
    `SELECT * FROM cards INDEXED BY cards_learning
     WHERE ${IS_LEARNING} ${filter.sql} AND due <= ? ORDER BY due LIMIT 2`,
    [...filter.params, dueBy],
  );
  return rows.find((row) => row.id !== lastCardId) ?? rows[0] ?? null;
}

/** Counts the cards that are due at `dueBy` but were not yet due at `dueAfter`. */
export async function countDueCards(database, deckId, { dueAfter = -1, dueBy }) {
  const filter = buildDeckFilter(deckId);
  const row = await database.queryRow(
    `SELECT count(*) AS cardCount FROM cards
     WHERE ${IS_SCHEDULED} ${filter.sql} AND due > ? AND due <= ?`,
    [...filter.params, dueAfter, dueBy],
  );
  return row.cardCount;
}

export async function countLearningCards(database, deckId, { dueAfter, dueBy }) {
  const filter = buildDeckFilter(deckId);
  const row = await database.queryRow(
    `SELECT count(*) AS cardCount FROM cards INDEXED BY cards_learning
     WHERE ${IS_LEARNING} ${filter.sql} AND due > ? AND due <= ?`,
    [...filter.params, dueAfter, dueBy],
  );
  return row.cardCount;
}

export async function countNewCards(database, deckId) {
  const filter = buildDeckFilter(deckId);
  const row = await database.queryRow(
    `SELECT coalesce(sum(newCount), 0) AS cardCount FROM deck_counts WHERE true ${filter.sql}`,
    filter.params,
  );
  return row.cardCount;
}
