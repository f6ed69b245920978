import type { Trigger } from '@/domain/server/trigger';
import type { DatabaseReader } from '@/domain/services/database';
import type { ServerServices } from '@/domain/services/serverServices';
import type { User } from '@/domain/users/types';

const NO_TOKEN = {
  push_token: null,
  push_platform: null,
  claimed_push_token: null,
};

function hasTokenChanged(user: User): boolean {
  return user.push_token !== (user.claimed_push_token ?? null);
}

/** Searches every company, because a phone can move between companies. */
async function listOtherHolders(
  database: DatabaseReader,
  user: User
): Promise<User[]> {
  if (!user.push_token) return [];
  const holders = await database.query({
    collection: 'users',
    filters: [['push_token', '==', user.push_token]],
  });
  return holders.filter((holder) => holder.id !== user.id);
}

/**
 * Removes a newly registered push token from every other user. Any write to the
 * previous holder also runs this; `claimed_push_token` keeps it from taking the
 * token back.
 */
export function claimPushToken(
  { database }: Pick<ServerServices, 'database'>,
  userId: string
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const user = await transaction.get('users', userId);
    if (!user || !hasTokenChanged(user)) return;

    const otherHolders = await listOtherHolders(transaction, user);
    otherHolders.forEach((holder) =>
      transaction.update('users', holder.id, NO_TOKEN)
    );
    // The order of two unclaimed registrations is unknown, so neither is kept.
    // The phone registers again when the app next enters the foreground.
    const isAmbiguous = otherHolders.some(hasTokenChanged);
    transaction.update(
      'users',
      userId,
      isAmbiguous ? NO_TOKEN : { claimed_push_token: user.push_token }
    );
  });
}

export const claimPushTokenTrigger: Trigger = {
  collection: 'users',
  event: 'written',
  handler: claimPushToken,
};
