import { randomUUID } from 'node:crypto';

import { getAuth } from 'firebase-admin/auth';

import { getAdminApp } from '@/dev/seed/getAdminApp';

import { createFirebaseAccountAdmin } from './createFirebaseAccountAdmin';

const CLAIMS = { role: 'driver', company_id: 'company-1' };
const auth = getAuth(getAdminApp());
const accountAdmin = createFirebaseAccountAdmin(auth);

let email;
let accountId;

beforeEach(async () => {
  email = `${randomUUID()}@example.com`;
  accountId = await accountAdmin.createAccount(email);
});

it('finds an account by its email', async () => {
  expect(await accountAdmin.findAccountId(email)).toBe(accountId);
});

it('returns null for an unknown email', async () => {
  expect(await accountAdmin.findAccountId(`other-${email}`)).toBeNull();
});

it('replaces the password and revokes the refresh tokens', async () => {
  const revokeRefreshTokens = jest.spyOn(auth, 'revokeRefreshTokens');
  const { passwordHash } = await auth.getUser(accountId);

  await accountAdmin.resetCredentials(accountId);

  expect((await auth.getUser(accountId)).passwordHash).not.toBe(passwordHash);
  expect(revokeRefreshTokens).toHaveBeenCalledWith(accountId);
});

it('sets and removes claims', async () => {
  await accountAdmin.setClaims(accountId, CLAIMS);
  expect((await auth.getUser(accountId)).customClaims).toEqual(CLAIMS);

  await accountAdmin.setClaims(accountId, null);
  expect((await auth.getUser(accountId)).customClaims).toEqual({});
});

it('ignores claims for a deleted account', async () => {
  await auth.deleteUser(accountId);

  await expect(
    accountAdmin.setClaims(accountId, CLAIMS)
  ).resolves.toBeUndefined();
});
