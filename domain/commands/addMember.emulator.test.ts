import { randomUUID } from 'node:crypto';

import { getAuth } from 'firebase-admin/auth';

import { TEST_PASSWORD } from '@/dev/logins';
import { getAdminApp } from '@/dev/seed/getAdminApp';
import { SECOND_MS } from '@/domain/time/durations';
import { createEmulatorCompany } from '@/test/emulators/createEmulatorCompany';
import {
  createEmulatorConnection,
  signInBackend,
} from '@/test/emulators/createEmulatorConnection';
import {
  completePasswordReset,
  findResetLink,
} from '@/test/emulators/passwordResets';
import { waitForValue } from '@/test/emulators/waitForValue';

const adminAuth = getAuth(getAdminApp());

let company;
let ownerBackend;
let connection;
let email;

beforeAll(async () => {
  company = await createEmulatorCompany();
  ownerBackend = await signInBackend(company, 'owner-1');
});

beforeEach(() => {
  connection = createEmulatorConnection();
  email = `${randomUUID()}@example.com`;
});

function addDriver(driverEmail) {
  return ownerBackend.executeCommand('addMember', {
    full_name: 'Theo Banks',
    email: driverEmail,
    phone: '',
    role: 'driver',
  });
}

/** Makes the same Auth request as the console's "Add user". */
function createConsoleAccount() {
  return adminAuth.createUser({ email, password: TEST_PASSWORD });
}

it.each([
  ['a new account', async () => {}],
  ['a console-made account', createConsoleAccount],
])(
  'lets %s read the company after following the password email',
  async (_description, prepareAccount) => {
    await prepareAccount();
    const { user_id: userId } = await addDriver(email);

    await connection.auth.sendPasswordReset(email);
    await completePasswordReset(await findResetLink(email));
    await waitForValue(
      async () => (await adminAuth.getUser(userId)).customClaims?.role
    );

    expect(await connection.auth.signIn(email, TEST_PASSWORD)).toEqual({
      ok: true,
      userId,
    });
    expect(
      await connection
        .createBackend(userId)
        .fetchDocument('companies', company.id)
    ).toMatchObject({ name: 'Coastal Carts' });
  }
);

it('replaces the password of a console-made account', async () => {
  const { uid } = await createConsoleAccount();

  expect(await addDriver(email.toUpperCase())).toEqual({
    ok: true,
    user_id: uid,
  });
  expect(await connection.auth.signIn(email, TEST_PASSWORD)).toEqual({
    ok: false,
    code: 'wrong_credentials',
  });
});

it('revokes the sessions of a console-made account', async () => {
  const { uid } = await createConsoleAccount();
  await connection.auth.signIn(email, TEST_PASSWORD);
  const signInMs = Date.now();
  // Auth records a revocation in whole seconds.
  await waitForValue(() => Date.now() > signInMs + SECOND_MS);

  await addDriver(email);

  const { tokensValidAfterTime } = await adminAuth.getUser(uid);
  expect(Date.parse(tokensValidAfterTime)).toBeGreaterThan(signInMs);
});

it("refuses another company's account and keeps its password", async () => {
  const otherEmail = (await createEmulatorCompany()).getEmail('driver-1');

  expect(await addDriver(otherEmail)).toEqual({
    ok: false,
    code: 'email_in_use',
  });
  expect(await connection.auth.signIn(otherEmail, TEST_PASSWORD)).toMatchObject(
    { ok: true }
  );
});
