import {
  NOW,
  buildAssignedStop,
  buildBooking,
  buildStop,
  buildStopEvent,
} from '@/test/builders';
import { flushTasks } from '@/test/fakes/createFakeClock';
import { buildFix, buildParkedFixes, driveTrack } from '@/test/gps/tracks';
import { createClockedInPhone } from '@/test/harness/createClockedInPhone';

async function driveToStop(fixes, documents = {}) {
  const phone = await createClockedInPhone({
    documents: { stops: [buildAssignedStop()], ...documents },
  });
  await driveTrack(phone, fixes);
  await flushTasks();
  return phone;
}

function getStop(phone) {
  return phone.getData().stops['stop-1'];
}

it('marks the time of the first fix within 150 m', async () => {
  const fixes = [151, 149, 20].map((northM, index) =>
    buildFix({ northM, elapsedS: 5 * index })
  );

  const phone = await driveToStop(fixes);

  expect(getStop(phone)).toMatchObject({
    status: 'arrived',
    arrived_at: fixes[1].recorded_at,
  });
});

it('sends one event while the driver stays at the stop', async () => {
  const phone = await driveToStop(buildParkedFixes(120));

  expect(phone.database.listDocuments('stop_events')).toHaveLength(1);
});

it('keeps the location task running while the arrival is being sent', async () => {
  const { services } = await driveToStop([]);
  const onTaskEnd = jest.fn();
  services.server.setFault('stalled');

  void services.location.deliverFixes([buildFix()]).then(onTaskEnd);
  await flushTasks();

  expect(onTaskEnd).not.toHaveBeenCalled();
});

it('marks the arrival offline, and sends it after reconnecting', async () => {
  const phone = await driveToStop([]);
  await phone.setConnected(false);

  await driveTrack(phone, [buildFix()]);
  expect(getStop(phone).arrived_at).toBe(NOW);
  await phone.setConnected(true);

  expect(await phone.database.get('stops', 'stop-1')).toMatchObject({
    status: 'arrived',
    arrived_at: NOW,
  });
});

it.each([
  [150, 'arrived'],
  [151, 'assigned'],
])(
  'with a fix accurate to %d m leaves the stop %s',
  async (accuracyM, expectedStatus) => {
    expect(getStop(await driveToStop([buildFix({ accuracyM })])).status).toBe(
      expectedStatus
    );
  }
);

it('marks two stops at one address', async () => {
  const phone = await driveToStop([buildFix()], {
    stops: [
      buildAssignedStop(),
      buildAssignedStop({ id: 'stop-2', sequence: 2 }),
    ],
  });

  expect(phone.database.listDocuments('stops')).toMatchObject([
    { arrived_at: NOW },
    { arrived_at: NOW },
  ]);
});

it('dates the arrival now when the fix is timed ahead of the phone', async () => {
  const phone = await driveToStop([]);

  await phone.services.location.deliverFixes([buildFix({ elapsedS: 90 })]);

  expect(getStop(phone).arrived_at).toBe(NOW);
});

it('marks an overdue stop', async () => {
  const phone = await driveToStop([buildFix()], {
    stops: [buildAssignedStop({ date: '2027-07-09' })],
  });

  expect(getStop(phone).status).toBe('arrived');
});

it.each([
  ['an open stop', buildStop()],
  ['a stop of another driver', buildAssignedStop({ driver_id: 'driver-2' })],
  ['a stop dated tomorrow', buildAssignedStop({ date: '2027-07-11' })],
])('does not mark %s', async (_description, stop) => {
  const phone = await driveToStop([buildFix()], { stops: [stop] });

  expect(phone.database.listDocuments('stop_events')).toEqual([]);
});

it('does not treat a stop without coordinates as 0,0', async () => {
  const phone = await driveToStop([{ ...buildFix(), lat: 0, lng: 0 }], {
    bookings: [buildBooking({ lat: null, lng: null })],
  });

  expect(getStop(phone).status).toBe('assigned');
});

describe.each([
  { kind: 'arrival_undone' },
  { kind: 'blocked', reason: 'guest_absent' },
])('after the event $kind', (eventFields) => {
  async function undoArrival() {
    const phone = await driveToStop([buildFix()]);
    await phone.session.outbox.enqueueRecord({
      kind: 'stop_event',
      event: buildStopEvent({
        ...eventFields,
        occurred_at: '2027-07-10T13:41:10.000Z',
      }),
    });
    return phone;
  }

  it('does not mark the stop again for scatter at the edge of the radius', async () => {
    const phone = await undoArrival();

    await driveTrack(phone, [
      buildFix({ elapsedS: 20, northM: 160, accuracyM: 20 }),
      buildFix({ elapsedS: 25, northM: 140 }),
    ]);

    expect(getStop(phone)).toMatchObject({
      status: 'assigned',
      arrived_at: null,
    });
  });

  it('marks the stop again when the driver has left and returns, across a restart', async () => {
    const phone = await undoArrival();
    const returnFix = buildFix({ elapsedS: 120 });

    await driveTrack(phone, [buildFix({ elapsedS: 60, northM: 400 })]);
    await phone.restartApp();
    await driveTrack(phone, [returnFix]);

    expect(getStop(phone)).toMatchObject({
      status: 'arrived',
      arrived_at: returnFix.recorded_at,
    });
  });
});
