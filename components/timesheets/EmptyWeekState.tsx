import type { ReactElement } from 'react';

import IconCalendarTime from '@tabler/icons-react-native/IconCalendarTime';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { SkeletonList } from '@/components/ui/SkeletonList';
import type { LoadState } from '@/hooks/useLoadState';

/** Fills a timesheet whose week is loading, unreachable or without shifts. */
export function EmptyWeekState({ status, retryLoad }: LoadState): ReactElement {
  const { t } = useTranslation();

  if (status === 'loading') return <SkeletonList />;
  if (status !== 'ready')
    return (
      <ErrorState
        variant={status}
        onRetry={retryLoad}
      />
    );
  return (
    <EmptyState
      icon={IconCalendarTime}
      title={t('timesheets.emptyTitle')}
      message={t('timesheets.emptyMessage')}
    />
  );
}
