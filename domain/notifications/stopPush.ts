import { type InferType, object } from 'yup';

import { idSchema } from '@/domain/database/idSchema';
import { formatCalendarDate } from '@/domain/time/formatDates';

import {
  type NotificationText,
  describeNotification,
} from './describeNotification';
import type { StopNotification } from './types';

/** The Android notification channel of stop pushes. */
export const STOP_CHANNEL_ID = 'stops';

const stopPushDataSchema = object({
  notification_id: idSchema,
  user_id: idSchema,
  stop_id: idSchema,
}).required();

export type StopPushData = InferType<typeof stopPushDataSchema>;

/** What the server sends and the phone receives for one notification. */
export interface StopPush extends NotificationText {
  data: StopPushData;
}

export function createStopPush(notification: StopNotification): StopPush {
  // A push can stay on the Lock Screen past midnight, so its date is absolute.
  const dateText = formatCalendarDate(notification.date, 'medium');
  return {
    ...describeNotification(notification, dateText),
    data: {
      notification_id: notification.id,
      user_id: notification.user_id,
      stop_id: notification.stop_id,
    },
  };
}

export function isStopPushData(data: unknown): data is StopPushData {
  return stopPushDataSchema.isValidSync(data, { strict: true });
}
