import { createDueDeck, createTestDeck } from '../../../../test-support/builders';
import { createTestStore } from '../../../../test-support/devices';
import { openNodeConnection } from '../../../../test-support/node/connection';
import { addCards, listCards } from '../../cards/cards';
import { listDecks } from '../../cards/decks';
import { getProgress } from '../../progress/progress';
import { getStudyPlan } from '../studyPlan';
import { rateCurrentCard, startStudySession, undoLastRating } from '../studySession';

let connection;
let store;
let deckId;

beforeEach(async () => {
  connection = openNodeConnection(':memory:');
  store = await createTestStore({ openConnection: async () => connection });
  deckId = await createDueDeck(store, { cardCount: 1 });
  await addCards(store, deckId, [{ front: 'Capital of Peru', back: 'Lima' }]);
});

/** Returns `{sql, detail}` for each step in the plans of the queries that `operation` runs. */
async function explainQueries(operation) {
  const spies = ['getAllAsync', 'getFirstAsync'].map((method) => jest.spyOn(connection, method));
  await operation();
  const steps = [];
  for (const [sql, params] of spies.flatMap((spy) => spy.mock.calls)) {
    const rows = await connection.getAllAsync(`EXPLAIN QUERY PLAN ${sql}`, params);
    steps.push(...rows.map(({ detail }) => ({ sql, detail })));
  }
  return steps;
}

function isLargeTableScan({ sql, detail }) {
  // SQLite also reports a read of an index's first entry as a scan.
  const readsFirstEntry = detail.includes('INDEX') && sql.endsWith('LIMIT 1');
  return /^SCAN (cards|review_logs|sync_queue)\b/.test(detail) && !readsFirstEntry;
}

function isSort({ detail }) {
  return detail.includes('TEMP B-TREE');
}

function listIndexNames(steps) {
  return steps.map(({ detail }) => detail.match(/INDEX (\w+)/)?.[1]);
}

/** Passes through due, new and learning cards. */
async function completeSession(sessionDeckId) {
  let session = await startStudySession(store, sessionDeckId);
  while (session.card) session = await rateCurrentCard(store, session, 'good');
  return session;
}

test.each([
  { scope: 'all decks', indexes: ['cards_due', 'cards_new', 'cards_learning'] },
  { scope: 'one deck', indexes: ['cards_due_by_deck', 'cards_new_by_deck', 'cards_learning'] },
])(
  'a study session of $scope uses indexes without a scan or a sort',
  async ({ scope, indexes }) => {
    const sessionDeckId = scope === 'one deck' ? deckId : null;

    const steps = await explainQueries(async () =>
      undoLastRating(store, await completeSession(sessionDeckId)),
    );

    expect(steps.filter(isLargeTableScan)).toEqual([]);
    expect(steps.filter(isSort)).toEqual([]);
    expect(listIndexNames(steps)).toEqual(expect.arrayContaining(indexes));
  },
);

test.each([
  ['listDecks', listDecks],
  ['getStudyPlan', getStudyPlan],
  ['getProgress', getProgress],
])('%s scans no large table', async (_name, readData) => {
  await completeSession(null);

  const steps = await explainQueries(() => readData(store));

  expect(steps.filter(isLargeTableScan)).toEqual([]);
  expect(listIndexNames(steps)).toContainEqual(expect.stringMatching(/^cards_due/));
});

test('a later page of a deck starts with an index seek', async () => {
  const [firstCard] = await listCards(store, deckId);

  const steps = await explainQueries(() => listCards(store, deckId, { after: firstCard }));

  expect(steps[0].detail).toBe('SEARCH cards USING INDEX cards_by_deck (deckId=? AND createdAt>?)');
});

test('starting a study session decrypts only the first card', async () => {
  await createTestDeck(store, { cardCount: 100 });
  const decryptText = jest.spyOn(store.cipher, 'decryptText');

  const { card } = await startStudySession(store);

  const decryptedFields = decryptText.mock.calls.map(([, associatedData]) => associatedData);
  expect(decryptedFields.filter((field) => field.startsWith('card:'))).toEqual([
    `card:${card.id}:front`,
    `card:${card.id}:back`,
  ]);
});
