import type { ReactElement } from 'react';

import IconCarOff from '@tabler/icons-react-native/IconCarOff';

import { LoadGuard } from '@/components/shell/LoadGuard';
import { EmptyState } from '@/components/ui/EmptyState';
import { StackScreen } from '@/components/ui/StackScreen';
import { useDataLoadState } from '@/hooks/useDataLoadState';
import { t } from '@/translation';

/** The screen for a cart that is still loading or is not in the fleet. */
export function MissingCart(): ReactElement {
  const loadState = useDataLoadState();

  return (
    <StackScreen title={t('common.cart')}>
      <LoadGuard {...loadState}>
        <EmptyState
          icon={IconCarOff}
          title={t('fleet.detail.missingTitle')}
          message={t('fleet.detail.missingMessage')}
        />
      </LoadGuard>
    </StackScreen>
  );
}
