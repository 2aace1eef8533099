import { IS_SCHEDULED } from './studyQueue';

const SELECT_LIVE_DECKS = `
  SELECT decks.*, coalesce(totalCount, 0) AS totalCount, coalesce(newCount, 0) AS newCount,
    (SELECT count(*) FROM cards WHERE ${IS_SCHEDULED} AND deckId = decks.id AND due <= ?) AS dueCount
  FROM decks LEFT JOIN deck_counts ON deck_counts.deckId = decks.id
  WHERE decks.deleted = 0`;

export function listDeckRowsWithCounts(database, now) {
  return database.queryRows(SELECT_LIVE_DECKS, [now]);
}

export function getDeckRowWithCounts(database, id, now) {
  return database.queryRow(`${SELECT_LIVE_DECKS} AND decks.id = ?`, [now, id]);
}

/** Returns the row even if it is a tombstone. */
export function getDeckRow(database, id) {
  return database.queryRow('SELECT * FROM decks WHERE id = ?', [id]);
}

/** Returns `{id, updatedAt}` for each deck that has live cards but is deleted or absent. */
export function listMissingDecks(database) {
  return database.queryRows(
    `SELECT deckId AS id, coalesce(decks.updatedAt, 0) AS updatedAt
     FROM deck_counts LEFT JOIN decks ON decks.id = deckId
     WHERE totalCount > 0 AND decks.deleted IS NOT 0`,
  );
}
