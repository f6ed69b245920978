import { createStopPush } from '@/domain/notifications/stopPush';
import type { Trigger } from '@/domain/server/trigger';
import type { Database } from '@/domain/services/database';
import type { PushMessage } from '@/domain/services/pushSender';
import type { ServerServices } from '@/domain/services/serverServices';

/** Sets `pushed_at` and returns the message to send, or null when there is none. */
function claimPush(
  { database, clock }: ServerServices,
  notificationId: string
): Promise<{ userId: string; message: PushMessage } | null> {
  return database.runTransaction(async (transaction) => {
    const notification = await transaction.get('notifications', notificationId);
    if (!notification || notification.pushed_at || notification.read_at) {
      return null;
    }
    const user = await transaction.get('users', notification.user_id);
    if (!user?.active || !user.notifications_enabled) return null;
    const { push_token: token, push_platform: platform } = user;
    if (!token || !platform) return null;

    transaction.update('notifications', notificationId, {
      pushed_at: clock.getNow().toISOString(),
    });
    return {
      userId: user.id,
      message: { ...createStopPush(notification), token, platform },
    };
  });
}

function removeToken(
  database: Database,
  userId: string,
  token: string
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const user = await transaction.get('users', userId);
    // The user can register a new token while the push is in flight.
    if (user?.push_token === token) {
      transaction.update('users', userId, {
        push_token: null,
        push_platform: null,
      });
    }
  });
}

/** Sends at most one push. A failed one is not retried: the notification is still in the app. */
export async function pushNotification(
  services: ServerServices,
  notificationId: string
): Promise<void> {
  const claim = await claimPush(services, notificationId);
  if (!claim) return;
  const outcome = await services.pushSender.sendPush(claim.message);
  if (outcome === 'unregistered') {
    await removeToken(services.database, claim.userId, claim.message.token);
  }
}

export const pushNotificationTrigger: Trigger = {
  collection: 'notifications',
  event: 'created',
  handler: pushNotification,
};
