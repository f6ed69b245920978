import type { ReactElement } from 'react';

import IconCircleCheck from '@tabler/icons-react-native/IconCircleCheck';

import { LoadGuard } from '@/components/shell/LoadGuard';
import { EmptyState } from '@/components/ui/EmptyState';
import type { DriverRoute } from '@/domain/stops/buildDriverRoute';
import { formatCalendarDate } from '@/domain/time/formatDates';
import { useData } from '@/hooks/useData';
import type { LoadState } from '@/hooks/useLoadState';
import { t } from '@/translation';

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
  const syncedDate = useData((data) => data.syncedDate);
  const openCount = route.openStops.length;
  const hasDoneStops = route.doneStops.length > 0;
  const textKey = hasDoneStops ? 'route.allDone' : 'route.empty';
  const openStopsAction = {
    label: t('route.empty.seeOpen', { count: openCount }),
    onPress: onShowOpenStops,
  };
  const errorText = {
    title: t('route.stale.title'),
    message: syncedDate
      ? t('route.stale.message', {
          date: formatCalendarDate(syncedDate, 'long'),
        })
      : t('common.loadError.message'),
  };

  return (
    <LoadGuard
      {...loadState}
      errorText={errorText}
    >
      {segment === 'open' ? (
        <EmptyState
          icon={IconCircleCheck}
          title={t('route.noOpenStops.title')}
          message={t('route.noOpenStops.message')}
        />
      ) : (
        <EmptyState
          icon={hasDoneStops ? IconCircleCheck : undefined}
          title={t(`${textKey}.title`)}
          message={t(`${textKey}.message`)}
          action={openCount > 0 ? openStopsAction : undefined}
        />
      )}
    </LoadGuard>
  );
}
