import { screen } from '@testing-library/react-native';

import { NOW, buildAssignedStop, buildShift } from '@/test/builders';
import { buildDrive, driveTrack } from '@/test/gps/tracks';
import { openClockTab } from '@/test/ui/openClockTab';
import { pressByRole } from '@/test/ui/pressByRole';
import { renderApp } from '@/test/ui/renderApp';
import { runInAct } from '@/test/ui/runInAct';

async function openShift(documents) {
  const app = await renderApp({ documents });
  await app.openScreen('ShiftDetail', { shiftId: 'shift-1' });
}

it('lists the stops that the driver completed during the shift', async () => {
  const fields = {
    status: 'done',
    completed_by: 'driver-1',
    completed_at: '2027-07-10T13:00:00.000Z',
  };
  const stops = [
    buildAssignedStop({ ...fields, arrived_at: '2027-07-10T12:52:00.000Z' }),
    buildAssignedStop({
      ...fields,
      id: 'earlier-stop',
      completed_at: '2027-07-10T10:00:00.000Z',
    }),
    buildAssignedStop({
      ...fields,
      id: 'other-stop',
      completed_by: 'driver-2',
    }),
  ];

  await openShift({ shifts: [buildShift({ clock_out: NOW })], stops });

  expect(screen.getByText('1 done')).toBeOnTheScreen();
  expect(screen.getByText('Arrived 8:52 AM · Done 9:00 AM')).toBeOnTheScreen();
});

it('draws the path of points that are not sent yet', async () => {
  const app = await openClockTab();
  await app.setConnected(false);
  await pressByRole('button', 'Clock In');
  await runInAct(() => driveTrack(app.phone, buildDrive()));

  await pressByRole('button', /miles today/);

  expect(screen.getByLabelText('Drawing of the path driven')).toBeOnTheScreen();
});

it('shows the driver a correction with its author, reason and the original times', async () => {
  const correction = {
    clock_in: '2027-07-10T11:00:00.000Z',
    clock_out: NOW,
    reason: 'Loaded early',
    corrected_by: 'owner-1',
    corrected_by_name: 'June Avery',
    corrected_at: NOW,
  };

  await openShift({
    shifts: [buildShift({ clock_out: NOW, corrections: [correction] })],
  });

  expect(
    screen.getByText('Corrected by June Avery on Jul 10')
  ).toBeOnTheScreen();
  expect(screen.getByText(/Loaded early/)).toBeOnTheScreen();
  expect(screen.getByText('7:30 AM – 9:41 AM')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Correct times' })).toBeNull();
});

it('does not show a driver the shift of another driver', async () => {
  await openShift({ shifts: [buildShift({ user_id: 'driver-2' })] });

  expect(screen.getByText('Shift not found')).toBeOnTheScreen();
});
