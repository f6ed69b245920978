import type { ReactElement } from 'react';

import { StyleSheet, View } from 'react-native';

import IconChecks from '@tabler/icons-react-native/IconChecks';

import { NoNotificationsState } from '@/components/notifications/NoNotificationsState';
import { NotificationRow } from '@/components/notifications/NotificationRow';
import { PermissionBanner } from '@/components/notifications/PermissionBanner';
import {
  type NotificationListRow,
  buildNotificationRows,
} from '@/components/notifications/buildNotificationRows';
import { useNotificationActions } from '@/components/notifications/useNotificationActions';
import { LoadGuard } from '@/components/shell/LoadGuard';
import { StaleDataBanner } from '@/components/shell/StaleDataBanner';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { ItemList } from '@/components/ui/ItemList';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { StackScreen } from '@/components/ui/StackScreen';
import { spacing } from '@/constants/theme';
import { useData } from '@/hooks/useData';
import { useDataLoadState } from '@/hooks/useDataLoadState';
import { useIsConnected } from '@/hooks/useIsConnected';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';
import { t } from '@/translation';
import { formatDayLabel } from '@/translation/formatDayLabel';

export function NotificationsScreen(): ReactElement {
  const notifications = useData((state) => Object.values(state.notifications));
  const today = useData((state) => state.today);
  const timeZone = useData((state) => state.company.timezone);
  const loadState = useDataLoadState();
  const isConnected = useIsConnected();
  const isNarrowWindow = useIsNarrowWindow();
  const { markRead, openNotification } = useNotificationActions();

  const unreadIds = notifications
    .filter((notification) => notification.read_at === null)
    .map((notification) => notification.id);
  const markAllAction = {
    label: t('notifications.markAllRead'),
    onPress: () => markRead(unreadIds),
  };

  function renderRow({
    item: row,
    index,
  }: {
    item: NotificationListRow;
    index: number;
  }): ReactElement {
    if (row.type === 'date') {
      return (
        <View style={index > 0 && styles.laterDate}>
          <SectionHeader title={formatDayLabel(row.key, today)} />
        </View>
      );
    }
    const { notification } = row;
    return (
      <NotificationRow
        notification={notification}
        onPress={() => openNotification(notification.id, notification.stop_id)}
      />
    );
  }

  return (
    <StackScreen
      title={t('notifications.title')}
      layout="fill"
      trailing={
        unreadIds.length > 0 &&
        (isNarrowWindow ? (
          <IconButton
            icon={IconChecks}
            {...markAllAction}
          />
        ) : (
          <Button
            variant="link"
            {...markAllAction}
          />
        ))
      }
    >
      <ItemList
        variant="rows"
        data={buildNotificationRows(notifications, timeZone)}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.type}
        renderItem={renderRow}
        ListHeaderComponent={
          <>
            {!isConnected && loadState.status === 'ready' && (
              <StaleDataBanner />
            )}
            <PermissionBanner />
          </>
        }
        ListEmptyComponent={
          <LoadGuard {...loadState}>
            <NoNotificationsState />
          </LoadGuard>
        }
      />
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  laterDate: { paddingTop: spacing.xl },
});
