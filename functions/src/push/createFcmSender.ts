import type { Messaging } from 'firebase-admin/messaging';

import { STOP_CHANNEL_ID } from '@/domain/notifications/stopPush';
import type { PushSender } from '@/domain/services/pushSender';

import { getErrorCode } from '../firebase/getErrorCode';

/** Rejects when FCM refuses a push for any reason other than its token. */
export function createFcmSender(
  messaging: Pick<Messaging, 'send'>
): PushSender {
  return {
    async sendPush({ token, title, body, data }) {
      try {
        await messaging.send({
          token,
          notification: { title, body },
          // expo-notifications parses `data.body` as JSON into `content.data`.
          // After a tap it has only `data`, so the text is repeated there.
          data: { title, message: body, body: JSON.stringify(data) },
          android: {
            priority: 'high',
            notification: { channelId: STOP_CHANNEL_ID },
          },
        });
        return 'sent';
      } catch (error) {
        if (
          getErrorCode(error) === 'messaging/registration-token-not-registered'
        ) {
          return 'unregistered';
        }
        throw error;
      }
    },
  };
}
