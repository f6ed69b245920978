import { commands } from '@/domain/commands';
import { COMPANY_ID, buildCompany, buildUser } from '@/test/builders';
import { createTestServer } from '@/test/harness/createTestServer';

import { executeCommand } from './executeCommand';

const DRIVER = ['driver'];
const OFFICE = ['office', 'owner'];
const OWNER = ['owner'];
const EVERY_ROLE = ['driver', 'office', 'owner'];

const COMMAND_ROLES = {
  addCarts: OFFICE,
  addMember: OWNER,
  assignStops: OFFICE,
  cancelBooking: OFFICE,
  claimStop: DRIVER,
  closeStop: OFFICE,
  completeVideoUpload: EVERY_ROLE,
  correctShift: OFFICE,
  createVideoUpload: EVERY_ROLE,
  deleteBooking: OFFICE,
  getPlaybackUrl: EVERY_ROLE,
  publishStops: OFFICE,
  releaseStop: DRIVER,
  reopenPickup: OFFICE,
  reorderRoute: OFFICE,
  replaceCart: OFFICE,
  rescheduleStop: OFFICE,
  resolveAlert: OFFICE,
  saveBooking: OFFICE,
  saveCompanySettings: OWNER,
  saveOwnProfile: EVERY_ROLE,
  saveTruck: OFFICE,
  setCartRetired: OFFICE,
  setCartStatus: OFFICE,
  setMemberActive: OWNER,
  updateCart: OFFICE,
  updateMember: OWNER,
};

/** Runs the command with no input, which fails validation after authorization. */
async function isAuthorized(name, userFields, tokenFields = {}) {
  const user = buildUser(userFields);
  const server = createTestServer({
    users: [user],
    companies: [buildCompany(), buildCompany({ id: 'company-2' })],
  });
  const token = tokenFields && {
    uid: user.id,
    role: user.role,
    company_id: COMPANY_ID,
    ...tokenFields,
  };

  const { code } = await executeCommand(server, token, name, null);

  expect(['forbidden', 'invalid_input']).toContain(code);
  return code !== 'forbidden';
}

it('lists every command', () => {
  expect(Object.keys(COMMAND_ROLES).sort()).toEqual(
    Object.keys(commands).sort()
  );
});

describe.each(Object.entries(COMMAND_ROLES))('%s', (name, allowedRoles) => {
  const role = allowedRoles.at(-1);

  it(`allows only ${allowedRoles.join(', ')}`, async () => {
    const results = await Promise.all(
      EVERY_ROLE.map((callerRole) => isAuthorized(name, { role: callerRole }))
    );

    expect(EVERY_ROLE.filter((_, index) => results[index])).toEqual(
      allowedRoles
    );
  });

  it.each([
    ['no token', { role }, null],
    [
      'a token without claims',
      { role },
      { role: undefined, company_id: undefined },
    ],
    ['a token without a user document', { role }, { uid: 'unknown-user' }],
    [
      'a token that claims another company',
      { role },
      { company_id: 'company-2' },
    ],
    ["a deactivated user's unexpired token", { role, active: false }, {}],
    [
      "a demoted owner's unexpired token",
      { role: 'driver' },
      { role: 'owner' },
    ],
  ])('refuses %s', async (_description, userFields, tokenFields) => {
    expect(await isAuthorized(name, userFields, tokenFields)).toBe(false);
  });

  it('returns invalid_input for input that is not an object', async () => {
    const server = createTestServer({ users: [buildUser({ role })] });
    const token = { uid: 'driver-1', role, company_id: COMPANY_ID };

    for (const input of [undefined, 'text', 42, []]) {
      expect(await executeCommand(server, token, name, input)).toMatchObject({
        code: 'invalid_input',
      });
    }
  });
});
