/** @jest-environment-options {"timeZone": "Europe/Berlin"} */
import { range } from 'es-toolkit';

import { createTestCard, rateCardById } from '../../../../test-support/builders';
import { createTestStore, TEST_TIME } from '../../../../test-support/devices';
import { deleteDeck } from '../../cards/decks';
import { undoRating } from '../../scheduling/ratings';
import { getStudyDayStart } from '../../scheduling/studyDay';
import { getStreak } from '../streak';

let store;
let card;

beforeEach(async () => {
  store = await createTestStore();
  card = await createTestCard(store);
});

/** Leaves the clock at the last of `times`. */
async function rateAtTimes(times) {
  for (const time of times) {
    store.clock.setTime(new Date(time).getTime());
    await rateCardById(store, card.id, 'again');
  }
}

test('the streak is 0 before the first review', async () => {
  expect(await getStreak(store)).toEqual({ dayCount: 0, hasStudiedToday: false });
});

test.each([
  ['either side of midnight', ['2027-01-08T23:00', '2027-01-09T03:59'], 1],
  ['either side of the rollover', ['2027-01-09T03:59', '2027-01-09T04:00'], 2],
  ['after a missed day', ['2027-01-08T12:00', '2027-01-10T12:00', '2027-01-11T12:00'], 2],
  ['around a 23-hour day', ['2027-03-27T04:00+01:00', '2027-03-28T04:00+02:00'], 2],
  ['within a 25-hour day', ['2027-10-30T04:00+02:00', '2027-10-31T03:59+01:00'], 1],
  ['around a 25-hour day', ['2027-10-30T04:00+02:00', '2027-11-01T03:59+01:00'], 2],
])('reviews %s count by study day', async (_description, times, expectedDayCount) => {
  await rateAtTimes(times);

  expect(await getStreak(store)).toEqual({ dayCount: expectedDayCount, hasStudiedToday: true });
});

test('the streak lasts until the end of a day without reviews', async () => {
  await rateAtTimes([TEST_TIME]);

  store.clock.setTime(getStudyDayStart(TEST_TIME, 2) - 1);

  expect(await getStreak(store)).toEqual({ dayCount: 1, hasStudiedToday: false });
});

test('the streak ends with a day without reviews', async () => {
  await rateAtTimes([TEST_TIME]);

  store.clock.setTime(getStudyDayStart(TEST_TIME, 2));

  expect((await getStreak(store)).dayCount).toBe(0);
});

test.each([61, 62])('a streak of %d days continues across queries', async (dayCount) => {
  await rateAtTimes(range(dayCount).map((dayOffset) => getStudyDayStart(TEST_TIME, dayOffset)));

  expect((await getStreak(store)).dayCount).toBe(dayCount);
});

test('an undone rating does not count', async () => {
  await undoRating(store, await rateCardById(store, card.id, 'good'));

  expect((await getStreak(store)).dayCount).toBe(0);
});

test('deleting a deck keeps the streak', async () => {
  await rateAtTimes([TEST_TIME]);

  await deleteDeck(store, card.deckId);

  expect((await getStreak(store)).dayCount).toBe(1);
});
