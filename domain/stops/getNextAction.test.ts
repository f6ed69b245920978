import { NOW, TODAY, buildAssignedStop } from '@/test/builders';

import { buildDriverRoute } from './buildDriverRoute';
import { getNextAction } from './getNextAction';

const TIME_ZONE = 'America/New_York';
const FIRST_STOP = buildAssignedStop();
const SECOND_STOP = buildAssignedStop({ id: 'stop-2', sequence: 2 });
const OVERDUE_STOP = buildAssignedStop({ id: 'stop-3', date: '2027-07-09' });
const DONE_STOP = buildAssignedStop({ status: 'done', completed_at: NOW });
const BLOCKED_STOP = buildAssignedStop({ blocked_reason: 'no_access' });

function getAction(stops, { isClockedIn = true, ...truckChecks } = {}) {
  return getNextAction({
    today: TODAY,
    timeZone: TIME_ZONE,
    route: buildDriverRoute(stops, 'driver-1', TODAY, TIME_ZONE),
    truckChecks: { truck_morning: 'done', truck_eod: 'due', ...truckChecks },
    isClockedIn,
  });
}

it('returns null on a day with no stops', () => {
  expect(getAction([], { truck_morning: 'due' })).toBeNull();
});

it('starts with the morning truck check', () => {
  expect(getAction([FIRST_STOP], { truck_morning: 'due' })).toEqual({
    kind: 'truck_morning',
  });
});

it('omits the morning check once a stop is done', () => {
  expect(
    getAction([DONE_STOP, SECOND_STOP], { truck_morning: 'due' }).stop
  ).toBe(SECOND_STOP);
});

it.each([
  ['closed by the office', { close_reason: 'The guest came to the yard' }],
  ['completed yesterday evening', { completed_at: '2027-07-10T01:00:00.000Z' }],
])('keeps the morning check when a stop was %s', (_, fields) => {
  expect(
    getAction([{ ...DONE_STOP, ...fields }, SECOND_STOP], {
      truck_morning: 'due',
    })
  ).toEqual({ kind: 'truck_morning' });
});

it('omits the morning check once the driver has arrived at a stop', () => {
  const stop = buildAssignedStop({ status: 'arrived' });

  expect(getAction([stop], { truck_morning: 'due' }).stop).toBe(stop);
});

it('returns the stop with the lowest sequence', () => {
  expect(getAction([SECOND_STOP, FIRST_STOP]).stop).toBe(FIRST_STOP);
});

it('skips a blocked stop', () => {
  expect(getAction([BLOCKED_STOP, SECOND_STOP]).stop).toBe(SECOND_STOP);
});

it('returns a stop dated today before an overdue one', () => {
  expect(getAction([OVERDUE_STOP, FIRST_STOP]).stop).toBe(FIRST_STOP);
});

it('returns an overdue stop when today has no other', () => {
  expect(getAction([OVERDUE_STOP, DONE_STOP]).stop).toBe(OVERDUE_STOP);
});

it('does not return a stop dated tomorrow', () => {
  expect(getAction([buildAssignedStop({ date: '2027-07-11' })])).toBeNull();
});

it.each([
  ['done', DONE_STOP],
  ['blocked', BLOCKED_STOP],
  ['overdue and completed today', { ...DONE_STOP, date: '2027-07-09' }],
])('returns the end-of-day check when the last stop is %s', (_, stop) => {
  expect(getAction([stop])).toEqual({ kind: 'truck_eod' });
});

it.each(['done', 'skipped'])(
  'returns clock_out when the end-of-day check is %s',
  (state) => {
    expect(getAction([DONE_STOP], { truck_eod: state })).toEqual({
      kind: 'clock_out',
    });
  }
);

it('returns null after clock-out', () => {
  expect(
    getAction([DONE_STOP], { truck_eod: 'done', isClockedIn: false })
  ).toBeNull();
});
