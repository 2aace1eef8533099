export function getReviewLog(database, id) {
  return database.queryRow('SELECT * FROM review_logs WHERE id = ?', [id]);
}

/** Counts the ratings of new cards from `start` up to, but excluding, `end`. */
export async function countNewCardReviews(database, { start, end }) {
  const row = await database.queryRow(
    `SELECT count(*) AS reviewCount FROM review_logs INDEXED BY review_logs_of_new_cards
     WHERE deleted = 0 AND prevState = 'new' AND reviewedAt >= ? AND reviewedAt < ?`,
    [start, end],
  );
  return row.reviewCount;
}

/** Counts the distinct cards rated from `start` up to, but excluding, `end`. */
export async function countReviewedCards(database, { start, end }) {
  const row = await database.queryRow(
    `SELECT count(DISTINCT cardId) AS cardCount FROM review_logs INDEXED BY review_logs_by_time
     WHERE deleted = 0 AND reviewedAt >= ? AND reviewedAt < ?`,
    [start, end],
  );
  return row.cardCount;
}

/** Takes constant time, unlike count(*). It also counts tombstones and deleted rows. */
export async function estimateReviewLogCount(database) {
  const row = await database.queryRow(
    'SELECT coalesce(max(rowid), 0) AS logCount FROM review_logs',
  );
  return row.logCount;
}

/**
 * Returns, for each `{start, end}` of `ranges`: `reviewCount` (all ratings), `testedCount` (ratings
 * of cards in the review state) and `recalledCount` (those of them that were not Again).
 */
export function countReviewsByRange(database, ranges) {
  return database.queryRows(
    `SELECT count(reviewedAt) AS reviewCount,
       count(*) FILTER (WHERE prevState = 'review') AS testedCount,
       count(*) FILTER (WHERE prevState = 'review' AND rating > 1) AS recalledCount
     FROM json_each(?) AS ranges LEFT JOIN review_logs
       ON deleted = 0 AND reviewedAt >= value ->> 'start' AND reviewedAt < value ->> 'end'
     GROUP BY ranges.key ORDER BY ranges.key`,
    [JSON.stringify(ranges)],
  );
}

/** Returns the index of the first `{start, end}` of `ranges` that has no review, or null. */
export async function findRangeWithoutReviews(database, ranges) {
  const row = await database.queryRow(
    `SELECT min(key) AS rangeIndex FROM json_each(?) WHERE NOT EXISTS (
       SELECT 1 FROM review_logs
       WHERE deleted = 0 AND reviewedAt >= value ->> 'start' AND reviewedAt < value ->> 'end'
     )`,
    [JSON.stringify(ranges)],
  );
  return row.rangeIndex;
}

export async function hasReviewLogs(database) {
  return (await database.queryRow('SELECT 1 FROM review_logs WHERE deleted = 0 LIMIT 1')) !== null;
}
