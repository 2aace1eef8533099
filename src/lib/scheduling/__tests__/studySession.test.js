import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

import {
  corruptCard,
  createDueDeck,
  createTestDeck,
  listCardIds,
  rateCardById,
} from '../../../../test-support/builders';
import { createTestStore, TEST_TIME } from '../../../../test-support/devices';
import { deleteCard, getCard } from '../../cards/cards';
import { getStudyDayStart } from '../studyDay';
import { getNewCardAllowance } from '../studyQueue';
import {
  rateCurrentCard,
  refreshStudySession,
  startStudySession,
  summarizeStudySession,
  undoLastRating,
} from '../studySession';

const ROLLOVER_TIME = getStudyDayStart(TEST_TIME, 1);

let store;

beforeEach(async () => {
  store = await createTestStore();
});

async function rateCards(session, ratings) {
  let currentSession = session;
  for (const rating of ratings) {
    currentSession = await rateCurrentCard(store, currentSession, rating);
  }
  return currentSession;
}

async function studyNewCards(cardCount, ratings = []) {
  await createTestDeck(store, { cardCount });
  return rateCards(await startStudySession(store), ratings);
}

test('a new card rated Good returns in the same session', async () => {
  const session = await studyNewCards(1, ['good']);

  expect(session.card).toMatchObject({ front: 'Question 1', state: 'learning' });
});

test('a second Good graduates a new card and ends the session', async () => {
  const session = await studyNewCards(1, ['good', 'good']);

  expect(session.card).toBeNull();
  expect((await getCard(store, session.history[0].cardId)).state).toBe('review');
});

test('a forgotten card returns after the other due cards', async () => {
  await createDueDeck(store, { cardCount: 19 });

  const sessionAfterAgain = await rateCards(await startStudySession(store), ['again']);
  const sessionAfterOthers = await rateCards(sessionAfterAgain, Array(18).fill('good'));

  expect(sessionAfterAgain.card.front).toBe('Question 2');
  expect(sessionAfterOthers.card.front).toBe('Question 1');
});

test('the summary counts distinct cards and every rating', async () => {
  const session = await studyNewCards(3, ['again', 'easy', 'easy', 'good']);

  expect(summarizeStudySession(session)).toMatchObject({
    reviewedCount: 3,
    repeatCount: 1,
    totalCount: 3,
    ratingCounts: { again: 1, hard: 0, good: 1, easy: 2 },
  });
});

test('a pause counts as two minutes of study time', async () => {
  const session = await studyNewCards(1);
  store.clock.advanceTime(millisecondsInHour);

  const finishedSession = await rateCurrentCard(store, session, 'easy');

  expect(summarizeStudySession(finishedSession).durationMs).toBe(2 * millisecondsInMinute);
});

test('undo after the last card reopens it and corrects the counts', async () => {
  const finishedSession = await studyNewCards(2, ['easy', 'easy']);

  const session = await undoLastRating(store, finishedSession);

  expect(session.card).toMatchObject({ front: 'Question 2', state: 'new' });
  expect(summarizeStudySession(session)).toMatchObject({
    reviewedCount: 1,
    ratingCounts: { easy: 1 },
  });
});

test('undo skips a card that has been deleted since its rating', async () => {
  const session = await studyNewCards(2, ['easy']);
  await deleteCard(store, session.history[0].cardId);

  const previousSession = await undoLastRating(store, session);

  expect(previousSession.card.front).toBe('Question 2');
  expect(summarizeStudySession(previousSession)).toMatchObject({ reviewedCount: 0, totalCount: 1 });
});

test('a card shown at 03:59 and rated at 04:01 gets the interval of its label', async () => {
  await createDueDeck(store, { cardCount: 1 });
  store.clock.setTime(ROLLOVER_TIME - millisecondsInMinute);
  const session = await startStudySession(store);
  const { scheduledDays, schedule } = session.card.outcomes.good;
  store.clock.setTime(ROLLOVER_TIME + millisecondsInMinute);

  await rateCurrentCard(store, session, 'good');

  expect(await getCard(store, session.card.id)).toMatchObject(schedule);
  expect(await store.database.queryRows('SELECT scheduledDays FROM review_logs')).toEqual([
    { scheduledDays },
  ]);
});

test('the unused allowance does not carry over the rollover', async () => {
  await studyNewCards(40, Array(5).fill('easy'));

  expect(await getNewCardAllowance(store.database, ROLLOVER_TIME - 1)).toBe(15);
  expect(await getNewCardAllowance(store.database, ROLLOVER_TIME)).toBe(20);
});

test('the total of a session open across the rollover grows to the new allowance', async () => {
  // The fifth card appears before the rollover, so it counts towards the earlier day.
  const session = await studyNewCards(40, Array(4).fill('easy'));
  store.clock.setTime(ROLLOVER_TIME);

  const laterSession = await rateCards(session, Array(16).fill('easy'));

  expect(summarizeStudySession(laterSession)).toMatchObject({ reviewedCount: 20, totalCount: 25 });
});

test('a refresh previews the ratings at the current time', async () => {
  const session = await studyNewCards(1);
  store.clock.setTime(ROLLOVER_TIME);

  const { card } = await refreshStudySession(store, session);

  expect(card.outcomes.good.schedule.due).toBe(ROLLOVER_TIME + 10 * millisecondsInMinute);
});

test('a refresh skips a card that was rated outside the session', async () => {
  const session = await studyNewCards(2);
  await rateCardById(store, session.card.id, 'easy');

  const { card } = await refreshStudySession(store, session);

  expect(card.front).toBe('Question 2');
});

test('a deleted card no longer counts as one to repeat', async () => {
  const session = await studyNewCards(2, ['again', 'good']);
  await deleteCard(store, session.card.id);

  const refreshedSession = await refreshStudySession(store, session);

  expect(summarizeStudySession(refreshedSession).repeatCount).toBe(1);
});

test('an unreadable card does not stop the session', async () => {
  const [id] = await listCardIds(store, await createTestDeck(store, { cardCount: 2 }));
  await corruptCard(store, id);
  const session = await startStudySession(store);

  const nextSession = await rateCurrentCard(store, session, 'easy');

  expect(session.card.isUnreadable).toBe(true);
  expect(nextSession.card.front).toBe('Question 2');
});

test('a card rated Again after a long pause does not follow itself', async () => {
  const session = await studyNewCards(2);
  store.clock.advanceTime(2 * millisecondsInMinute);

  const nextSession = await rateCards(session, ['again']);

  expect(nextSession.card.front).toBe('Question 2');
});

test('a rating rolls back if the next card cannot be read', async () => {
  const session = await studyNewCards(2);
  await store.database.runScript('DROP TABLE settings');

  await expect(rateCards(session, ['good'])).rejects.toMatchObject({ code: 'SQLITE_ERROR' });

  expect((await getCard(store, session.card.id)).state).toBe('new');
});
