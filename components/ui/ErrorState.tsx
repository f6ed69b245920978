import type { ReactElement } from 'react';

import IconAlertTriangle from '@tabler/icons-react-native/IconAlertTriangle';
import IconCloudOff from '@tabler/icons-react-native/IconCloudOff';
import IconRefresh from '@tabler/icons-react-native/IconRefresh';

import { t } from '@/translation';

import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  onRetry: () => void;
  variant?: 'error' | 'offline';
  title?: string;
  message?: string;
}

export function ErrorState({
  onRetry,
  variant = 'error',
  title,
  message,
}: ErrorStateProps): ReactElement {
  const isOffline = variant === 'offline';
  const textKey = isOffline ? 'common.offline' : 'common.loadError';

  return (
    <EmptyState
      icon={isOffline ? IconCloudOff : IconAlertTriangle}
      tone={isOffline ? 'warning' : 'danger'}
      title={title ?? t(`${textKey}.title`)}
      message={message ?? t(`${textKey}.message`)}
      action={{ label: t('common.retry'), icon: IconRefresh, onPress: onRetry }}
    />
  );
}
