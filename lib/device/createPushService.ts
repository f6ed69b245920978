import { Platform } from 'react-native';

import * as Notifications from 'expo-notifications';

import {
  STOP_CHANNEL_ID,
  type StopPush,
  isStopPushData,
} from '@/domain/notifications/stopPush';
import type { PushService } from '@/lib/services/pushService';
import { t } from '@/translation';

import { UPLOAD_NOTIFICATION_SOURCE } from './createUploadNotifications';

function parseStopPush({
  request,
}: Notifications.Notification): StopPush | null {
  const { title, body, data } = request.content;
  return isStopPushData(data)
    ? { title: title ?? '', body: body ?? '', data }
    : null;
}

/**
 * A stop push only sounds, because the app shows a toast. An upload status is
 * listed silently. Anything else, such as the shift reminder, shows in full.
 */
async function getForegroundBehavior(
  notification: Notifications.Notification
): Promise<Notifications.NotificationBehavior> {
  const isStopPush = parseStopPush(notification) !== null;
  const isUploadStatus =
    notification.request.content.data?.source === UPLOAD_NOTIFICATION_SOURCE;
  return {
    shouldShowBanner: !isStopPush && !isUploadStatus,
    shouldShowList: !isStopPush,
    shouldPlaySound: !isUploadStatus,
    shouldSetBadge: false,
  };
}

/** Also sets the app's one notification handler, which local notifications depend on. */
export function createPushService(): PushService {
  Notifications.setNotificationHandler({
    handleNotification: getForegroundBehavior,
  });

  return {
    async requestPermission() {
      // Android 13 shows no prompt until the app has a channel.
      if (Platform.OS === 'android') {
        await Notifications.setNotificationChannelAsync(STOP_CHANNEL_ID, {
          name: t('notifications.channelName'),
          importance: Notifications.AndroidImportance.HIGH,
        });
      }
      return (await Notifications.requestPermissionsAsync()).granted;
    },

    async hasPermission() {
      return (await Notifications.getPermissionsAsync()).granted;
    },

    async register() {
      const { type, data } = await Notifications.getDevicePushTokenAsync();
      return type === 'ios' || type === 'android'
        ? { token: data, platform: type }
        : null;
    },

    onReceive(handler) {
      const subscription = Notifications.addNotificationReceivedListener(
        (notification) => {
          const push = parseStopPush(notification);
          if (push) handler(push);
        }
      );
      return () => subscription.remove();
    },

    onTap(handler) {
      function handleResponse(
        response: Notifications.NotificationResponse | null
      ): void {
        const push = response && parseStopPush(response.notification);
        if (!push) return;
        Notifications.clearLastNotificationResponse();
        handler(push);
      }

      const subscription =
        Notifications.addNotificationResponseReceivedListener(handleResponse);
      handleResponse(Notifications.getLastNotificationResponse());
      return () => subscription.remove();
    },
  };
}
