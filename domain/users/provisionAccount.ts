import type { ServerServices } from '@/domain/services/serverServices';

/**
 * Returns the id of the account for `email`, creating it if there is none. An
 * account without a company loses its password and sessions, because anyone can
 * register an email through the Auth API. A member's account is not changed.
 */
export async function provisionAccount(
  { database, accountAdmin }: Pick<ServerServices, 'database' | 'accountAdmin'>,
  email: string
): Promise<string> {
  const accountId = await accountAdmin.findAccountId(email);
  if (!accountId) return accountAdmin.createAccount(email);

  if (!(await database.get('users', accountId))) {
    await accountAdmin.resetCredentials(accountId);
  }
  return accountId;
}
