import type { StopPush } from '@/domain/notifications/stopPush';
import type { StopNotification } from '@/domain/notifications/types';
import type { PushHandler } from '@/lib/services/pushService';
import type { Unsubscribe } from '@/lib/services/types';
import type { SessionCore } from '@/lib/session/types';
import { logError } from '@/lib/utils/logError';

import { type IdLog, openIdLog } from './openIdLog';

interface NotificationHandlers {
  /** New notifications arrived with the synced data, before any push for them. */
  onSync(notifications: StopNotification[]): void;
  /** A push arrived before its document. */
  onPush: PushHandler;
  onTap: PushHandler;
}

/**
 * Reports each of the user's notifications that arrives in the foreground, and
 * each tap on one of their pushes, once.
 */
export function watchNotifications(
  { userId, services, storage, data }: SessionCore,
  handlers: NotificationHandlers
): Unsubscribe {
  const unsubscribes: Unsubscribe[] = [];
  let isStopped = false;

  function shouldAnnounce(): boolean {
    return (
      services.deviceStatus.getState().isForeground &&
      data.getState().user.notifications_enabled
    );
  }

  /** Returns whether `push` is this user's and was not yet in `log`. */
  function acceptPush(log: IdLog, push: StopPush): boolean {
    return (
      push.data.user_id === userId &&
      log.addIds([push.data.notification_id]).length > 0
    );
  }

  function reportSyncedNotifications(receivedLog: IdLog): void {
    const { notifications, syncedDate } = data.getState();
    if (syncedDate === null) return;

    const isFirstSync = !receivedLog.isInitialized();
    const newNotifications = receivedLog
      .addIds(Object.keys(notifications))
      .flatMap((id) => notifications[id] ?? [])
      .filter((notification) => notification.read_at === null);
    if (newNotifications.length > 0 && !isFirstSync && shouldAnnounce()) {
      handlers.onSync(newNotifications);
    }
  }

  async function subscribeToSources(): Promise<void> {
    const [receivedLog, tappedLog] = await Promise.all([
      openIdLog(storage, 'notifications/received'),
      openIdLog(storage, 'notifications/tapped'),
    ]);
    if (isStopped) return;

    unsubscribes.push(
      services.push.onTap((push) => {
        if (!acceptPush(tappedLog, push)) return;
        receivedLog.addIds([push.data.notification_id]);
        handlers.onTap(push);
      }),
      services.push.onReceive((push) => {
        if (acceptPush(receivedLog, push) && shouldAnnounce()) {
          handlers.onPush(push);
        }
      }),
      data.subscribe(() => reportSyncedNotifications(receivedLog))
    );
    reportSyncedNotifications(receivedLog);
  }

  subscribeToSources().catch(logError);
  return () => {
    isStopped = true;
    unsubscribes.forEach((unsubscribe) => unsubscribe());
  };
}
