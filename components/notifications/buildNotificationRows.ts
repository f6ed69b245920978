import type { StopNotification } from '@/domain/notifications/types';
import { getCompanyDate } from '@/domain/time/companyTime';
import type { CalendarDate } from '@/domain/time/types';

export type NotificationListRow =
  | { type: 'date'; key: CalendarDate }
  | { type: 'notification'; key: string; notification: StopNotification };

/** Returns `notifications` newest first, under a row for each day in `timeZone`. */
export function buildNotificationRows(
  notifications: readonly StopNotification[],
  timeZone: string
): NotificationListRow[] {
  const sortedNotifications = [...notifications].sort(
    (left, right) => Date.parse(right.sent_at) - Date.parse(left.sent_at)
  );
  const rows: NotificationListRow[] = [];
  let previousDate: CalendarDate | null = null;
  for (const notification of sortedNotifications) {
    const date = getCompanyDate(notification.sent_at, timeZone);
    if (date !== previousDate) rows.push({ type: 'date', key: date });
    rows.push({ type: 'notification', key: notification.id, notification });
    previousDate = date;
  }
  return rows;
}
