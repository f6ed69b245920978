import { formatDateRange } from './formatDates';

it.each([
  ['2027-07-10', '2027-07-10', 'Jul 10'],
  ['2027-07-10', '2027-07-17', 'Jul 10–17'],
  ['2027-07-28', '2027-08-04', 'Jul 28 – Aug 4'],
])('formats %s to %s as %s', (startDate, endDate, expected) => {
  expect(formatDateRange(startDate, endDate)).toBe(expected);
});
