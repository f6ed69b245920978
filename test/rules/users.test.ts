import { NOW, buildNotification, buildUser } from '@/test/builders';

import { CALLERS, MEMBERS, setUpRules } from './setUpRules';

const { getClient, listAllowedCallers, storeDocuments } = setUpRules();

const SETTINGS = {
  push_token: 'a1b2c3',
  push_platform: 'ios',
  notifications_enabled: false,
};

describe('users', () => {
  it('allows every signed-in account to get its own document', async () => {
    expect(
      await listAllowedCallers((client, callerId) =>
        client.canGet('users', callerId)
      )
    ).toEqual(CALLERS.filter((callerId) => callerId !== 'signed-out'));
  });

  it('allows only active members to write their own settings', async () => {
    expect(
      await listAllowedCallers((client, callerId) =>
        client.canWrite('users', SETTINGS, callerId)
      )
    ).toEqual([...MEMBERS, 'other-company-owner']);
  });

  it("denies writing another user's settings", async () => {
    expect(
      await listAllowedCallers((client) =>
        client.canWrite('users', SETTINGS, 'driver-1')
      )
    ).toEqual(['driver-1']);
  });

  it('denies an account the creation of its own document', async () => {
    const user = buildUser({ id: 'no-user-document', role: 'owner' });

    expect(await getClient(user.id).canWrite('users', user)).toBe(false);
  });

  it.each([
    ['office', 'owner'],
    ['owner', 'driver'],
  ])(
    "denies everyone a change of the %s user's role to %s",
    async (userId, role) => {
      expect(
        await listAllowedCallers((client) =>
          client.canWrite('users', { role }, userId)
        )
      ).toEqual([]);
    }
  );

  it('denies everyone the reactivation of a user', async () => {
    expect(
      await listAllowedCallers((client) =>
        client.canWrite('users', { active: true }, 'deactivated-driver')
      )
    ).toEqual([]);
  });

  it.each([
    { company_id: 'company-2' },
    { full_name: 'Other Name' },
    { email: 'other@example.com' },
    { claimed_push_token: 'a1b2c3' },
    { push_token: 42 },
    { push_platform: 'web' },
    { notifications_enabled: 'yes' },
  ])("denies %j in one's own document", async (fields) => {
    expect(await getClient().canWrite('users', fields, 'driver-1')).toBe(false);
  });
});

describe('notifications', () => {
  beforeEach(() => storeDocuments('notifications', [buildNotification()]));

  it('allows only the recipient to write read_at', async () => {
    expect(
      await listAllowedCallers((client) =>
        client.canWrite('notifications', { read_at: NOW }, 'notification-1')
      )
    ).toEqual(['driver-1']);
  });

  it.each([
    { read_at: true },
    { pushed_at: NOW },
    { user_id: 'driver-2' },
    { town: 'Southport' },
  ])('denies %j', async (fields) => {
    expect(
      await getClient().canWrite(
        'notifications',
        { read_at: NOW, ...fields },
        'notification-1'
      )
    ).toBe(false);
  });
});
