import { TODAY, buildStop } from '@/test/builders';

import { isStopLate } from './isStopLate';

it.each([
  ['in the last minute of its window', {}, '11:00', false],
  ['after its window', {}, '11:01', true],
  ['dated yesterday', { date: '2027-07-09' }, '06:00', true],
  ['dated tomorrow', { date: '2027-07-11' }, '23:00', false],
  ['that is done', { status: 'done' }, '12:00', false],
  ['that is canceled', { status: 'canceled' }, '12:00', false],
])('classifies a stop %s', (_, fields, time, expected) => {
  expect(isStopLate(buildStop(fields), { date: TODAY, time })).toBe(expected);
});
