import type { ReactElement } from 'react';

import IconUserOff from '@tabler/icons-react-native/IconUserOff';

import { LoadGuard } from '@/components/shell/LoadGuard';
import { NotFoundState } from '@/components/ui/NotFoundState';
import { StackScreen } from '@/components/ui/StackScreen';
import { useDataLoadState } from '@/hooks/useDataLoadState';
import { t } from '@/translation';

/** The screen for a member who is still loading or is not in the company. */
export function MissingMember(): ReactElement {
  const loadState = useDataLoadState();

  return (
    <StackScreen title={t('team.detail.title')}>
      <LoadGuard {...loadState}>
        <NotFoundState
          icon={IconUserOff}
          title={t('team.detail.missingTitle')}
          message={t('team.detail.missingMessage')}
        />
      </LoadGuard>
    </StackScreen>
  );
}
