import { randomUUID } from 'node:crypto';

import { getAuth } from 'firebase-admin/auth';

import { TEST_PASSWORD } from '@/dev/logins';
import { getAdminApp } from '@/dev/seed/getAdminApp';
import { authenticateUser } from '@/lib/session/authenticateUser';
import { createEmulatorCompany } from '@/test/emulators/createEmulatorCompany';
import { createEmulatorConnection } from '@/test/emulators/createEmulatorConnection';
import { completePasswordReset } from '@/test/emulators/passwordResets';
import { runCreateCompany } from '@/test/emulators/runCreateCompany';
import { createFakeClock } from '@/test/fakes/createFakeClock';

let email;

beforeEach(() => {
  email = `${randomUUID()}@example.com`;
});

function signInOwner() {
  const services = {
    server: createEmulatorConnection(),
    clock: createFakeClock(),
  };
  return authenticateUser(services, email, TEST_PASSWORD);
}

it('creates an owner who can sign in after following the printed link', async () => {
  const { resetLink } = await runCreateCompany(` ${email.toUpperCase()} `, {
    timezone: 'america/chicago',
  });
  await completePasswordReset(resetLink);

  expect((await signInOwner()).profile).toMatchObject({
    user: { role: 'owner', full_name: 'June Avery', email },
    company: { name: 'Coastal Carts', timezone: 'America/Chicago' },
  });
});

it('keeps the company and the password on a second run', async () => {
  await completePasswordReset((await runCreateCompany(email)).resetLink);
  const { profile } = await signInOwner();

  const { stdout } = await runCreateCompany(email, { name: 'Other Name' });

  expect(stdout).toContain('already owns Coastal Carts');
  expect(await signInOwner()).toEqual({ ok: true, profile });
});

it('replaces the password of an existing account without a company', async () => {
  await getAuth(getAdminApp()).createUser({ email, password: TEST_PASSWORD });

  await runCreateCompany(email);

  expect(await signInOwner()).toEqual({ ok: false, code: 'wrong_credentials' });
});

it("refuses the email of another company's driver", async () => {
  const company = await createEmulatorCompany();

  await expect(
    runCreateCompany(company.getEmail('driver-1'))
  ).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining('already a member of a company'),
  });
});

it('names each invalid option', async () => {
  const { stderr } = await runCreateCompany('june@example', {
    name: ' ',
    timezone: 'America/Oak_Island',
  }).catch((error) => error);

  expect(stderr).toContain('--name is a required field');
  expect(stderr).toContain('--timezone must be an IANA name');
  expect(stderr).toContain('--owner-email must be a valid email');
});
