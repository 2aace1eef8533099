import { formatDueTime, formatDuration, formatInterval } from '../timeLabels';

test.each([
  [1 / 1440, '1 min'],
  [15 / 1440, '15 min'],
  [1, '1 d'],
  [99, '99 d'],
  [100, '3.3 mo'],
  [365, '1 y'],
  [917, '2.5 y'],
  [36_500, '99.9 y'],
])('formatInterval of %d days is "%s"', (intervalDays, expected) => {
  expect(formatInterval(intervalDays)).toBe(expected);
});

test.each([
  ['2027-01-01T04:00', 'now'],
  ['2027-01-08T12:00', 'now'],
  ['2027-01-08T12:00:01', 'in 1 min'],
  ['2027-01-08T12:59', 'in 59 min'],
  ['2027-01-09T03:59', 'later today'],
  ['2027-01-09T04:00', 'tomorrow'],
  ['2027-01-22T04:00', 'in 14 days'],
  ['2027-01-23T04:00', 'on Jan 23'],
  ['2028-03-04T04:00', 'on Mar 4, 2028'],
])('at noon on 2027-01-08, formatDueTime of %s is "%s"', (due, expected) => {
  expect(formatDueTime(Date.parse(due), Date.parse('2027-01-08T12:00'))).toBe(expected);
});

test.each([
  [0, '1 s'],
  [59_400, '59 s'],
  [59_600, '1 min'],
  [754_000, '13 min'],
])('formatDuration of %d ms is "%s"', (durationMs, expected) => {
  expect(formatDuration(durationMs)).toBe(expected);
});
