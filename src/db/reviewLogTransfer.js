/** The queries of review logs that export and import need. */

const HAS_LIVE_CARD = 'EXISTS (SELECT 1 FROM cards WHERE cards.id = cardId AND cards.deleted = 0)';

/**
 * Runs `callback` with the index that listReviewLogsOfCards needs. Only export reads logs by card,
 * and a permanent index would double the writes of a first download.
 */
export async function withCardIdIndex(database, callback) {
  await database.runScript(
    'CREATE INDEX IF NOT EXISTS review_logs_by_card ON review_logs (cardId) WHERE deleted = 0',
  );
  try {
    return await callback();
  } finally {
    await database.runScript('DROP INDEX IF EXISTS review_logs_by_card');
  }
}

export function listReviewLogsOfCards(database, cardIds) {
  return database.queryRows(
    `SELECT cardId, rating, reviewedAt, elapsedDays, scheduledDays, prevState
     FROM json_each(?) AS ids CROSS JOIN review_logs ON deleted = 0 AND cardId = ids.value
     ORDER BY reviewedAt`,
    [JSON.stringify(cardIds)],
  );
}

/** Returns the logs whose `reviewedAt` is one of `times`, those of deleted cards first. */
export function listReviewLogsAtTimes(database, times) {
  return database.queryRows(
    `SELECT logs.id, logs.updatedAt, reviewedAt,
       ${HAS_LIVE_CARD} AS hasLiveCard
     FROM json_each(?) AS times CROSS JOIN review_logs AS logs
       ON logs.deleted = 0 AND reviewedAt = times.value
     ORDER BY hasLiveCard`,
    [JSON.stringify(times)],
  );
}

export function listReviewLogsOfDeletedCards(database) {
  return database.queryRows(
    `SELECT rating, reviewedAt, elapsedDays, scheduledDays, prevState FROM review_logs
     WHERE review_logs.deleted = 0 AND NOT ${HAS_LIVE_CARD}`,
  );
}
