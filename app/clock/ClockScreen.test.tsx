import { fireEvent, screen } from '@testing-library/react-native';

import { createBlankDraft } from '@/domain/inspections/drafts';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/time/durations';
import { SHIFT_PAGE_SIZE } from '@/hooks/useShiftHistory';
import {
  NOW,
  buildAssignedStop,
  buildCompany,
  buildInspection,
  buildShift,
  buildTruck,
} from '@/test/builders';
import { buildDrive, driveTrack } from '@/test/gps/tracks';
import { openClockTab } from '@/test/ui/openClockTab';
import { pressByRole } from '@/test/ui/pressByRole';
import { runInAct } from '@/test/ui/runInAct';

function getInstantBefore(durationMs) {
  return new Date(Date.parse(NOW) - durationMs).toISOString();
}

describe('the card', () => {
  it('shows the open shift and offers no Clock In', async () => {
    await openClockTab({ documents: { shifts: [buildShift()] } });

    expect(screen.getByText('Clocked in since 7:30 AM')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Clock In' })).toBeNull();
  });

  it('adds up the shifts of today as time passes', async () => {
    const earlierShift = buildShift({
      id: 'shift-0',
      clock_in: getInstantBefore(5 * HOUR_MS),
      clock_out: getInstantBefore(4 * HOUR_MS),
    });
    const app = await openClockTab({
      documents: { shifts: [earlierShift, buildShift()] },
    });

    await app.advanceTime(2 * MINUTE_MS);

    expect(screen.getByLabelText('3:13 hours today')).toBeOnTheScreen();
  });

  it('shows live miles offline, and keeps them after clock-out and a restart', async () => {
    const app = await openClockTab();
    await app.setConnected(false);
    await pressByRole('button', 'Clock In');

    await runInAct(() => driveTrack(app.phone, buildDrive({ miles: 2 })));
    expect(screen.getByLabelText('2.0 miles today')).toBeOnTheScreen();
    await pressByRole('button', 'Clock Out');
    await app.restartApp();
    await pressByRole('tab', 'Clock');

    expect(screen.getByText('2.0 mi')).toBeOnTheScreen();
  });

  it('shows "Mileage incomplete" and no 0 when every fix is worse than 50 m', async () => {
    const app = await openClockTab();
    await pressByRole('button', 'Clock In');

    await runInAct(() => driveTrack(app.phone, buildDrive({ accuracyM: 65 })));
    await pressByRole('button', 'Clock Out');

    expect(
      screen.getByRole('button', { name: 'Saturday, July 10' })
    ).toHaveTextContent(/Mileage incomplete/);
    expect(screen.queryByText(/0\.0/)).toBeNull();
  });

  it('shows the hours of a shift that is still open after midnight', async () => {
    await openClockTab({
      documents: {
        shifts: [buildShift({ clock_in: '2027-07-10T03:00:00.000Z' })],
      },
    });

    expect(screen.getByText('Clocked in since Fri 11:00 PM')).toBeOnTheScreen();
    expect(screen.getByLabelText('10:41 hours this shift')).toBeOnTheScreen();
  });

  it('uses the date and time of the company on a phone in another time zone', async () => {
    await openClockTab({
      documents: {
        companies: [buildCompany({ timezone: 'Pacific/Kiritimati' })],
        shifts: [buildShift()],
      },
    });

    expect(screen.getByText('Clocked in since 1:30 AM')).toBeOnTheScreen();
    expect(
      screen.getByRole('button', { name: 'Sunday, July 11' })
    ).toBeOnTheScreen();
  });

  it('shows a storage error and stays clocked out', async () => {
    const consoleError = jest.spyOn(console, 'error').mockImplementation();
    const app = await openClockTab();
    app.services.keyValueStorage.faults.failsWrites = true;

    await pressByRole('button', 'Clock In');
    consoleError.mockRestore();

    expect(screen.getByText(/Couldn’t save on this phone/)).toBeOnTheScreen();
    expect(screen.getByText('You’re clocked out')).toBeOnTheScreen();
  });

  it.each([
    [12, 'Still working?'],
    [16, 'Forgot to clock out?'],
  ])('after %d hours asks "%s"', async (hours, expectedText) => {
    await openClockTab({
      documents: {
        shifts: [buildShift({ clock_in: getInstantBefore(hours * HOUR_MS) })],
      },
    });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe('Clock Out with an inspection in progress', () => {
  async function pressBlockedClockOut() {
    const app = await openClockTab({
      documents: { shifts: [buildShift()], stops: [buildAssignedStop()] },
    });
    await runInAct(() =>
      app.phone.session.drafts.saveDraft(
        createBlankDraft('draft-1', buildInspection())
      )
    );
    await pressByRole('button', 'Clock Out');
    return app;
  }

  it('opens the inspection on Resume, and leaves the shift open', async () => {
    const app = await pressBlockedClockOut();
    expect(
      screen.getByText(/Cart 42 · Check In is still in progress/)
    ).toBeOnTheScreen();

    await pressByRole('button', 'Resume');

    expect(
      screen.getByRole('checkbox', { name: 'Right cart' })
    ).toBeOnTheScreen();
    expect(app.database.listDocuments('shifts')).toMatchObject([
      { clock_out: null },
    ]);
  });

  it('clocks out on Discard', async () => {
    const app = await pressBlockedClockOut();

    await pressByRole('button', 'Discard');

    expect(app.database.listDocuments('shifts')).toMatchObject([
      { clock_out: NOW },
    ]);
  });
});

it('starts no new shift after a double tap on Clock Out', async () => {
  const app = await openClockTab({ documents: { shifts: [buildShift()] } });

  await pressByRole('button', 'Clock Out');
  await pressByRole('button', 'Clock In');

  expect(app.database.listDocuments('shifts')).toMatchObject([
    { clock_out: NOW },
  ]);
});

it('marks only the truck checks of today as done', async () => {
  const fields = { truck_id: 'truck-1', applied_at: NOW };
  const inspections = [
    buildInspection({ ...fields, kind: 'truck_morning' }),
    buildInspection({
      ...fields,
      id: 'inspection-2',
      kind: 'truck_eod',
      completed_at: getInstantBefore(DAY_MS),
    }),
  ];

  await openClockTab({ documents: { trucks: [buildTruck()], inspections } });

  expect(
    screen.getByLabelText('Morning truck check, Truck 1 · 9:41 AM')
  ).toBeOnTheScreen();
  expect(
    screen.getByLabelText('End of day truck check, Not done yet')
  ).toBeOnTheScreen();
});

describe('the history', () => {
  function buildDailyShifts(dayCount) {
    return Array.from({ length: dayCount }, (_, index) =>
      buildShift({
        id: `shift-${index}`,
        clock_in: getInstantBefore((index + 1) * DAY_MS),
        clock_out: getInstantBefore((index + 1) * DAY_MS - 8 * HOUR_MS),
      })
    );
  }

  it('is empty for a new driver', async () => {
    await openClockTab();

    expect(screen.getByText('No shifts yet')).toBeOnTheScreen();
  });

  it('totals each week', async () => {
    await openClockTab({ documents: { shifts: buildDailyShifts(9) } });

    expect(screen.getByText(/^48 h ·/)).toBeOnTheScreen();
    expect(screen.getByText(/^24 h ·/)).toBeOnTheScreen();
  });

  it('loads older shifts at the end of the list', async () => {
    await openClockTab({
      documents: { shifts: buildDailyShifts(SHIFT_PAGE_SIZE + 1) },
    });

    await runInAct(() =>
      fireEvent(screen.getByTestId('shift-history'), 'endReached')
    );

    expect(screen.getByText('Wednesday, June 9')).toBeOnTheScreen();
  });

  it('omits the total of a week that is only partly on an offline phone', async () => {
    const app = await openClockTab({
      documents: { shifts: buildDailyShifts(9) },
    });
    await app.advanceTime(MINUTE_MS);
    await app.setConnected(false);

    await app.restartApp();
    await pressByRole('tab', 'Clock');

    expect(screen.getByText('Last week')).toBeOnTheScreen();
    expect(screen.getAllByText(/^\d+ h ·/)).toHaveLength(1);
  });
});
