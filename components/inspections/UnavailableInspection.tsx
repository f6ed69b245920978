import type { ReactElement } from 'react';

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import type { IconSource } from '@/components/ui/Icon';
import { SkeletonList } from '@/components/ui/SkeletonList';
import type { LoadState } from '@/hooks/useLoadState';

interface UnavailableInspectionProps {
  loadState: LoadState;
  /** With `title` and `message`, says why the loaded data allows no inspection. */
  icon: IconSource;
  title: string;
  message: string;
}

export function UnavailableInspection({
  loadState: { status, retryLoad },
  ...emptyStateProps
}: UnavailableInspectionProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  if (status === 'loading') return <SkeletonList />;
  if (status !== 'ready')
    return (
      <ErrorState
        variant={status}
        onRetry={retryLoad}
      />
    );
  return (
    <EmptyState
      {...emptyStateProps}
      action={{
        label: t('inspections.unavailable.action'),
        onPress: () =>
          navigation.navigate('Tabs', { screen: 'Route' }, { pop: true }),
      }}
    />
  );
}
