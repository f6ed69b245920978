import type { ReactElement } from 'react';

import IconUserOff from '@tabler/icons-react-native/IconUserOff';

import { LoadGuard } from '@/components/shell/LoadGuard';
import { EmptyState } from '@/components/ui/EmptyState';
import { StackScreen } from '@/components/ui/StackScreen';
import { useDataLoadState } from '@/hooks/useDataLoadState';
import { t } from '@/translation';

/** The screen for a member who is still loading or is not in the company. */
export function MissingMember(): ReactElement {
  const loadState = useDataLoadState();

  return (
    <StackScreen title={t('team.detail.title')}>
      <LoadGuard {...loadState}>
        <EmptyState
          icon={IconUserOff}
          title={t('team.detail.missingTitle')}
          message={t('team.detail.missingMessage')}
        />
      </LoadGuard>
    </StackScreen>
  );
}
