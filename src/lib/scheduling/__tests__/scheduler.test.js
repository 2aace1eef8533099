import * as fc from 'fast-check';

import { buildReviewSchedule } from '../../../../test-support/builders';
import { TEST_TIME } from '../../../../test-support/devices';
import vectors from '../../../../test-support/vectors/fsrs.json';
import {
  createNewSchedule,
  MAX_INTERVAL_DAYS,
  previewRatings,
  RATINGS,
  WEIGHTS,
} from '../scheduler';
import { getStudyDayStart } from '../studyDay';
import { formatInterval } from '../timeLabels';

function previewAtDueTime(schedule, targetRetention = 0.9) {
  return previewRatings(schedule, { now: schedule.due, targetRetention });
}

/** Returns the outcome of each rating of a new card that is always rated when it falls due. */
function applyRatings(ratings, targetRetention) {
  const outcomes = [];
  for (const rating of ratings) {
    const schedule = outcomes.at(-1)?.schedule ?? createNewSchedule(TEST_TIME);
    outcomes.push(previewAtDueTime(schedule, targetRetention)[rating]);
  }
  return outcomes;
}

function formatIntervals(outcomes) {
  return Object.values(outcomes).map((outcome) => formatInterval(outcome.scheduledDays));
}

test('the weights are the published defaults', () => {
  expect(WEIGHTS).toEqual(vectors.weights);
});

describe.each(vectors.reviewCases)(
  'stability $stability after $elapsedDays days at retention $targetRetention',
  ({ stability, difficulty, elapsedDays, targetRetention, expected }) => {
    const lastReview = getStudyDayStart(TEST_TIME, -elapsedDays);
    const schedule = {
      ...createNewSchedule(TEST_TIME),
      state: 'review',
      stability,
      difficulty,
      lastReview,
    };

    test.each(RATINGS)('%s matches the reference implementation', (rating) => {
      const { intervalDays, intervalMinutes, ...memoryState } = expected[rating];

      const outcome = previewRatings(schedule, { now: TEST_TIME, targetRetention })[rating];

      expect(outcome.schedule.stability).toBeCloseTo(memoryState.stability, 4);
      expect(outcome.schedule.difficulty).toBeCloseTo(memoryState.difficulty, 4);
      expect(outcome.scheduledDays).toBeCloseTo(intervalDays ?? intervalMinutes / 1440, 8);
    });
  },
);

test('the initial stabilities are the first four weights', () => {
  const outcomes = previewAtDueTime(createNewSchedule(TEST_TIME));

  const stabilities = RATINGS.map((rating) => outcomes[rating].schedule.stability);
  expect(stabilities).toEqual(vectors.weights.slice(0, 4));
});

test('a new card offers the learning steps, or days for Easy', () => {
  const outcomes = previewAtDueTime(createNewSchedule(TEST_TIME));

  expect(formatIntervals(outcomes)).toEqual(['1 min', '6 min', '10 min', '6 d']);
});

test('a card is learned, reviewed, forgotten and relearned', () => {
  const outcomes = applyRatings(['good', 'good', 'good', 'again', 'good']);

  expect(formatIntervals(outcomes)).toEqual(['10 min', '2 d', '7 d', '10 min', '2 d']);
  expect(outcomes.map((outcome) => outcome.schedule)).toMatchObject([
    { state: 'learning', stability: 2.4, lapses: 0, reps: 1 },
    { state: 'review', stability: 2.4, lapses: 0, reps: 2 },
    { state: 'review', stability: expect.closeTo(7.1416, 4), lapses: 0, reps: 3 },
    { state: 'relearning', stability: expect.closeTo(2.3693, 4), lapses: 1, reps: 4 },
    { state: 'review', stability: expect.closeTo(2.3693, 4), lapses: 1, reps: 5 },
  ]);
});

test('Again in learning returns to the first step without a lapse', () => {
  const { schedule } = applyRatings(['good', 'again']).at(-1);

  expect(schedule).toMatchObject({ state: 'learning', learningStep: 0, lapses: 0 });
});

test('a review card falls due at the start of a study day', () => {
  const [{ schedule }] = applyRatings(['easy']);

  expect(new Date(schedule.due)).toEqual(new Date(2027, 0, 14, 4));
});

test('the maximum stability gives the maximum interval', () => {
  const { hard, good, easy } = previewAtDueTime(
    buildReviewSchedule(TEST_TIME, { stability: 36_500 }),
  );

  expect([hard, good, easy].map((outcome) => outcome.scheduledDays)).toEqual([
    36_500, 36_500, 36_500,
  ]);
});

test('a last review in the future counts as zero elapsed days', () => {
  const schedule = buildReviewSchedule(TEST_TIME, { lastReview: getStudyDayStart(TEST_TIME, 365) });

  expect(previewAtDueTime(schedule).good.elapsedDays).toBe(0);
});

test.each([{ stability: 0 }, { stability: 0.001 }, { difficulty: 0.5 }, { difficulty: 11 }])(
  'a review card with the out-of-range value %j can be rated',
  (fields) => {
    const { good } = previewAtDueTime(buildReviewSchedule(TEST_TIME, fields));

    expect(good.scheduledDays).toBeGreaterThanOrEqual(1);
  },
);

test('any history keeps the intervals ordered and the difficulty within bounds', () => {
  const property = fc.property(
    fc.array(fc.constantFrom(...RATINGS), { minLength: 1, maxLength: 30, size: 'max' }),
    fc.constantFrom(0.7, 0.9, 0.97),
    (ratings, targetRetention) => {
      const { schedule } = applyRatings(ratings, targetRetention).at(-1);

      const outcomes = previewAtDueTime(schedule, targetRetention);

      const intervals = RATINGS.map((rating) => outcomes[rating].scheduledDays);
      expect(intervals).toEqual(intervals.toSorted((first, second) => first - second));
      expect(intervals[0]).toBeGreaterThan(0);
      expect(intervals[3]).toBeLessThanOrEqual(MAX_INTERVAL_DAYS);
      expect(schedule.difficulty).toBeGreaterThanOrEqual(1);
      expect(schedule.difficulty).toBeLessThanOrEqual(10);
    },
  );

  fc.assert(property, { seed: 20270108, numRuns: 200 });
});
