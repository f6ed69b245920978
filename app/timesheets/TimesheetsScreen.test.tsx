import { screen } from '@testing-library/react-native';
import { parse } from 'papaparse';

import { EMPTY_ODOMETER } from '@/domain/shifts/mileage';
import { buildShift, buildUser } from '@/test/builders';
import { pressByRole } from '@/test/ui/pressByRole';
import { renderApp } from '@/test/ui/renderApp';

const FRIDAY_SHIFT = buildShift({
  clock_in: '2027-07-09T12:00:00.000Z',
  clock_out: '2027-07-09T20:30:00.000Z',
});
/** Starts on the previous Saturday at 11 PM in the company's time zone. */
const OVERNIGHT_SHIFT = buildShift({
  id: 'shift-2',
  clock_in: '2027-07-04T03:00:00.000Z',
  clock_out: '2027-07-04T06:00:00.000Z',
});

async function openTimesheets(documents = {}) {
  const app = await renderApp({
    userId: 'owner-1',
    documents: { shifts: [FRIDAY_SHIFT, OVERNIGHT_SHIFT], ...documents },
  });
  await app.openScreen('Timesheets');
  return app;
}

it('shows the hours of each driver with a bar per day', async () => {
  await openTimesheets();

  expect(screen.getByLabelText('Fri 8 h 30 min')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Kim Tran' })).toHaveTextContent(
    /No shifts/
  );
});

it('counts a shift across the end of the week in the week it started', async () => {
  await openTimesheets();

  await pressByRole('button', 'Previous week');

  expect(screen.getByLabelText('Sat 3 h')).toBeOnTheScreen();
});

it('includes a deactivated driver who worked that week', async () => {
  await openTimesheets({
    users: [
      buildUser({ active: false }),
      buildUser({ id: 'owner-1', role: 'owner', full_name: 'June Avery' }),
    ],
  });

  expect(screen.getByRole('button', { name: 'Marcus Reed' })).toHaveTextContent(
    /8 h 30 min/
  );
});

it('marks open, flagged and incomplete-mileage shifts', async () => {
  await openTimesheets({
    shifts: [
      { ...FRIDAY_SHIFT, clock_out: null },
      {
        ...FRIDAY_SHIFT,
        id: 'shift-2',
        user_id: 'driver-2',
        odometer: EMPTY_ODOMETER,
      },
    ],
  });

  expect(screen.getByRole('button', { name: 'Marcus Reed' })).toHaveTextContent(
    /Over 16 hours.*On the clock/
  );
  expect(screen.getByRole('button', { name: 'Kim Tran' })).toHaveTextContent(
    /Mileage incomplete/
  );
});

it('lists a driver with a flagged shift first', async () => {
  await openTimesheets({ shifts: [{ ...FRIDAY_SHIFT, clock_out: null }] });

  expect(screen.getAllByText(/^(Kim Tran|Marcus Reed)$/)[0]).toHaveTextContent(
    'Marcus Reed'
  );
});

it('opens a shift through its driver, in the selected week', async () => {
  await openTimesheets();
  await pressByRole('button', 'Previous week');

  await pressByRole('button', 'Marcus Reed');
  await pressByRole('button', 'Saturday, July 3');

  expect(screen.getByText('11:00 PM – Sun 2:00 AM')).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: 'Correct times' })
  ).toBeOnTheScreen();
});

it('shares the week as a CSV file', async () => {
  const { services } = await openTimesheets();

  await pressByRole('button', 'Export CSV');

  const [{ fileName, content }] = services.fileSharing.sharedFiles;
  expect(fileName).toBe('timesheet-2027-07-04.csv');
  expect(parse(content, { header: true }).data).toMatchObject([
    { Driver: 'Marcus Reed', Hours: '8.50' },
  ]);
});

it('shows an error when sharing fails', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  const { services } = await openTimesheets();
  services.fileSharing.shareCsv = () => Promise.reject(new Error('disk full'));

  await pressByRole('button', 'Export CSV');
  consoleError.mockRestore();

  expect(screen.getByText(/Couldn’t share the timesheet/)).toBeOnTheScreen();
});

it('offers no totals or export for a week that could not be loaded', async () => {
  const app = await openTimesheets();
  await app.setConnected(false);

  await pressByRole('button', 'Previous week');

  expect(screen.getByText('No signal')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Export CSV' })).toBeNull();
});
