import type { ReactElement } from 'react';

import { useNavigation } from '@react-navigation/native';
import IconPlus from '@tabler/icons-react-native/IconPlus';

import { SetupGuide } from '@/components/setup/SetupGuide';
import { LoadGuard } from '@/components/shell/LoadGuard';
import { EmptyState } from '@/components/ui/EmptyState';
import { useDataLoadState } from '@/hooks/useDataLoadState';
import { useHasOfficeRole } from '@/hooks/useHasOfficeRole';
import { t } from '@/translation';

export function EmptyFleetState(): ReactElement {
  const navigation = useNavigation();
  const loadState = useDataLoadState();
  const hasOfficeRole = useHasOfficeRole();

  return (
    <LoadGuard {...loadState}>
      <SetupGuide>
        <EmptyState
          title={t('fleet.empty.title')}
          message={t(
            hasOfficeRole ? 'fleet.empty.office' : 'fleet.empty.driver'
          )}
          action={
            hasOfficeRole
              ? {
                  label: t('fleet.addCarts'),
                  icon: IconPlus,
                  onPress: () => navigation.navigate('CartForm'),
                }
              : undefined
          }
        />
      </SetupGuide>
    </LoadGuard>
  );
}
