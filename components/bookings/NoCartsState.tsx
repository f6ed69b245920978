import type { ReactElement } from 'react';

import { useNavigation } from '@react-navigation/native';
import IconGolf from '@tabler/icons-react-native/IconGolf';
import IconPlus from '@tabler/icons-react-native/IconPlus';

import { LoadGuard } from '@/components/shell/LoadGuard';
import { EmptyState } from '@/components/ui/EmptyState';
import { useDataLoadState } from '@/hooks/useDataLoadState';
import { t } from '@/translation';

export function NoCartsState(): ReactElement {
  const navigation = useNavigation();
  const loadState = useDataLoadState();
  return (
    <LoadGuard {...loadState}>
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
    </LoadGuard>
  );
}
