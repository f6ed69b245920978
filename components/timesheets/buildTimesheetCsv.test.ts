import { parse } from 'papaparse';

import { EMPTY_ODOMETER, calculateOdometer } from '@/domain/shifts/mileage';
import { summarizeShift } from '@/domain/shifts/shiftSummary';
import { buildTimesheet } from '@/domain/shifts/timesheets';
import { NOW, buildShift, buildUser } from '@/test/builders';
import { buildDrive } from '@/test/gps/tracks';

import { buildTimesheetCsv } from './buildTimesheetCsv';

const TIME_ZONE = 'America/New_York';

function exportRow(shiftFields, userFields = {}) {
  const summary = summarizeShift(
    buildShift(shiftFields),
    new Date(NOW),
    TIME_ZONE
  );
  const csv = buildTimesheetCsv(
    [buildTimesheet(buildUser(userFields), [summary], '2027-07-04')],
    TIME_ZONE
  );
  return parse(csv, { header: true }).data[0];
}

it('writes hours, miles and times in the company time zone', () => {
  const row = exportRow({
    clock_in: NOW,
    clock_out: '2027-07-10T13:56:00.000Z',
    odometer: calculateOdometer(buildDrive({ miles: 2 })),
  });

  expect(row).toMatchObject({
    Driver: 'Marcus Reed',
    'Clock in': '2027-07-10 09:41',
    'Clock out': '2027-07-10 09:56',
    Hours: '0.25',
    Minutes: '15',
    Miles: '2.0',
    Notes: '',
  });
});

it('leaves the hours of an open shift empty', () => {
  expect(exportRow({})).toMatchObject({ Hours: '', Notes: 'On the clock' });
});

it('leaves unknown miles empty', () => {
  expect(exportRow({ clock_out: NOW, odometer: EMPTY_ODOMETER })).toMatchObject(
    { Miles: '', Notes: 'Mileage incomplete' }
  );
});

it('writes a correction with the original times', () => {
  const correction = {
    clock_in: '2027-07-10T11:00:00.000Z',
    clock_out: '2027-07-10T13:00:00.000Z',
    reason: 'Dead phone',
    corrected_by_name: 'June Avery',
  };

  expect(
    exportRow({ clock_out: NOW, corrections: [correction] })
  ).toMatchObject({
    Hours: '2.00',
    'Original clock in': '2027-07-10 07:30',
    'Original clock out': '2027-07-10 09:41',
    'Corrected by': 'June Avery',
    'Correction reason': 'Dead phone',
  });
});

it.each(['=1+1', '+Ann', '-Ann', '@Ann', '=1+1\nAnn'])(
  'keeps the name %j as text',
  (full_name) => {
    expect(exportRow({}, { full_name }).Driver).toBe(`'${full_name}`);
  }
);

it('preserves commas, quotes and accents in a name', () => {
  expect(exportRow({}, { full_name: 'Álvarez, José "Pepe"' }).Driver).toBe(
    'Álvarez, José "Pepe"'
  );
});
