import vectors from '../../../../test-support/vectors/fsrs.json';
import { createNewSchedule, previewRatings, RATINGS } from '../scheduler';
import { getStudyDayStart } from '../studyDay';

const NOW = new Date(2027, 0, 8, 12).getTime();

describe.each(vectors.reviewCases)(
  'stability $stability after $elapsedDays days at retention $targetRetention',
  ({ stability, difficulty, elapsedDays, targetRetention, expected }) => {
    const lastReview = getStudyDayStart(NOW, -elapsedDays);
    const schedule = {
      ...createNewSchedule(NOW),
      state: 'review',
      stability,
      difficulty,
      lastReview,
    };

    test.each(RATINGS)('%s matches the reference implementation', (rating) => {
      const { intervalDays, intervalMinutes, ...memoryState } = expected[rating];

      const outcome = previewRatings(schedule, { now: NOW, targetRetention })[rating];

      expect(outcome.schedule.stability).toBeCloseTo(memoryState.stability, 4);
      expect(outcome.schedule.difficulty).toBeCloseTo(memoryState.difficulty, 4);
      expect(outcome.scheduledDays).toBeCloseTo(intervalDays ?? intervalMinutes / 1440, 8);
    });
  },
);
