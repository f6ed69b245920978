import type { ReactElement } from 'react';

import IconClockQuestion from '@tabler/icons-react-native/IconClockQuestion';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { SkeletonList } from '@/components/ui/SkeletonList';
import type { LoadState } from '@/hooks/useLoadState';

/** Fills a screen whose shift is loading, unreachable or unknown. */
export function MissingShiftState({
  status,
  retryLoad,
}: LoadState): ReactElement {
  const { t } = useTranslation();

  if (status === 'loading') return <SkeletonList rowCount={3} />;
  if (status !== 'ready')
    return (
      <ErrorState
        variant={status}
        onRetry={retryLoad}
      />
    );
  return (
    <EmptyState
      icon={IconClockQuestion}
      title={t('clock.detail.notFoundTitle')}
      message={t('clock.detail.notFoundMessage')}
    />
  );
}
