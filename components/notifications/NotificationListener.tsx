import { useEffect, useEffectEvent } from 'react';

import { useNavigation } from '@react-navigation/native';
import Toast from 'react-native-toast-message';

import { presentToast } from '@/components/ui/presentToast';
import { useSession } from '@/contexts/sessionContext';
import { describeNotification } from '@/domain/notifications/describeNotification';
import type { StopPush } from '@/domain/notifications/stopPush';
import type { StopNotification } from '@/domain/notifications/types';
import { useData } from '@/hooks/useData';
import { watchNotifications } from '@/lib/notifications/watchNotifications';
import { t } from '@/translation';
import { formatDayLabel } from '@/translation/formatDayLabel';

import { useNotificationActions } from './useNotificationActions';

/** Shows a toast for each new notification, and opens the stop of a tapped push. */
export function NotificationListener(): null {
  const navigation = useNavigation();
  const session = useSession();
  const today = useData((state) => state.today);
  const { openNotification } = useNotificationActions();

  function showNotificationToast(notification: StopNotification): void {
    const { title, body } = describeNotification(
      notification,
      formatDayLabel(notification.date, today)
    );
    presentToast({
      title,
      message: body,
      tone: 'info',
      onPress: () => openNotification(notification.id, notification.stop_id),
    });
  }

  function openPush({ data }: StopPush): void {
    openNotification(data.notification_id, data.stop_id);
  }

  // A toast replaces the previous one, so notifications that arrive together share one.
  const announceNotifications = useEffectEvent(
    (notifications: StopNotification[]) => {
      const [notification] = notifications;
      if (notification && notifications.length === 1) {
        return showNotificationToast(notification);
      }
      presentToast({
        title: t('notifications.several.title', {
          count: notifications.length,
        }),
        message: t('notifications.several.message'),
        tone: 'info',
        onPress: () => navigation.navigate('Notifications'),
      });
    }
  );
  const announcePush = useEffectEvent((push: StopPush) =>
    presentToast({
      title: push.title,
      message: push.body,
      tone: 'info',
      onPress: () => openPush(push),
    })
  );
  const openTappedPush = useEffectEvent(openPush);

  useEffect(() => {
    const unsubscribe = watchNotifications(session, {
      onSync: (notifications) => announceNotifications(notifications),
      onPush: (push) => announcePush(push),
      onTap: (push) => openTappedPush(push),
    });
    return () => {
      unsubscribe();
      // A visible toast would act on the closed session.
      Toast.hide();
    };
  }, [session]);

  return null;
}
