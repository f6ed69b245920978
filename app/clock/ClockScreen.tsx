import type { ReactElement } from 'react';

import { StyleSheet, View } from 'react-native';

import IconCalendarTime from '@tabler/icons-react-native/IconCalendarTime';

import { ClockCard } from '@/components/clock/ClockCard';
import { SectionLoadState } from '@/components/clock/SectionLoadState';
import { ShiftRow } from '@/components/clock/ShiftRow';
import { ShiftWarnings } from '@/components/clock/ShiftWarnings';
import { TruckCheckSection } from '@/components/clock/TruckCheckSection';
import { buildHistoryRows } from '@/components/clock/buildHistoryRows';
import { EmptyState } from '@/components/ui/EmptyState';
import { ItemList } from '@/components/ui/ItemList';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { TabScreen } from '@/components/ui/TabScreen';
import { spacing } from '@/constants/theme';
import { formatCalendarDate } from '@/domain/time/formatDates';
import { useData } from '@/hooks/useData';
import { useDataLoadState } from '@/hooks/useDataLoadState';
import { useShiftHistory } from '@/hooks/useShiftHistory';
import { t } from '@/translation';

export function ClockScreen(): ReactElement {
  const today = useData((state) => state.today);
  const hasLocalShift = useData(
    (state) => Object.keys(state.shifts).length > 0
  );
  const { status: syncStatus } = useDataLoadState();
  const { summaries, isComplete, loadNextPage, ...historyState } =
    useShiftHistory();
  const titles = {
    title: t('clock.title'),
    subtitle: formatCalendarDate(today, 'long'),
  };

  // The first sync can bring a shift that another phone opened.
  if (syncStatus === 'loading' && !hasLocalShift) {
    return (
      <TabScreen {...titles}>
        <SkeletonList />
      </TabScreen>
    );
  }

  return (
    <TabScreen
      {...titles}
      layout="fill"
    >
      <ItemList
        testID="shift-history"
        variant="rows"
        data={buildHistoryRows(summaries, isComplete, today)}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.kind}
        renderItem={({ item: row, index }) =>
          row.kind === 'shift' ? (
            <ShiftRow summary={row.summary} />
          ) : (
            <View style={index > 0 && styles.olderWeek}>
              <SectionHeader
                title={row.title}
                caption={row.caption}
              />
            </View>
          )
        }
        onEndReached={loadNextPage}
        ListHeaderComponent={
          <>
            <ClockCard
              todaySummaries={summaries.filter(({ date }) => date === today)}
            />
            <ShiftWarnings />
            <TruckCheckSection />
          </>
        }
        ListEmptyComponent={
          isComplete ? (
            <EmptyState
              icon={IconCalendarTime}
              title={t('clock.history.emptyTitle')}
              message={t('clock.history.emptyMessage')}
            />
          ) : null
        }
        ListFooterComponent={
          <SectionLoadState
            section="history"
            loadState={historyState}
          />
        }
      />
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  olderWeek: { paddingTop: spacing.xl },
});
