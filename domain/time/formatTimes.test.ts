import { formatWindow } from './formatTimes';

it.each([
  ['10:00', '11:00', 'full', '10:00–11:00 AM'],
  ['11:00', '12:00', 'full', '11:00 AM–12:00 PM'],
  ['00:00', '01:00', 'compact', '12–1 AM'],
  ['13:30', '15:00', 'compact', '1:30–3:00 PM'],
])('formats %s to %s in the %s style as %s', (start, end, style, expected) => {
  expect(formatWindow(start, end, style)).toBe(expected);
});
