/** @jest-environment-options {"timeZone": "America/Los_Angeles"} */
import { buildReviewSchedule } from '../../../../test-support/builders';
import { previewRatings } from '../scheduler';

test.each([
  ['2027-01-08T15:55-08:00', '2027-01-08T16:05-08:00', 0],
  ['2027-01-08T20:00-08:00', '2027-01-09T08:00-08:00', 1],
  ['2027-01-08T23:00-08:00', '2027-01-09T03:59-08:00', 0],
  ['2027-01-09T03:59-08:00', '2027-01-09T04:00-08:00', 1],
])('reviews at %s and %s are %d study days apart', (firstTime, secondTime, expected) => {
  const now = Date.parse(secondTime);
  const schedule = buildReviewSchedule(now, { lastReview: Date.parse(firstTime) });

  const { good } = previewRatings(schedule, { now, targetRetention: 0.9 });

  expect(good.elapsedDays).toBe(expected);
});

test('a change of the UTC date within one study day does not raise the stability', () => {
  const now = Date.parse('2027-01-08T16:05-08:00');
  const schedule = buildReviewSchedule(now, { lastReview: Date.parse('2027-01-08T15:55-08:00') });

  const { good } = previewRatings(schedule, { now, targetRetention: 0.9 });

  expect(good.schedule.stability).toBe(schedule.stability);
});
