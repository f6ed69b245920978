import { executeCommand } from '@/domain/server/executeCommand';
import { COMPANY_ID, buildUser } from '@/test/builders';
import { createTestContext } from '@/test/harness/createTestContext';

import { addMember } from './addMember';

const DETAILS = {
  full_name: 'Theo Banks',
  email: 'theo@example.com',
  phone: '+19105550142',
  role: 'driver',
};

function createOwnerContext(...otherUsers) {
  const context = createTestContext(
    { users: [buildUser({ id: 'owner-1', role: 'owner' }), ...otherUsers] },
    'owner-1'
  );
  jest.spyOn(context.accountAdmin, 'resetCredentials');
  return context;
}

it("creates an account and an active member of the caller's company", async () => {
  const context = createOwnerContext();

  const { user_id: id } = await addMember(context, DETAILS);

  expect(await context.accountAdmin.findAccountId(DETAILS.email)).toBe(id);
  expect(await context.database.get('users', id)).toEqual(
    buildUser({ ...DETAILS, id })
  );
});

it('ignores an id and a company_id in the input', async () => {
  const context = createOwnerContext();
  const token = { uid: 'owner-1', role: 'owner', company_id: COMPANY_ID };

  await executeCommand(context, token, 'addMember', {
    ...DETAILS,
    id: 'owner-1',
    company_id: 'company-2',
  });

  expect(context.database.listDocuments('users')).toMatchObject([
    { id: 'owner-1', role: 'owner' },
    { email: DETAILS.email, company_id: COMPANY_ID },
  ]);
});

it('returns the same member and keeps their password when repeated', async () => {
  const context = createOwnerContext();
  const firstResult = await addMember(context, DETAILS);

  expect(await addMember(context, DETAILS)).toEqual(firstResult);
  expect(context.database.listDocuments('users')).toHaveLength(2);
  expect(context.accountAdmin.resetCredentials).not.toHaveBeenCalled();
});

it('resets the credentials of an account without a company', async () => {
  const context = createOwnerContext();
  const accountId = await context.accountAdmin.createAccount(DETAILS.email);

  expect(await addMember(context, DETAILS)).toEqual({
    ok: true,
    user_id: accountId,
  });
  expect(context.accountAdmin.resetCredentials).toHaveBeenCalledWith(accountId);
});

it('grants no membership when resetting the credentials fails', async () => {
  const context = createOwnerContext();
  const accountId = await context.accountAdmin.createAccount(DETAILS.email);
  context.accountAdmin.resetCredentials.mockRejectedValue(
    new Error('unavailable')
  );

  await expect(addMember(context, DETAILS)).rejects.toThrow('unavailable');
  expect(await context.database.get('users', accountId)).toBeNull();
});

it.each([
  [
    "another company's member",
    { company_id: 'company-2' },
    { code: 'email_in_use' },
  ],
  [
    "another company's deactivated member",
    { company_id: 'company-2', active: false },
    { code: 'email_in_use' },
  ],
  [
    'a member with another role',
    { role: 'office' },
    { code: 'already_member', user_id: 'driver-1' },
  ],
  [
    'a deactivated member',
    { active: false },
    { code: 'already_member', user_id: 'driver-1' },
  ],
])(
  'refuses the email of %s and changes nothing',
  async (_description, fields, expectedFailure) => {
    const member = buildUser({ ...DETAILS, ...fields });
    const context = createOwnerContext(member);

    expect(await addMember(context, DETAILS)).toEqual({
      ok: false,
      ...expectedFailure,
    });
    expect(await context.database.get('users', member.id)).toEqual(member);
    expect(context.accountAdmin.resetCredentials).not.toHaveBeenCalled();
  }
);
