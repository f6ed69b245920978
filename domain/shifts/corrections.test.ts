import { createCorrectionFormValues, getCorrectedTimes } from './corrections';

const TIME_ZONE = 'America/New_York';
const TIMES = {
  clock_in: '2027-07-09T11:28:41.000Z',
  clock_out: '2027-07-10T01:48:09.000Z',
};

function applyChanges(times, changes) {
  return getCorrectedTimes(
    { ...createCorrectionFormValues(times, TIME_ZONE), ...changes },
    times,
    TIME_ZONE
  );
}

it('reads a changed time in the company time zone and keeps the seconds of the other', () => {
  expect(applyChanges(TIMES, { end_time: '16:00' })).toEqual({
    clock_in: TIMES.clock_in,
    clock_out: '2027-07-09T20:00:00.000Z',
  });
});

it('keeps an unchanged time in the hour that daylight saving time repeats', () => {
  const times = {
    clock_in: '2027-11-07T01:00:00.000Z',
    clock_out: '2027-11-07T06:30:00.000Z',
  };

  expect(applyChanges(times, { start_time: '20:00' }).clock_out).toBe(
    times.clock_out
  );
});

it('voids the shift when both fields show the same minute', () => {
  expect(applyChanges(TIMES, { end_time: '07:28' }).clock_out).toBe(
    TIMES.clock_in
  );
});
