import type { ReactElement } from 'react';

import IconCalendarTime from '@tabler/icons-react-native/IconCalendarTime';
import { useTranslation } from 'react-i18next';

import { LoadGuard } from '@/components/shell/LoadGuard';
import { EmptyState } from '@/components/ui/EmptyState';
import type { LoadState } from '@/hooks/useLoadState';

/** Fills a timesheet whose week is loading, unreachable or without shifts. */
export function EmptyWeekState(loadState: LoadState): ReactElement {
  const { t } = useTranslation();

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
