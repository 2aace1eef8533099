import * as fc from 'fast-check';

import {
  CARD_STATES,
  createNewSchedule,
  previewRatings,
  RATINGS,
} from '../../scheduling/scheduler';
import { recordSchema } from '../records';

const NOW = Date.UTC(2027, 0, 1);

function parseSchedule(schedule) {
  return recordSchema.parse({ type: 'card', front: 'a', back: 'b', schedule }).schedule;
}

test('every accepted schedule has four valid outcomes', () => {
  const times = fc.integer({ min: 1, max: Date.UTC(9999, 0) });
  const schedules = fc.record({
    state: fc.constantFrom(...CARD_STATES),
    stability: fc.double({ min: 0.01, max: 36_500, noNaN: true }),
    difficulty: fc.double({ min: 1, max: 10, noNaN: true }),
    due: times,
    lastReview: fc.option(times),
    reps: fc.nat(999_999),
    lapses: fc.nat(999_999),
    learningStep: fc.nat(1),
  });

  const property = fc.property(schedules, (schedule) => {
    const outcomes = previewRatings(parseSchedule(schedule), { now: NOW, targetRetention: 0.7 });
    const nextSchedules = RATINGS.map((rating) => outcomes[rating].schedule);
    expect(nextSchedules.map(parseSchedule)).toEqual(nextSchedules);
  });

  fc.assert(property, { seed: 1, numRuns: 1000 });
});

test('every schedule that ratings produce is accepted unchanged', () => {
  const histories = fc.array(fc.constantFrom(...RATINGS), { maxLength: 40, size: 'max' });
  const applyRating = (schedule, rating) =>
    previewRatings(schedule, { now: schedule.due, targetRetention: 0.9 })[rating].schedule;

  const property = fc.property(histories, (ratings) => {
    const schedule = ratings.reduce(applyRating, createNewSchedule(NOW));
    expect(parseSchedule(schedule)).toEqual(schedule);
  });

  fc.assert(property, { seed: 1, examples: [[Array(200).fill('again')]] });
});
