import { type ReactElement, useState } from 'react';

import IconArrowsSort from '@tabler/icons-react-native/IconArrowsSort';

import type { StackScreenProps } from '@/app/navigation/routes';
import { DispatchList } from '@/components/dispatch/DispatchList';
import { DriverSummaryCard } from '@/components/dispatch/DriverSummaryCard';
import { RouteOrderEditor } from '@/components/dispatch/RouteOrderEditor';
import { SelectionActions } from '@/components/dispatch/SelectionActions';
import { buildWorkloadRows } from '@/components/dispatch/buildDispatchRows';
import { useStopSelection } from '@/components/dispatch/useStopSelection';
import { LoadGuard } from '@/components/shell/LoadGuard';
import { StaleDataBanner } from '@/components/shell/StaleDataBanner';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { StackScreen } from '@/components/ui/StackScreen';
import { useData } from '@/hooks/useData';
import { useDispatchDay } from '@/hooks/useDispatchDay';
import { useIsConnected } from '@/hooks/useIsConnected';
import { t } from '@/translation';

export function DriverRouteScreen({
  navigation,
  route,
}: StackScreenProps<'DriverRoute'>): ReactElement {
  const { userId, date } = route.params;
  const driver = useData((data) => data.users[userId]);
  const isConnected = useIsConnected();
  const { day, loadState } = useDispatchDay(date);
  const [isReordering, setIsReordering] = useState(false);
  const workload =
    loadState.status === 'ready'
      ? day.workloads.find((candidate) => candidate.driver.id === userId)
      : undefined;
  const unfinishedStops = workload?.unfinishedStops ?? [];
  const selection = useStopSelection(unfinishedStops);
  // `sequence` orders one date, so overdue stops keep their own order.
  const orderableStops = unfinishedStops.filter((stop) => stop.date === date);

  if (isReordering && driver) {
    return (
      <RouteOrderEditor
        driver={driver}
        stops={orderableStops}
        day={day}
        onClose={() => setIsReordering(false)}
      />
    );
  }

  function renderFooter(): ReactElement | null {
    if (selection.selectedStops.length > 0) {
      return (
        <SelectionActions
          selection={selection}
          day={day}
        />
      );
    }
    return orderableStops.length > 1 ? (
      <Button
        label={t('dispatch.reorder.action')}
        icon={IconArrowsSort}
        variant="secondary"
        onPress={() => setIsReordering(true)}
      />
    ) : null;
  }

  return (
    <StackScreen
      title={driver?.full_name ?? t('dispatch.route.title')}
      layout="fill"
      toolbar={workload && !isConnected && <StaleDataBanner />}
      footer={renderFooter()}
    >
      <DispatchList
        rows={workload ? buildWorkloadRows(workload, day) : []}
        day={day}
        selection={selection}
        ListHeaderComponent={
          workload && (
            <DriverSummaryCard
              workload={workload}
              day={day}
            />
          )
        }
        ListEmptyComponent={
          <LoadGuard {...loadState}>
            <EmptyState
              title={t('dispatch.route.emptyTitle')}
              message={t('dispatch.route.emptyMessage')}
              action={{
                label: t('dispatch.route.seeOpenStops'),
                onPress: () =>
                  navigation.navigate('DispatchStops', {
                    date,
                    filter: 'open',
                  }),
              }}
            />
          </LoadGuard>
        }
      />
    </StackScreen>
  );
}
