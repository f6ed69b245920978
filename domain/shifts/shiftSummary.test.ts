import { NOW, buildShift } from '@/test/builders';
import { buildDrive, buildParkedFixes } from '@/test/gps/tracks';

import { formatDuration, formatTotals } from './formatShifts';
import { calculateOdometer } from './mileage';
import { sumTotals, summarizeShift } from './shiftSummary';
import { groupShiftsByWeek } from './shiftWeeks';

const TEN_MINUTES_LATER = '2027-07-10T13:51:00.000Z';
const TWO_HOURS_LATER = '2027-07-10T15:41:00.000Z';

function buildSummary(fields, localOdometer = undefined) {
  return summarizeShift(
    buildShift(fields),
    new Date(NOW),
    'America/New_York',
    localOdometer
  );
}

function summarizePoints(points, clock_out) {
  return buildSummary({
    clock_in: NOW,
    clock_out,
    odometer: calculateOdometer(points),
  });
}

describe('hours', () => {
  it('counts an open shift up to now', () => {
    expect(buildSummary({ clock_in: '2027-07-10T11:30:00.000Z' }).minutes).toBe(
      131
    );
  });

  it('gives a shift across midnight to the day and week in which it started', () => {
    const summary = buildSummary({
      clock_in: '2027-07-04T02:00:00.000Z',
      clock_out: '2027-07-04T06:30:00.000Z',
    });

    expect(summary).toMatchObject({ date: '2027-07-03', minutes: 270 });
    expect(groupShiftsByWeek([summary])[0].weekStart).toBe('2027-06-27');
  });

  it.each([
    ['2027-03-14T00:00:00-05:00', '2027-03-14T06:00:00-04:00', 300],
    ['2027-11-07T00:00:00-04:00', '2027-11-07T06:00:00-05:00', 420],
  ])(
    'counts elapsed time across the daylight saving change after %s',
    (start, end, expectedMinutes) => {
      const summary = buildSummary({
        clock_in: new Date(start).toISOString(),
        clock_out: new Date(end).toISOString(),
      });

      expect(summary.minutes).toBe(expectedMinutes);
    }
  );

  it.each([
    ['12:00:05', '13:00:55'],
    ['12:00:55', '13:00:05'],
  ])(
    'counts %s to %s as the 60 minutes between the displayed times',
    (start, end) => {
      const summary = buildSummary({
        clock_in: `2027-07-10T${start}.000Z`,
        clock_out: `2027-07-10T${end}.000Z`,
      });

      expect(summary.minutes).toBe(60);
    }
  );

  it('counts 0 minutes when clock_out is before clock_in', () => {
    expect(
      buildSummary({ clock_in: TEN_MINUTES_LATER, clock_out: NOW }).minutes
    ).toBe(0);
  });

  it.each([
    [45, '45 min'],
    [480, '8 h'],
    [1596, '26 h 36 min'],
  ])('formats %d minutes as %s', (minutes, expectedText) => {
    expect(formatDuration(minutes)).toBe(expectedText);
  });
});

describe('miles', () => {
  it('is a complete 0 for a phone that stayed parked', () => {
    expect(
      summarizePoints(buildParkedFixes(600), TEN_MINUTES_LATER)
    ).toMatchObject({ miles: 0, isMileageIncomplete: false });
  });

  it('is unknown for a closed shift without points', () => {
    expect(summarizePoints([], TEN_MINUTES_LATER)).toMatchObject({
      miles: null,
      isMileageIncomplete: true,
    });
  });

  it('is a complete 0 for a voided shift', () => {
    expect(summarizePoints([], NOW)).toMatchObject({
      miles: 0,
      isMileageIncomplete: false,
    });
  });

  it('is incomplete when most fixes are rejected', () => {
    const points = [
      ...buildDrive({ miles: 1 }),
      ...buildDrive({ miles: 2, elapsedS: 200, accuracyM: 80 }),
    ];

    expect(summarizePoints(points, TEN_MINUTES_LATER)).toMatchObject({
      miles: 1,
      isMileageIncomplete: true,
    });
  });

  it.each([
    ['stopped early', buildDrive()],
    ['started late', buildDrive({ elapsedS: 6900 })],
    ['was interrupted', [...buildDrive(), ...buildDrive({ elapsedS: 6900 })]],
  ])('is incomplete when recording %s', (_description, points) => {
    expect(summarizePoints(points, TWO_HOURS_LATER).isMileageIncomplete).toBe(
      true
    );
  });

  it.each([
    [1, 2],
    [2, 1],
  ])(
    'uses the newer odometer when the server has %d and the phone %d miles',
    (serverMiles, localMiles) => {
      const odometer = calculateOdometer(buildDrive({ miles: serverMiles }));

      expect(
        buildSummary(
          { odometer },
          calculateOdometer(buildDrive({ miles: localMiles }))
        ).miles
      ).toBe(2);
    }
  );

  it('leaves unknown miles out of a total instead of showing 0', () => {
    expect(formatTotals(sumTotals([{ minutes: 90, miles: null }]))).toBe(
      '1 h 30 min'
    );
  });
});
