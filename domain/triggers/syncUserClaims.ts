import type { Trigger } from '@/domain/server/trigger';
import type { AccountClaims } from '@/domain/services/accountAdmin';
import type { DatabaseReader } from '@/domain/services/database';
import type { ServerServices } from '@/domain/services/serverServices';

async function readClaims(
  database: DatabaseReader,
  userId: string
): Promise<AccountClaims | null> {
  const user = await database.get('users', userId);
  return user?.active ? { role: user.role, company_id: user.company_id } : null;
}

/** Copies an active user's role and company to their claims, or removes them. */
export async function syncUserClaims(
  services: Pick<ServerServices, 'database' | 'accountAdmin'>,
  userId: string
): Promise<void> {
  const claims = await readClaims(services.database, userId);
  await services.accountAdmin.setClaims(userId, claims);

  // Claims are outside any transaction, so this write may have replaced the
  // newer claims of a concurrent invocation.
  const currentClaims = await readClaims(services.database, userId);
  if (currentClaims?.role !== claims?.role) {
    await syncUserClaims(services, userId);
  }
}

export const syncUserClaimsTrigger: Trigger = {
  collection: 'users',
  event: 'written',
  handler: syncUserClaims,
};
