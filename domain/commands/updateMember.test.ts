import { executeCommand } from '@/domain/server/executeCommand';
import {
  COMPANY_ID,
  buildAssignedStop,
  buildShift,
  buildUser,
} from '@/test/builders';
import { createTestContext } from '@/test/harness/createTestContext';

import { updateMember } from './updateMember';

const PROFILE = { full_name: 'Marcus J. Reed', phone: '+19105550142' };
const OWNER = buildUser({ id: 'owner-1', role: 'owner' });
const DRIVER_WORK = { stops: [buildAssignedStop()], shifts: [buildShift()] };

it('changes only the name and phone when no role is given', async () => {
  const context = createTestContext({}, 'owner-1');

  await updateMember(context, { ...PROFILE, user_id: 'driver-1' });

  expect(await context.database.get('users', 'driver-1')).toEqual(
    buildUser(PROFILE)
  );
});

it("keeps a driver's stops and shift when the role is unchanged", async () => {
  const context = createTestContext(DRIVER_WORK, 'owner-1');

  await updateMember(context, {
    ...PROFILE,
    user_id: 'driver-1',
    role: 'driver',
  });

  expect(context.database.listDocuments('stops')).toEqual(DRIVER_WORK.stops);
  expect(context.database.listDocuments('shifts')).toEqual(DRIVER_WORK.shifts);
});

it('reopens the stops and closes the shift of a driver who gets another role', async () => {
  const context = createTestContext(DRIVER_WORK, 'owner-1');

  await updateMember(context, {
    ...PROFILE,
    user_id: 'driver-1',
    role: 'office',
  });

  expect(await context.database.get('stops', 'stop-1')).toMatchObject({
    status: 'open',
    driver_id: null,
  });
  expect(await context.database.get('shifts', 'shift-1')).toMatchObject({
    open: false,
  });
});

it.each([
  ['office-1', 'driver', true],
  ['driver-1', 'owner', false],
])(
  'gives %s the notification default of the role %s',
  async (userId, role, isEnabled) => {
    const context = createTestContext({}, 'owner-1');

    await updateMember(context, { ...PROFILE, user_id: userId, role });

    expect(await context.database.get('users', userId)).toMatchObject({
      role,
      notifications_enabled: isEnabled,
    });
  }
);

it.each([
  ['deactivated', { active: false }],
  ['in another company', { company_id: 'company-2' }],
])(
  'returns last_owner for a demotion when the other owner is %s',
  async (_description, fields) => {
    const context = createTestContext(
      { users: [OWNER, { ...OWNER, id: 'owner-2', ...fields }] },
      'owner-1'
    );

    const result = await updateMember(context, {
      ...PROFILE,
      user_id: 'owner-1',
      role: 'office',
    });

    expect(result).toEqual({ ok: false, code: 'last_owner' });
    expect(await context.database.get('users', 'owner-1')).toEqual(OWNER);
  }
);

it('demotes one of two owners', async () => {
  const context = createTestContext(
    { users: [OWNER, { ...OWNER, id: 'owner-2' }] },
    'owner-1'
  );

  await updateMember(context, {
    ...PROFILE,
    user_id: 'owner-1',
    role: 'office',
  });

  expect(await context.database.get('users', 'owner-1')).toMatchObject({
    role: 'office',
  });
});

it('renames the last owner', async () => {
  const context = createTestContext({}, 'owner-1');

  await updateMember(context, {
    ...PROFILE,
    user_id: 'owner-1',
    role: 'owner',
  });

  expect(await context.database.get('users', 'owner-1')).toMatchObject(PROFILE);
});

it('ignores a company_id, an active flag and a plan in the input', async () => {
  const context = createTestContext({}, 'owner-1');
  const token = { uid: 'owner-1', role: 'owner', company_id: COMPANY_ID };

  await executeCommand(context, token, 'updateMember', {
    ...PROFILE,
    user_id: 'driver-1',
    company_id: 'company-2',
    active: false,
    plan: 'pro',
  });

  expect(await context.database.get('users', 'driver-1')).toEqual(
    buildUser(PROFILE)
  );
});
