import { screen } from '@testing-library/react-native';

import { navigationRef } from '@/app/navigation/navigationRef';
import { createBlankDraft } from '@/domain/inspections/drafts';
import {
  NOW,
  buildAssignedStop,
  buildInspection,
  buildShift,
  buildTruck,
} from '@/test/builders';
import { pressByRole } from '@/test/ui/pressByRole';
import { renderApp } from '@/test/ui/renderApp';
import { updateStop } from '@/test/ui/routeActions';
import { runInAct } from '@/test/ui/runInAct';

const DONE_STOP = buildAssignedStop({ status: 'done', completed_at: NOW });

function buildTruckCheck(kind, completedAt = NOW) {
  return buildInspection({
    kind,
    stop_id: null,
    truck_id: 'truck-1',
    completed_at: completedAt,
    applied_at: completedAt,
  });
}

function renderDay(documents) {
  return renderApp({
    documents: {
      trucks: [buildTruck()],
      stops: [buildAssignedStop()],
      ...documents,
    },
  });
}

function saveDraft(app) {
  const draft = createBlankDraft('draft-1', buildInspection());
  return runInAct(() => app.phone.session.drafts.saveDraft(draft));
}

it('offers the morning check when the last one was yesterday in the company time zone', async () => {
  await renderDay({
    inspections: [buildTruckCheck('truck_morning', '2027-07-10T03:00:00.000Z')],
  });

  await pressByRole('button', 'Start check');

  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: 'TruckCheck',
    params: { kind: 'truck_morning' },
  });
});

it('offers the next stop after the morning check', async () => {
  await renderDay({ inspections: [buildTruckCheck('truck_morning')] });

  await pressByRole('button', 'Start Check In');

  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: 'CartInspection',
    params: { stopId: 'stop-1' },
  });
});

it('offers the next stop when the driver skips the morning check', async () => {
  await renderDay();

  await pressByRole('button', 'Not now');

  expect(
    screen.getByText('Next · Drop-off · 10:00–11:00 AM')
  ).toBeOnTheScreen();
});

it('opens directions to the next stop', async () => {
  const app = await renderDay({ trucks: [] });

  await pressByRole('button', 'Directions');

  expect(app.services.links.openDirections).toHaveBeenCalledWith(
    '214 Sandpiper Lane, Oak Island'
  );
});

it('offers Resume once for a draft of the next stop, after a restart', async () => {
  const app = await renderDay({ trucks: [] });
  await saveDraft(app);

  await app.restartApp();

  expect(screen.getByRole('button', { name: /^Resume/ })).toHaveAccessibleName(
    'Resume Check In'
  );
});

it('offers Resume for a draft whose stop was reassigned', async () => {
  const app = await renderDay();
  await saveDraft(app);

  await updateStop(app, 'stop-1', { driver_id: 'driver-2' });

  expect(
    screen.getByRole('button', { name: 'Resume Cart 42 · Check In' })
  ).toBeOnTheScreen();
});

it('offers the end-of-day check after the last stop', async () => {
  await renderDay({ stops: [DONE_STOP] });

  expect(screen.getByText('End-of-day truck check')).toBeOnTheScreen();
});

it('clocks out after the end-of-day check', async () => {
  const app = await renderDay({
    stops: [DONE_STOP],
    inspections: [buildTruckCheck('truck_eod')],
    shifts: [buildShift({ open: true })],
  });

  await pressByRole('button', 'Clock Out');

  expect(app.database.listDocuments('shifts')).toMatchObject([
    { clock_out: NOW },
  ]);
});

it('stays clocked in after a double tap on "Not now"', async () => {
  const app = await renderDay({ stops: [DONE_STOP], shifts: [buildShift()] });

  await pressByRole('button', 'Not now');
  await pressByRole('button', 'Clock Out');

  expect(app.database.listDocuments('shifts')).toMatchObject([
    { clock_out: null },
  ]);
});
