import { randomBytes } from 'node:crypto';

import type { Auth } from 'firebase-admin/auth';

import type { AccountAdmin } from '@/domain/services/accountAdmin';

import { getErrorCode } from './getErrorCode';

const PASSWORD_BYTE_COUNT = 48;
/** One character of each class that a project's password policy can require. */
const POLICY_CHARACTERS = 'aA1!';

function generatePassword(): string {
  return (
    randomBytes(PASSWORD_BYTE_COUNT).toString('base64url') + POLICY_CHARACTERS
  );
}

/** Resolves to null when the account that `request` names does not exist. */
async function catchMissingAccount<T>(request: Promise<T>): Promise<T | null> {
  try {
    return await request;
  } catch (error) {
    if (getErrorCode(error) === 'auth/user-not-found') return null;
    throw error;
  }
}

export function createFirebaseAccountAdmin(auth: Auth): AccountAdmin {
  return {
    async findAccountId(email) {
      const account = await catchMissingAccount(auth.getUserByEmail(email));
      return account?.uid ?? null;
    },
    async createAccount(email) {
      const account = await auth.createUser({
        email,
        password: generatePassword(),
      });
      return account.uid;
    },
    async resetCredentials(accountId) {
      await auth.updateUser(accountId, { password: generatePassword() });
      await auth.revokeRefreshTokens(accountId);
    },
    async setClaims(accountId, claims) {
      // A `users` document outlives an account that was deleted in the console.
      await catchMissingAccount(auth.setCustomUserClaims(accountId, claims));
    },
  };
}
