import type { ReactElement } from 'react';

import IconCircleCheck from '@tabler/icons-react-native/IconCircleCheck';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { SkeletonList } from '@/components/ui/SkeletonList';
import type { DriverRoute } from '@/domain/stops/buildDriverRoute';
import { formatCalendarDate } from '@/domain/time/formatDates';
import { useData } from '@/hooks/useData';
import type { LoadState } from '@/hooks/useLoadState';

import type { RouteSegment } from './buildRouteRows';

interface RouteEmptyStateProps {
  segment: RouteSegment;
  route: DriverRoute;
  loadState: LoadState;
  onShowOpenStops: () => void;
}

/** Says that there are no stops only when the data was synced today. */
export function RouteEmptyState({
  segment,
  route,
  loadState,
  onShowOpenStops,
}: RouteEmptyStateProps): ReactElement {
  const { t } = useTranslation();
  const syncedDate = useData((data) => data.syncedDate);
  const { status, retryLoad } = loadState;

  if (status === 'loading') return <SkeletonList />;
  if (status !== 'ready') {
    const message = syncedDate
      ? t('route.stale.message', {
          date: formatCalendarDate(syncedDate, 'long'),
        })
      : t('route.stale.neverSyncedMessage');
    return (
      <ErrorState
        variant={status}
        onRetry={retryLoad}
        title={t('route.stale.title')}
        message={message}
      />
    );
  }
  if (segment === 'open') {
    return (
      <EmptyState
        icon={IconCircleCheck}
        title={t('route.noOpenStops.title')}
        message={t('route.noOpenStops.message')}
      />
    );
  }

  const openCount = route.openStops.length;
  const textKey = route.doneStops.length > 0 ? 'route.allDone' : 'route.empty';
  const openStopsAction = {
    label: t('route.empty.seeOpen', { count: openCount }),
    onPress: onShowOpenStops,
  };
  return (
    <EmptyState
      icon={route.doneStops.length > 0 ? IconCircleCheck : undefined}
      title={t(`${textKey}.title`)}
      message={t(`${textKey}.message`)}
      action={openCount > 0 ? openStopsAction : undefined}
    />
  );
}
