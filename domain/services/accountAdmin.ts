import type { Role } from '@/domain/users/types';

export interface AccountClaims {
  role: Role;
  company_id: string;
}

/** Manages sign-in accounts. */
export interface AccountAdmin {
  findAccountId(email: string): Promise<string | null>;
  /** Creates an account with a random password and returns its id. */
  createAccount(email: string): Promise<string>;
  /** Replaces the password with a random one and revokes every session. */
  resetCredentials(accountId: string): Promise<void>;
  /** Null removes the claims. */
  setClaims(accountId: string, claims: AccountClaims | null): Promise<void>;
}
