import type { ReactElement } from 'react';

import IconCalendarTime from '@tabler/icons-react-native/IconCalendarTime';

import { LoadGuard } from '@/components/shell/LoadGuard';
import { EmptyState } from '@/components/ui/EmptyState';
import type { LoadState } from '@/hooks/useLoadState';
import { t } from '@/translation';

/** Fills a timesheet whose week is loading, unreachable or without shifts. */
export function EmptyWeekState(loadState: LoadState): ReactElement {
  return (
    <LoadGuard {...loadState}>
      <EmptyState
        icon={IconCalendarTime}
        title={t('timesheets.emptyTitle')}
        message={t('timesheets.emptyMessage')}
      />
    </LoadGuard>
  );
}
