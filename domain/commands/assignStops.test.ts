import { MAX_STOPS_PER_ASSIGNMENT } from '@/domain/validation/limits';
import {
  NOW,
  buildAssignedStop,
  buildPickupStop,
  buildStop,
  buildUser,
} from '@/test/builders';
import { buildBusyDay } from '@/test/builders/dispatch';
import { createTestContext } from '@/test/harness/createTestContext';

import { assignStops, assignStopsCommand } from './assignStops';

const INPUT = { stop_ids: ['stop-1'], driver_id: 'driver-1' };

function createOfficeContext(stops, driverFields = {}) {
  const users = [
    buildUser(driverFields),
    buildUser({ id: 'driver-2' }),
    buildUser({ id: 'office-1', role: 'office' }),
  ];
  return createTestContext({ stops, users }, 'office-1');
}

function getSequences({ database }) {
  return Object.fromEntries(
    database.listDocuments('stops').map((stop) => [stop.id, stop.sequence])
  );
}

it('inserts a stop into the route by its window', async () => {
  const context = createOfficeContext([
    buildAssignedStop({ id: 'early', window_start: '08:00' }),
    buildAssignedStop({
      id: 'late',
      sequence: 2,
      window_start: '15:00',
      window_end: '16:00',
    }),
    buildStop(),
  ]);

  await assignStops(context, INPUT);

  expect(getSequences(context)).toEqual({ early: 1, 'stop-1': 2, late: 3 });
});

it('numbers each date separately', async () => {
  const context = createOfficeContext([buildStop(), buildPickupStop()]);

  await assignStops(context, { ...INPUT, stop_ids: ['stop-1', 'pickup-1'] });

  expect(getSequences(context)).toEqual({ 'stop-1': 1, 'pickup-1': 1 });
});

it('writes one notification for 15 stops', async () => {
  const documents = buildBusyDay(15);
  const context = createTestContext(documents, 'office-1');

  await assignStops(context, {
    ...INPUT,
    stop_ids: documents.stops.map((stop) => stop.id),
  });

  expect(context.database.listDocuments('notifications')).toMatchObject([
    { kind: 'assigned', user_id: 'driver-1', stop_count: 15 },
  ]);
});

it('changes nothing when it is repeated', async () => {
  const context = createOfficeContext([buildStop()]);
  await assignStops(context, INPUT);
  const stops = context.database.listDocuments('stops');

  expect(await assignStops(context, INPUT)).toEqual({
    ok: true,
    stop_count: 1,
  });
  expect(context.database.listDocuments('stops')).toEqual(stops);
  expect(context.database.listDocuments('notifications')).toHaveLength(1);
});

it('counts a duplicated id once', async () => {
  const context = createOfficeContext([buildStop()]);

  expect(
    await assignStops(context, { ...INPUT, stop_ids: ['stop-1', 'stop-1'] })
  ).toEqual({ ok: true, stop_count: 1 });
});

it('clears the arrival of a reassigned stop', async () => {
  const context = createOfficeContext([
    buildAssignedStop({
      driver_id: 'driver-2',
      status: 'arrived',
      arrived_at: NOW,
    }),
  ]);

  await assignStops(context, INPUT);

  expect(context.database.listDocuments('stops')).toEqual([
    buildAssignedStop(),
  ]);
});

it('notifies the driver who loses a stop', async () => {
  const context = createOfficeContext([
    buildAssignedStop({ driver_id: 'driver-2' }),
  ]);

  await assignStops(context, INPUT);

  expect(context.database.listDocuments('notifications')).toContainEqual(
    expect.objectContaining({ kind: 'unassigned', user_id: 'driver-2' })
  );
});

it('unblocks a stop that is assigned to its own driver again', async () => {
  const context = createOfficeContext([
    buildAssignedStop({ blocked_reason: 'no_access' }),
  ]);

  await assignStops(context, INPUT);

  expect(context.database.listDocuments('stops')).toEqual([
    buildAssignedStop(),
  ]);
});

it('sends no unassigned notification to a driver who keeps a blocked stop', async () => {
  const context = createOfficeContext([
    buildAssignedStop({ blocked_reason: 'no_access' }),
  ]);

  await assignStops(context, INPUT);

  expect(context.database.listDocuments('notifications')).toMatchObject([
    { kind: 'assigned' },
  ]);
});

it.each(['done', 'canceled'])(
  'skips a %s stop and assigns the others',
  async (status) => {
    const finishedStop = buildStop({ id: 'finished', status });
    const context = createOfficeContext([buildStop(), finishedStop]);

    const result = await assignStops(context, {
      ...INPUT,
      stop_ids: ['stop-1', 'finished'],
    });

    expect(result).toEqual({ ok: true, stop_count: 1 });
    expect(await context.database.get('stops', 'finished')).toEqual(
      finishedStop
    );
  }
);

it('returns stops_finished when every stop is done', async () => {
  const context = createOfficeContext([buildStop({ status: 'done' })]);

  expect(await assignStops(context, INPUT)).toEqual({
    ok: false,
    code: 'stops_finished',
  });
});

it.each([
  ['driver_unavailable', { active: false }],
  ['driver_unavailable', { role: 'office' }],
  ['not_found', { company_id: 'company-2' }],
])('returns %s for an assignee with %j', async (code, driverFields) => {
  const context = createOfficeContext([buildStop()], driverFields);

  expect(await assignStops(context, INPUT)).toEqual({ ok: false, code });
});

it('assigns nothing when one stop belongs to another company', async () => {
  const context = createOfficeContext([
    buildStop(),
    buildStop({ id: 'foreign', company_id: 'company-2' }),
  ]);

  const result = await assignStops(context, {
    ...INPUT,
    stop_ids: ['stop-1', 'foreign'],
  });

  expect(result).toEqual({ ok: false, code: 'not_found' });
  expect(getSequences(context)).toEqual({ 'stop-1': 0, foreign: 0 });
});

it.each([0, MAX_STOPS_PER_ASSIGNMENT + 1])(
  'rejects %i stop ids',
  async (length) => {
    const input = {
      ...INPUT,
      stop_ids: Array.from({ length }, (_, index) => `stop-${index}`),
    };

    await expect(
      assignStopsCommand.schema.validate(input)
    ).rejects.toMatchObject({ path: 'stop_ids' });
  }
);
