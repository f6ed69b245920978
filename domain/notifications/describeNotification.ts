import { formatWindow } from '@/domain/time/formatTimes';
import { t } from '@/translation';

import type { StopNotification } from './types';

export interface NotificationText {
  title: string;
  /** Two lines: the stop, then its schedule. */
  body: string;
}

/** Returns the text of a push, toast or list row. `dateText` is the stop's formatted date. */
export function describeNotification(
  notification: StopNotification,
  dateText: string
): NotificationText {
  const { kind, stop_count, window_start, window_end } = notification;
  const stopText = t(`notifications.stop.${notification.stop_type}`, {
    number: notification.cart_number,
    town: notification.town,
  });
  const scheduleText = t('notifications.schedule', {
    date: dateText,
    window: formatWindow(window_start, window_end, 'compact'),
    count: stop_count - 1,
  });
  return {
    title: t(`notifications.kind.${kind}`, { count: stop_count }),
    body: `${stopText}\n${scheduleText}`,
  };
}
