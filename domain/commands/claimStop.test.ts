import { buildAssignedStop, buildStop } from '@/test/builders';
import { createTestContext } from '@/test/harness/createTestContext';

import { claimStop } from './claimStop';

const INPUT = { stop_id: 'stop-1' };

it('assigns an open stop to the caller', async () => {
  const context = createTestContext({ stops: [buildStop()] });

  expect(await claimStop(context, INPUT)).toEqual({ ok: true });
  expect(context.database.listDocuments('stops')).toEqual([
    buildAssignedStop(),
  ]);
});

it('renumbers only the stops of the caller on that date', async () => {
  const laterWindow = { window_start: '14:00', window_end: '15:00' };
  const context = createTestContext({
    stops: [
      buildStop(),
      buildAssignedStop({ ...laterWindow, id: 'own' }),
      buildAssignedStop({
        ...laterWindow,
        id: 'other-date',
        date: '2027-07-11',
      }),
      buildAssignedStop({
        ...laterWindow,
        id: 'other-driver',
        driver_id: 'driver-2',
      }),
    ],
  });

  await claimStop(context, INPUT);

  const renumberedStops = context.database
    .listDocuments('stops')
    .filter((stop) => stop.sequence !== 1);
  expect(renumberedStops).toMatchObject([{ id: 'own', sequence: 2 }]);
});

it('succeeds without a change when the caller already holds the stop', async () => {
  const stops = [buildAssignedStop({ status: 'arrived' })];
  const context = createTestContext({ stops });

  expect(await claimStop(context, INPUT)).toEqual({ ok: true });
  expect(context.database.listDocuments('stops')).toEqual(stops);
});

it.each([
  ['stop_already_claimed', { status: 'assigned', driver_id: 'driver-2' }],
  ['stop_already_claimed', { status: 'arrived', driver_id: 'driver-2' }],
  ['stop_canceled', { status: 'canceled' }],
  ['stop_done', { status: 'done' }],
  ['not_found', { company_id: 'company-2' }],
])('returns %s for a stop with %j', async (code, fields) => {
  const stops = [buildStop(fields)];
  const context = createTestContext({ stops });

  expect(await claimStop(context, INPUT)).toEqual({ ok: false, code });
  expect(context.database.listDocuments('stops')).toEqual(stops);
});

it('returns forbidden when the caller was deactivated after the request began', async () => {
  const context = createTestContext({ stops: [buildStop()] });
  await context.database.runTransaction(async (transaction) =>
    transaction.update('users', 'driver-1', { active: false })
  );

  expect(await claimStop(context, INPUT)).toEqual({
    ok: false,
    code: 'forbidden',
  });
});
