import { screen } from '@testing-library/react-native';

import { claimStop } from '@/domain/commands/claimStop';
import { MINUTE_MS } from '@/domain/time/durations';
import {
  buildAssignedStop,
  buildBooking,
  buildPickupStop,
  buildShift,
  buildStop,
  buildVideo,
} from '@/test/builders';
import { DRIVER_NAMES, TOWNS, buildBusyDay } from '@/test/builders/dispatch';
import { pickDate } from '@/test/fakes/FakeDateTimePicker';
import { switchCaller } from '@/test/harness/createTestContext';
import { pressByRole } from '@/test/ui/pressByRole';
import { renderApp } from '@/test/ui/renderApp';
import { runInAct } from '@/test/ui/runInAct';

function renderDispatch(documents) {
  return renderApp({ userId: 'office-1', documents });
}

async function chooseDate(date) {
  await pressByRole('button', 'Change day');
  await pickDate('Another date', date);
  await runInAct();
}

it('assigns a coming Saturday of 80 stops in 6 towns within 20 taps', async () => {
  const app = await renderApp({
    userId: 'office-1',
    documents: buildBusyDay(80),
    now: '2027-07-07T14:00:00.000Z',
  });
  const taps = [
    ['button', 'Change day'],
    ['radio', 'Sat, Jul 10'],
    ...TOWNS.flatMap((town, index) => [
      ['button', `Select all, ${town}`],
      ['button', /^Assign \d+$/],
      ['button', new RegExp(DRIVER_NAMES[index])],
    ]),
  ];

  for (const [role, name] of taps) await pressByRole(role, name);

  const stops = app.database.listDocuments('stops');
  expect(taps.length).toBeLessThanOrEqual(20);
  expect(stops.filter((stop) => stop.status === 'assigned')).toHaveLength(80);
  expect(new Set(stops.map((stop) => stop.driver_id)).size).toBe(6);
});

it('groups different spellings of a town together', async () => {
  await renderDispatch({
    bookings: [
      buildBooking({ town: 'St. James' }),
      buildBooking({ id: 'booking-2', town: 'st james' }),
    ],
    stops: [buildStop(), buildStop({ id: 'stop-2', booking_id: 'booking-2' })],
  });

  expect(screen.getByText('St. James · 2')).toBeOnTheScreen();
});

it('deselects a stop that a driver takes', async () => {
  const app = await renderDispatch({
    stops: [buildStop(), buildStop({ id: 'stop-2' })],
  });
  await pressByRole('button', 'Select all, Oak Island');

  await runInAct(() =>
    claimStop(switchCaller(app.phone.server, 'driver-2'), { stop_id: 'stop-1' })
  );

  expect(screen.getByRole('button', { name: 'Assign 1' })).toBeEnabled();
});

it('keeps the selection after an offline assignment fails', async () => {
  const app = await renderDispatch({ stops: [buildStop()] });
  await pressByRole('checkbox', /Sandpiper/);
  await pressByRole('button', 'Assign 1');
  await app.setConnected(false);
  await pressByRole('button', /Kim Tran/);
  expect(screen.getByRole('alert')).toHaveTextContent(/No signal/);

  await app.setConnected(true);
  await pressByRole('button', /Kim Tran/);

  expect(
    await screen.findByText('1 stop assigned to Kim Tran')
  ).toBeOnTheScreen();
});

it('shows the clock status, progress and next stop of a driver', async () => {
  await renderDispatch({
    stops: [
      buildAssignedStop(),
      buildAssignedStop({ id: 'stop-2', status: 'done' }),
    ],
    shifts: [buildShift({ open: true })],
  });

  expect(screen.getByRole('button', { name: /Marcus Reed/ })).toHaveTextContent(
    /Next: 214 Sandpiper Lane.*1\/2.*Clocked in/
  );
});

it('moves an unfinished stop under Overdue at midnight', async () => {
  const app = await renderApp({
    userId: 'office-1',
    documents: { stops: [buildStop()] },
    now: '2027-07-11T03:59:00.000Z',
  });

  await app.advanceTime(MINUTE_MS);

  expect(screen.getByText('Overdue · 1')).toBeOnTheScreen();
});

it('follows today once a chosen day has begun', async () => {
  const app = await renderApp({
    userId: 'office-1',
    now: '2027-07-11T03:59:00.000Z',
  });
  await chooseDate('2027-07-11');

  await app.advanceTime(MINUTE_MS);
  app.phone.clock.setNow('2027-07-12T03:59:00.000Z');
  await app.advanceTime(MINUTE_MS);

  expect(screen.getByText(/^Mon, Jul 12/)).toBeOnTheScreen();
});

it('loads the booking of a distant stop that is on neither of its dates', async () => {
  await renderDispatch({
    bookings: [
      buildBooking({ start_date: '2027-09-01', end_date: '2027-09-09' }),
    ],
    stops: [buildPickupStop({ date: '2027-09-04' })],
  });

  await chooseDate('2027-09-04');

  expect(
    await screen.findByRole('checkbox', { name: /214 Sandpiper Lane/ })
  ).toBeOnTheScreen();
});

it('shows no counts for a day that cannot load offline', async () => {
  const app = await renderDispatch({ stops: [buildPickupStop()] });
  await app.setConnected(false);

  await chooseDate('2027-07-17');

  expect(screen.getByText('No signal')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: '0 Open' })).toBeNull();
});

it('reassigns a stop from the Late list', async () => {
  await renderDispatch({
    stops: [buildAssignedStop({ window_start: '08:00', window_end: '09:00' })],
  });
  await pressByRole('button', '1 Late');

  await pressByRole('button', 'Select all, Marcus Reed');
  await pressByRole('button', 'Reassign 1');
  await pressByRole('button', /Kim Tran/);

  expect(screen.getByText('Kim Tran · 1')).toBeOnTheScreen();
});

it('lists a pending video with its driver', async () => {
  await renderDispatch({ videos: [buildVideo()] });

  await pressByRole('button', '1 Video pending');

  expect(
    screen.getByRole('button', { name: /Cart 42 · Check In/ })
  ).toHaveTextContent(/Jul 10, 9:41 AM · Marcus Reed/);
});
