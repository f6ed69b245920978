import { getAuth } from 'firebase-admin/auth';

import { TEST_PASSWORD } from '@/dev/logins';
import { getAdminApp } from '@/dev/seed/getAdminApp';
import { createEmulatorCompany } from '@/test/emulators/createEmulatorCompany';
import { createEmulatorConnection } from '@/test/emulators/createEmulatorConnection';
import { findResetLink } from '@/test/emulators/passwordResets';
import { startFailingServer } from '@/test/emulators/startFailingServer';
import { waitForValue } from '@/test/emulators/waitForValue';

let company;
let email;
let auth;

beforeAll(async () => {
  company = await createEmulatorCompany();
  email = company.getEmail('driver-1');
});

beforeEach(() => {
  auth = createEmulatorConnection().auth;
});

afterEach(() => jest.useRealTimers());

describe('signIn', () => {
  it('returns the user id', async () => {
    expect(await auth.signIn(email, TEST_PASSWORD)).toEqual({
      ok: true,
      userId: company.getId('driver-1'),
    });
  });

  it.each([
    ['a wrong password', () => [email, TEST_PASSWORD.toUpperCase()]],
    ['an empty password', () => [email, '']],
    ['an unknown email', () => [`other-${email}`, TEST_PASSWORD]],
    ['a malformed email', () => ['marcus', TEST_PASSWORD]],
  ])(
    'returns wrong_credentials for %s',
    async (_description, getCredentials) => {
      expect(await auth.signIn(...getCredentials())).toEqual({
        ok: false,
        code: 'wrong_credentials',
      });
    }
  );

  it('returns deactivated for an account that was disabled in the console', async () => {
    await getAuth(getAdminApp()).updateUser(company.getId('driver-2'), {
      disabled: true,
    });

    expect(
      await auth.signIn(company.getEmail('driver-2'), TEST_PASSWORD)
    ).toEqual({ ok: false, code: 'deactivated' });
  });
});

describe('sendPasswordReset', () => {
  it('sends a reset link', async () => {
    expect(await auth.sendPasswordReset(email)).toEqual({ ok: true });
    expect(await findResetLink(email)).toContain('mode=resetPassword');
  });

  it('succeeds for an unknown email', async () => {
    expect(await auth.sendPasswordReset(`other-${email}`)).toEqual({
      ok: true,
    });
  });
});

it.each(['signIn', 'sendPasswordReset'])(
  '%s returns unreachable when the connection drops',
  async (method) => {
    // After a failed request, the SDK leaves its 30 s timeout running.
    jest.useFakeTimers();
    const server = await startFailingServer();
    const connection = createEmulatorConnection({ authPort: server.port });

    const result = await connection.auth[method](email, TEST_PASSWORD);
    server.close();

    expect(result).toEqual({ ok: false, code: 'unreachable' });
  }
);

it('reports the user id after sign-in and null after sign-out', async () => {
  const userIds = [];
  auth.subscribeToUserId((userId) => userIds.push(userId));

  await auth.signIn(email, TEST_PASSWORD);
  await auth.signOut();

  await waitForValue(() => userIds.length === 3);
  expect(userIds).toEqual([null, company.getId('driver-1'), null]);
});
