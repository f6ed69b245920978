import type { ReactElement } from 'react';

import IconCarOff from '@tabler/icons-react-native/IconCarOff';

import { LoadGuard } from '@/components/shell/LoadGuard';
import { NotFoundState } from '@/components/ui/NotFoundState';
import { StackScreen } from '@/components/ui/StackScreen';
import { useDataLoadState } from '@/hooks/useDataLoadState';
import { t } from '@/translation';

/** The screen for a cart that is still loading or is not in the fleet. */
export function MissingCart(): ReactElement {
  const loadState = useDataLoadState();

  return (
    <StackScreen title={t('common.cart')}>
      <LoadGuard {...loadState}>
        <NotFoundState
          icon={IconCarOff}
          title={t('fleet.detail.missingTitle')}
          message={t('fleet.detail.missingMessage')}
        />
      </LoadGuard>
    </StackScreen>
  );
}
