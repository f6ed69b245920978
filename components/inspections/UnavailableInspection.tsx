import type { ReactElement } from 'react';

import { useNavigation } from '@react-navigation/native';

import { LoadGuard } from '@/components/shell/LoadGuard';
import { EmptyState } from '@/components/ui/EmptyState';
import type { IconSource } from '@/components/ui/Icon';
import type { LoadState } from '@/hooks/useLoadState';
import { t } from '@/translation';

interface UnavailableInspectionProps {
  loadState: LoadState;
  /** With `title` and `message`, says why the loaded data allows no inspection. */
  icon: IconSource;
  title: string;
  message: string;
}

export function UnavailableInspection({
  loadState,
  ...emptyStateProps
}: UnavailableInspectionProps): ReactElement {
  const navigation = useNavigation();

  return (
    <LoadGuard {...loadState}>
      <EmptyState
        {...emptyStateProps}
        action={{
          label: t('inspections.unavailable.action'),
          onPress: () =>
            navigation.navigate('Tabs', { screen: 'Route' }, { pop: true }),
        }}
      />
    </LoadGuard>
  );
}
