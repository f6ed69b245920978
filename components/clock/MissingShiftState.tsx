import type { ReactElement } from 'react';

import IconClockQuestion from '@tabler/icons-react-native/IconClockQuestion';

import { LoadGuard } from '@/components/shell/LoadGuard';
import { NotFoundState } from '@/components/ui/NotFoundState';
import type { LoadState } from '@/hooks/useLoadState';
import { t } from '@/translation';

/** Fills a screen whose shift is loading, unreachable or unknown. */
export function MissingShiftState(loadState: LoadState): ReactElement {
  return (
    <LoadGuard {...loadState}>
      <NotFoundState
        icon={IconClockQuestion}
        title={t('clock.detail.notFoundTitle')}
        message={t('clock.detail.notFoundMessage')}
      />
    </LoadGuard>
  );
}
