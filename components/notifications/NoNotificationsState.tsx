import type { ReactElement } from 'react';

import IconBellOff from '@tabler/icons-react-native/IconBellOff';

import { EmptyState } from '@/components/ui/EmptyState';
import { useData } from '@/hooks/useData';
import { useHasOfficeRole } from '@/hooks/useHasOfficeRole';
import { t } from '@/translation';

import { useNotificationActions } from './useNotificationActions';

export function NoNotificationsState(): ReactElement {
  const isEnabled = useData((state) => state.user.notifications_enabled);
  const audience = useHasOfficeRole() ? 'office' : 'driver';
  const { setEnabled } = useNotificationActions();

  // A driver's list fills even with notifications off.
  if (isEnabled || audience === 'driver') {
    return (
      <EmptyState
        title={t('notifications.empty.title')}
        message={t(`notifications.empty.${audience}`)}
      />
    );
  }

  return (
    <EmptyState
      icon={IconBellOff}
      title={t('notifications.turnedOff.title')}
      message={t('notifications.turnedOff.message')}
      action={{
        label: t('notifications.turnedOff.action'),
        onPress: () => setEnabled(true),
      }}
    />
  );
}
