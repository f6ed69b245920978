import { buildAssignedStop, buildStop, buildStopEvent } from '@/test/builders';
import { createTestContext } from '@/test/harness/createTestContext';

import { releaseStop } from './releaseStop';

const INPUT = { stop_id: 'stop-1' };

it('reopens the stop and clears its driver and progress', async () => {
  const context = createTestContext({
    stops: [buildAssignedStop({ blocked_reason: 'no_access' })],
  });

  expect(await releaseStop(context, INPUT)).toEqual({ ok: true });
  expect(context.database.listDocuments('stops')).toEqual([buildStop()]);
});

it('notifies the other drivers and not the caller', async () => {
  const context = createTestContext({ stops: [buildAssignedStop()] });

  await releaseStop(context, INPUT);

  expect(context.database.listDocuments('notifications')).toMatchObject([
    { kind: 'open_stop', stop_id: 'stop-1', user_id: 'driver-2' },
  ]);
});

it('succeeds without a second notification when repeated', async () => {
  const context = createTestContext({ stops: [buildAssignedStop()] });
  await releaseStop(context, INPUT);

  expect(await releaseStop(context, INPUT)).toEqual({ ok: true });
  expect(context.database.listDocuments('notifications')).toHaveLength(1);
});

it('accepts an arrived stop whose arrival_undone event is not applied yet', async () => {
  const context = createTestContext({
    stops: [buildAssignedStop({ status: 'arrived' })],
    stop_events: [buildStopEvent({ kind: 'arrival_undone' })],
  });

  expect(await releaseStop(context, INPUT)).toEqual({ ok: true });
});

it.each([
  ['stop_arrived', { status: 'arrived' }],
  ['stop_reassigned', { driver_id: 'driver-2' }],
  ['stop_canceled', { status: 'canceled' }],
  ['stop_done', { status: 'done' }],
  ['not_found', { company_id: 'company-2' }],
])('returns %s for a stop with %j', async (code, fields) => {
  const stops = [buildAssignedStop(fields)];
  const context = createTestContext({ stops });

  expect(await releaseStop(context, INPUT)).toEqual({ ok: false, code });
  expect(context.database.listDocuments('stops')).toEqual(stops);
});
