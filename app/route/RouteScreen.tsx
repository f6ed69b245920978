import { type ReactElement, useState } from 'react';

import { DoubleTapGuard } from '@/components/clock/DoubleTapGuard';
import { ShiftBanner } from '@/components/clock/ShiftBanner';
import { OutboxStatusBanner } from '@/components/outbox/OutboxStatusBanner';
import { DoneStopsToggle } from '@/components/route/DoneStopsToggle';
import { DraftBanners } from '@/components/route/DraftBanners';
import { NextActionCard } from '@/components/route/NextActionCard';
import { RouteEmptyState } from '@/components/route/RouteEmptyState';
import { StaleRouteBanner } from '@/components/route/StaleRouteBanner';
import { StopCard } from '@/components/route/StopCard';
import { StopSwipeRow } from '@/components/route/StopSwipeRow';
import {
  type RouteRow,
  type RouteSegment,
  buildOpenRows,
  buildOwnRows,
} from '@/components/route/buildRouteRows';
import { useStopOwnership } from '@/components/route/useStopOwnership';
import { Caption } from '@/components/ui/Caption';
import { ItemList } from '@/components/ui/ItemList';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { TabScreen } from '@/components/ui/TabScreen';
import { formatCalendarDate } from '@/domain/time/formatDates';
import { useData } from '@/hooks/useData';
import { useDriverRoute } from '@/hooks/useDriverRoute';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';
import { useLoadState } from '@/hooks/useLoadState';
import { useNextAction } from '@/hooks/useNextAction';
import { t } from '@/translation';

const SECTION_TITLE_KEYS = {
  overdue: 'route.overdue',
  today: 'common.today',
  tomorrow: 'common.tomorrow',
} as const;

export function RouteScreen(): ReactElement {
  const today = useData((data) => data.today);
  const syncedDate = useData((data) => data.syncedDate);
  const loadState = useLoadState(syncedDate === today);
  const route = useDriverRoute();
  const { nextAction, skipTruckCheck } = useNextAction(route);
  const ownership = useStopOwnership();
  const isNarrow = useIsNarrowWindow();
  const [segment, setSegment] = useState<RouteSegment>('own');
  const [isDoneExpanded, setIsDoneExpanded] = useState(false);

  const { dueStops, upcomingStops, doneStops, openStops } = route;
  const doneCount = doneStops.length;
  const stopCount = doneCount + dueStops.length;
  const dateText = formatCalendarDate(today, isNarrow ? 'medium' : 'long');
  const nextStopId = nextAction?.kind === 'stop' ? nextAction.stop.id : null;
  const rows =
    segment === 'own'
      ? buildOwnRows(route, today, { nextStopId, isDoneExpanded })
      : buildOpenRows(route, today);
  const isEmpty = rows[0]?.type === 'empty';

  function renderRow({ item: row }: { item: RouteRow }): ReactElement {
    switch (row.type) {
      case 'stop':
        return (
          <StopSwipeRow
            stop={row.stop}
            ownership={ownership}
          >
            {(stopProps) => <StopCard {...stopProps} />}
          </StopSwipeRow>
        );
      case 'header':
        return <SectionHeader title={t(SECTION_TITLE_KEYS[row.key])} />;
      case 'last_stop':
        return <Caption align="center">{t('route.lastStop')}</Caption>;
      case 'done_toggle':
        return (
          <DoneStopsToggle
            stopCount={doneCount}
            isExpanded={isDoneExpanded}
            onPress={() => setIsDoneExpanded(!isDoneExpanded)}
          />
        );
      case 'empty':
        return (
          <RouteEmptyState
            segment={segment}
            route={route}
            loadState={loadState}
            onShowOpenStops={() => setSegment('open')}
          />
        );
    }
  }

  const header = (
    <>
      <ShiftBanner />
      <OutboxStatusBanner />
      {!isEmpty && <StaleRouteBanner status={loadState.status} />}
      <DraftBanners nextAction={nextAction} />
      {nextAction && (
        <DoubleTapGuard hasClockOut={nextAction.kind === 'clock_out'}>
          <NextActionCard
            action={nextAction}
            ownership={ownership}
            onSkipTruckCheck={skipTruckCheck}
          />
        </DoubleTapGuard>
      )}
      {syncedDate !== null && (
        <SegmentedControl
          aria-label={t('route.segments')}
          value={segment}
          onChange={setSegment}
          options={[
            {
              value: 'own',
              label: t('route.myStops', {
                count: dueStops.length + upcomingStops.length,
              }),
            },
            {
              value: 'open',
              label: t('route.openStops', { count: openStops.length }),
            },
          ]}
        />
      )}
      {segment === 'open' && !isEmpty && (
        <Caption align="center">{t('route.swipeToTake')}</Caption>
      )}
    </>
  );

  return (
    <TabScreen
      title={t('route.title')}
      subtitle={
        stopCount > 0
          ? t('route.progress', { date: dateText, doneCount, stopCount })
          : dateText
      }
      layout="fill"
    >
      <ItemList
        data={rows}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.type}
        renderItem={renderRow}
        ListHeaderComponent={header}
      />
    </TabScreen>
  );
}
