import * as fc from 'fast-check';

import { createTestStore } from '../../../test-support/devices';
import { CARD_STATES, createNewSchedule } from '../../lib/scheduling/scheduler';
import { saveSchedule } from '../cards';
import { saveLocalRows } from '../syncedRows';
import { CARDS } from '../tables';

const SELECT_STORED_COUNTS = `
  SELECT * FROM deck_counts WHERE totalCount != 0 OR newCount != 0 ORDER BY deckId`;
const SELECT_ACTUAL_COUNTS = `
  SELECT deckId, count(*) AS totalCount, sum(state = 'new') AS newCount
  FROM cards WHERE deleted = 0 GROUP BY deckId ORDER BY deckId`;

const WRITES = {
  upsertRow: (transaction, row) => saveLocalRows(transaction, CARDS, [row]),
  updateSchedule: (transaction, row) => saveSchedule(transaction, row.id, row, 0),
  purgeRow: (transaction, row) =>
    transaction.runStatement('DELETE FROM cards WHERE id = ?', [row.id]),
};

const rowArbitrary = fc
  .record({
    id: fc.constantFrom('card-1', 'card-2', 'card-3', 'card-4'),
    deckId: fc.constantFrom('deck-1', 'deck-2'),
    state: fc.constantFrom(...CARD_STATES),
    deleted: fc.boolean(),
  })
  .map((fields) => ({
    ...createNewSchedule(0),
    createdAt: 0,
    updatedAt: 0,
    scheduleUpdatedAt: 0,
    ...fields,
  }));

test('deck_counts equals a count of the cards after any sequence of writes', async () => {
  const { database } = await createTestStore();
  const stepArbitrary = fc.tuple(fc.constantFrom(...Object.keys(WRITES)), rowArbitrary);
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { maxLength: 30, size: 'max' }),
    (steps) =>
      database.runTransaction(async (transaction) => {
        await transaction.runScript('DELETE FROM cards; DELETE FROM deck_counts');
        for (const [writeName, row] of steps) {
          await WRITES[writeName](transaction, row);

          const expectedCounts = await transaction.queryRows(SELECT_ACTUAL_COUNTS);
          expect(await transaction.queryRows(SELECT_STORED_COUNTS)).toEqual(expectedCounts);
        }
      }),
  );

  await fc.assert(property, { seed: 20270108, numRuns: 100 });
});
