import type { ReactElement } from 'react';

import { useNavigation } from '@react-navigation/native';
import IconGolf from '@tabler/icons-react-native/IconGolf';
import IconPlus from '@tabler/icons-react-native/IconPlus';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { useDataLoadState } from '@/hooks/useDataLoadState';

export function NoCartsState(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { status, retryLoad } = useDataLoadState();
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
      icon={IconGolf}
      title={t('bookings.picker.noCarts.title')}
      message={t('bookings.picker.noCarts.message')}
      action={{
        label: t('bookings.picker.noCarts.action'),
        icon: IconPlus,
        onPress: () => navigation.navigate('CartForm'),
      }}
    />
  );
}
