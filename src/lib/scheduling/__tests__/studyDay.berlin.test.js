/** @jest-environment-options {"timeZone": "Europe/Berlin"} */
import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { range } from 'es-toolkit';

import { createNewSchedule, previewRatings } from '../scheduler';
import { countStudyDaysBetween, getStudyDayRange } from '../studyDay';

describe.each([
  { rollover: '2027-03-28T04:00+02:00', hourCount: 23, sixDaysBefore: '2027-03-22T12:00+01:00' },
  { rollover: '2027-10-31T04:00+01:00', hourCount: 25, sixDaysBefore: '2027-10-25T12:00+02:00' },
])('the clock change before $rollover', ({ rollover, hourCount, sixDaysBefore }) => {
  const rolloverTime = Date.parse(rollover);

  test('the study day rolls over once, at 04:00 on the wall clock', () => {
    const marginMs = 12 * millisecondsInHour;
    const times = range(rolloverTime - marginMs, rolloverTime + marginMs, millisecondsInMinute);

    const rolloverTimes = times.filter((time) => countStudyDaysBetween(time - 1, time) !== 0);

    expect(rolloverTimes).toEqual([rolloverTime]);
  });

  test(`the study day lasts ${hourCount} hours`, () => {
    const { start, end } = getStudyDayRange(rolloverTime - 1);

    expect(end - start).toBe(hourCount * millisecondsInHour);
  });

  test('an interval across the change ends at 04:00', () => {
    const now = Date.parse(sixDaysBefore);

    const { easy } = previewRatings(createNewSchedule(now), { now, targetRetention: 0.9 });

    expect(easy).toMatchObject({ scheduledDays: 6, schedule: { due: rolloverTime } });
  });
});
