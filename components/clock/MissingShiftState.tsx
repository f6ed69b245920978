import type { ReactElement } from 'react';

import IconClockQuestion from '@tabler/icons-react-native/IconClockQuestion';

import { LoadGuard } from '@/components/shell/LoadGuard';
import { EmptyState } from '@/components/ui/EmptyState';
import type { LoadState } from '@/hooks/useLoadState';
import { t } from '@/translation';

/** Fills a screen whose shift is loading, unreachable or unknown. */
export function MissingShiftState(loadState: LoadState): ReactElement {
  return (
    <LoadGuard {...loadState}>
      <EmptyState
        icon={IconClockQuestion}
        title={t('clock.detail.notFoundTitle')}
        message={t('clock.detail.notFoundMessage')}
      />
    </LoadGuard>
  );
}
