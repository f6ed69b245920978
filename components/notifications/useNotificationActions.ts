import { useNavigation } from '@react-navigation/native';

import { reportStorageError } from '@/components/ui/reportStorageError';
import { useSession } from '@/contexts/sessionContext';

interface NotificationActions {
  markRead(notificationIds: string[]): void;
  /** Marks the notification read and opens its stop. */
  openNotification(notificationId: string, stopId: string): void;
  setEnabled(isEnabled: boolean): void;
}

/** Every change goes through the outbox, so it works offline. */
export function useNotificationActions(): NotificationActions {
  const navigation = useNavigation();
  const { userId, data, outbox, services } = useSession();

  function markRead(notificationIds: string[]): void {
    outbox
      .enqueueRecord({
        kind: 'notifications_read',
        notification_ids: notificationIds,
        read_at: services.clock.getNow().toISOString(),
      })
      .catch(reportStorageError);
  }

  function openNotification(notificationId: string, stopId: string): void {
    if (!data.getState().notifications[notificationId]?.read_at) {
      markRead([notificationId]);
    }
    navigation.navigate('StopDetail', { stopId });
  }

  function setEnabled(isEnabled: boolean): void {
    outbox
      .enqueueRecord({
        kind: 'user_settings',
        user_id: userId,
        fields: { notifications_enabled: isEnabled },
      })
      .catch(reportStorageError);
  }

  return { markRead, openNotification, setEnabled };
}
