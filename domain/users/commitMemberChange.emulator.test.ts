import { buildAssignedStop, buildShift, buildUser } from '@/test/builders';
import { createEmulatorCompany } from '@/test/emulators/createEmulatorCompany';
import { signInBackend } from '@/test/emulators/createEmulatorConnection';
import { createTestServer } from '@/test/harness/createTestServer';

import { commitMemberChange } from './commitMemberChange';

it('keeps one owner when one is demoted and the other deactivated concurrently', async () => {
  const company = await createEmulatorCompany({
    users: ['owner-1', 'owner-2'].map((id) => buildUser({ id, role: 'owner' })),
  });
  const context = {
    ...createTestServer(),
    database: company.database,
    company: company.documents.companies[0],
  };

  const results = await Promise.all([
    commitMemberChange(context, company.getId('owner-1'), () => ({
      role: 'office',
    })),
    commitMemberChange(context, company.getId('owner-2'), () => ({
      active: false,
    })),
  ]);

  const users = await company.listDocuments('users');
  expect(results.filter((result) => !result.ok)).toEqual([
    { ok: false, code: 'last_owner' },
  ]);
  expect(
    users.filter((user) => user.active && user.role === 'owner')
  ).toHaveLength(1);
});

describe('after an owner deactivates a signed-in driver', () => {
  let company;
  let driverBackend;

  beforeAll(async () => {
    company = await createEmulatorCompany({
      stops: [buildAssignedStop()],
      shifts: [buildShift({ clock_in: '2027-07-10T03:00:00.000Z' })],
    });
    driverBackend = await signInBackend(company, 'driver-1');
    const ownerBackend = await signInBackend(company, 'owner-1');
    await ownerBackend.executeCommand('setMemberActive', {
      user_id: company.getId('driver-1'),
      active: false,
    });
  });

  it("refuses the driver's commands", async () => {
    const result = await driverBackend.executeCommand('claimStop', {
      stop_id: company.getId('stop-1'),
    });

    expect(result).toEqual({ ok: false, code: 'forbidden' });
  });

  it("refuses the driver's reads", async () => {
    await expect(
      driverBackend.fetchDocument('bookings', company.getId('booking-1'))
    ).rejects.toMatchObject({ kind: 'permission_denied' });
  });

  it("has reopened the driver's stop and closed their shift", async () => {
    expect(await company.getDocument('stops', 'stop-1')).toMatchObject({
      status: 'open',
      driver_id: null,
    });
    expect(await company.getDocument('shifts', 'shift-1')).toMatchObject({
      open: false,
      closure: { reason: 'deactivated' },
    });
  });
});
