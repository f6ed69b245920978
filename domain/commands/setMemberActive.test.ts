import {
  NOW,
  buildAssignedStop,
  buildShift,
  buildStop,
  buildUser,
  buildVideo,
} from '@/test/builders';
import { createTestContext } from '@/test/harness/createTestContext';

import { setMemberActive } from './setMemberActive';

const OWNER = buildUser({ id: 'owner-1', role: 'owner' });
const DEACTIVATION = { user_id: 'driver-1', active: false };

async function deactivateDriver(documents) {
  const context = createTestContext(documents, 'owner-1');
  const result = await setMemberActive(context, DEACTIVATION);
  return { context, database: context.database, result };
}

it('clears the active flag and the push token', async () => {
  const { database } = await deactivateDriver({
    users: [OWNER, buildUser({ push_token: 'token-1', push_platform: 'ios' })],
  });

  expect(await database.get('users', 'driver-1')).toMatchObject(
    buildUser({ active: false })
  );
});

it("reopens the driver's overdue, arrived and future stops", async () => {
  const plans = [
    { id: 'overdue', date: '2027-07-01' },
    { id: 'arrived' },
    { id: 'future', date: '2027-09-01' },
  ];

  const { database } = await deactivateDriver({
    stops: [
      buildAssignedStop({ ...plans[0], blocked_reason: 'other' }),
      buildAssignedStop({ ...plans[1], status: 'arrived', arrived_at: NOW }),
      buildAssignedStop(plans[2]),
    ],
  });

  expect(database.listDocuments('stops')).toEqual(plans.map(buildStop));
});

it("keeps done stops, other drivers' stops and pending videos", async () => {
  const stops = [
    buildAssignedStop({ status: 'done' }),
    buildAssignedStop({ id: 'stop-2', driver_id: 'driver-2' }),
  ];

  const { database } = await deactivateDriver({
    stops,
    videos: [buildVideo()],
  });

  expect(database.listDocuments('stops')).toEqual(stops);
  expect(database.listDocuments('videos')).toEqual([buildVideo()]);
});

it('notifies the other drivers of the reopened stops that are due by tomorrow', async () => {
  const { database } = await deactivateDriver({
    stops: ['2027-07-12', '2027-07-11', '2027-07-10'].map((date) =>
      buildAssignedStop({ id: date, date })
    ),
  });

  expect(database.listDocuments('notifications')).toMatchObject([
    {
      user_id: 'driver-2',
      kind: 'open_stop',
      stop_count: 2,
      date: '2027-07-10',
    },
  ]);
});

it('does not notify the caller of the reopened stops', async () => {
  const { database } = await deactivateDriver({
    users: [{ ...OWNER, notifications_enabled: true }, buildUser()],
    stops: [buildAssignedStop()],
  });

  expect(database.listDocuments('notifications')).toEqual([]);
});

it('closes and flags an open shift', async () => {
  const { database } = await deactivateDriver({ shifts: [buildShift()] });

  expect(await database.get('shifts', 'shift-1')).toMatchObject({
    open: false,
    flag: 'deactivated',
    minutes: 131,
  });
});

it('writes no second notification or alert when repeated', async () => {
  const { context, database } = await deactivateDriver({
    stops: [buildAssignedStop()],
    shifts: [buildShift()],
  });

  expect(await setMemberActive(context, DEACTIVATION)).toEqual({ ok: true });
  expect(database.listDocuments('notifications')).toHaveLength(1);
  expect(database.listDocuments('alerts')).toHaveLength(1);
});

it('reactivates a member and leaves their former stops open', async () => {
  const { context, database } = await deactivateDriver({
    stops: [buildAssignedStop()],
  });

  await setMemberActive(context, { user_id: 'driver-1', active: true });

  expect(await database.get('users', 'driver-1')).toMatchObject(buildUser());
  expect(database.listDocuments('stops')).toEqual([buildStop()]);
});

it('returns last_owner for the only active owner', async () => {
  const context = createTestContext({}, 'owner-1');

  const result = await setMemberActive(context, {
    user_id: 'owner-1',
    active: false,
  });

  expect(result).toEqual({ ok: false, code: 'last_owner' });
});

it("returns not_found for another company's member", async () => {
  const { database, result } = await deactivateDriver({
    users: [OWNER, buildUser({ company_id: 'company-2' })],
  });

  expect(result).toEqual({ ok: false, code: 'not_found' });
  expect(await database.get('users', 'driver-1')).toMatchObject({
    active: true,
  });
});
