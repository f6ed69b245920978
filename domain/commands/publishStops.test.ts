import { buildAssignedStop, buildStop } from '@/test/builders';
import { createTestContext } from '@/test/harness/createTestContext';

import { publishStops } from './publishStops';

const INPUT = { stop_ids: ['stop-1'] };

function createOfficeContext(stopFields = {}) {
  return createTestContext(
    { stops: [buildAssignedStop(stopFields)] },
    'office-1'
  );
}

it('reopens a blocked stop', async () => {
  const context = createOfficeContext({ blocked_reason: 'no_access' });

  expect(await publishStops(context, INPUT)).toEqual({
    ok: true,
    stop_count: 1,
  });
  expect(context.database.listDocuments('stops')).toEqual([buildStop()]);
});

it('tells the previous driver only that the stop left their route', async () => {
  const context = createOfficeContext();

  await publishStops(context, INPUT);

  const notifications = context.database.listDocuments('notifications');
  expect(
    notifications.map(({ user_id, kind }) => `${user_id} ${kind}`).sort()
  ).toEqual(['driver-1 unassigned', 'driver-2 open_stop']);
});

it('writes its notifications once when it is repeated', async () => {
  const context = createOfficeContext();

  await publishStops(context, INPUT);
  await publishStops(context, INPUT);

  expect(context.database.listDocuments('notifications')).toHaveLength(2);
});

it.each([
  ['stops_finished', { status: 'done' }],
  ['stops_finished', { status: 'canceled' }],
  ['not_found', { company_id: 'company-2' }],
])('returns %s and keeps a stop with %j', async (code, stopFields) => {
  const context = createOfficeContext(stopFields);

  expect(await publishStops(context, INPUT)).toEqual({ ok: false, code });
  expect(context.database.listDocuments('stops')).toEqual([
    buildAssignedStop(stopFields),
  ]);
});
