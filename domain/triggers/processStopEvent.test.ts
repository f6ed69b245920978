import { NOW, buildAssignedStop, buildStopEvent } from '@/test/builders';
import { createTestServer } from '@/test/harness/createTestServer';

import { processStopEvent } from './processStopEvent';

const EARLIER = '2027-07-10T13:30:00.000Z';
const ARRIVAL = buildStopEvent({ id: 'arrival', occurred_at: EARLIER });
const UNDO = buildStopEvent({ id: 'undo', kind: 'arrival_undone' });
const BLOCKED = buildStopEvent({
  id: 'blocked',
  kind: 'blocked',
  reason: 'no_access',
  note: 'Gate is chained',
});

async function processEvents(stopFields, events) {
  const server = createTestServer({
    stops: [buildAssignedStop(stopFields)],
    stop_events: events,
  });
  for (const event of events) await processStopEvent(server, event.id);
  return {
    server,
    stop: await server.database.get('stops', 'stop-1'),
    alerts: server.database.listDocuments('alerts'),
  };
}

it('marks the stop arrived at the time of the event', async () => {
  const { stop } = await processEvents({}, [ARRIVAL]);

  expect(stop).toMatchObject({ status: 'arrived', arrived_at: EARLIER });
});

it.each([
  ['in order', [ARRIVAL, UNDO]],
  ['out of order', [UNDO, ARRIVAL]],
])('undoes an arrival when the triggers run %s', async (_, events) => {
  const { stop } = await processEvents({}, events);

  expect(stop).toMatchObject({ status: 'assigned', arrived_at: null });
});

it('adds an earlier arrival to a done stop without reopening it', async () => {
  const { stop } = await processEvents({ status: 'done', completed_at: NOW }, [
    ARRIVAL,
  ]);

  expect(stop).toMatchObject({ status: 'done', arrived_at: EARLIER });
});

it('returns a blocked stop to assigned', async () => {
  const { stop } = await processEvents({}, [ARRIVAL, BLOCKED]);

  expect(stop).toMatchObject({
    status: 'assigned',
    blocked_reason: 'no_access',
  });
});

it('raises an alert with the reason and note of a blocked event', async () => {
  const { alerts } = await processEvents({}, [ARRIVAL, BLOCKED]);

  expect(alerts).toMatchObject([
    {
      user_id: 'driver-1',
      resolved_at: null,
      details: {
        kind: 'stop_blocked',
        stop_id: 'stop-1',
        reason: 'no_access',
        note: 'Gate is chained',
      },
    },
  ]);
});

it('does not reopen a resolved alert when the trigger is redelivered', async () => {
  const { server, alerts } = await processEvents({}, [BLOCKED]);
  await server.database.runTransaction(async (transaction) =>
    transaction.update('alerts', alerts[0].id, { resolved_at: NOW })
  );

  await processStopEvent(server, BLOCKED.id);

  expect(server.database.listDocuments('alerts')).toMatchObject([
    { resolved_at: NOW },
  ]);
});

it('raises the alert without changing a stop that was reassigned', async () => {
  const { stop, alerts } = await processEvents({ driver_id: 'driver-2' }, [
    BLOCKED,
  ]);

  expect(stop.blocked_reason).toBeNull();
  expect(alerts).toHaveLength(1);
});

it.each([
  { status: 'canceled' },
  { status: 'done', completed_at: EARLIER },
  { company_id: 'company-2' },
])('ignores a blocked event for a stop with %j', async (fields) => {
  const { stop, alerts } = await processEvents(fields, [BLOCKED]);

  expect(stop).toEqual(buildAssignedStop(fields));
  expect(alerts).toEqual([]);
});

it('sets applied_at on an event whose stop does not exist', async () => {
  const { server } = await processEvents({}, [
    buildStopEvent({ stop_id: 'unknown' }),
  ]);

  expect(server.database.listDocuments('stop_events')).toMatchObject([
    { applied_at: NOW },
  ]);
});
