import { type ReactElement, useState } from 'react';

import { TodayRentalList } from '@/components/rentals/TodayRentalList';
import { WeekCalendar } from '@/components/rentals/WeekCalendar';
import { WeekNavigator } from '@/components/rentals/WeekNavigator';
import { PartialDataBanner } from '@/components/shell/PartialDataBanner';
import { StaleDataBanner } from '@/components/shell/StaleDataBanner';
import { SearchField } from '@/components/ui/SearchField';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { TabScreen } from '@/components/ui/TabScreen';
import { listTodayRentals } from '@/domain/rentals/listTodayRentals';
import { countVisits } from '@/domain/rentals/rentalVisits';
import { getWeekStart } from '@/domain/time/calendarDates';
import { formatCalendarDate } from '@/domain/time/formatDates';
import type { CalendarDate } from '@/domain/time/types';
import { useData } from '@/hooks/useData';
import { useIsDataStale } from '@/hooks/useIsDataStale';
import { useWeekVisits } from '@/hooks/useWeekVisits';
import { t } from '@/translation';

const VIEWS = ['today', 'week'] as const;

export function RentalsScreen(): ReactElement {
  const today = useData((state) => state.today);
  const bookings = useData((state) => state.bookings);
  const stops = useData((state) => state.stops);
  const isStale = useIsDataStale();
  const [view, setView] = useState<(typeof VIEWS)[number]>('today');
  const [searchText, setSearchText] = useState('');
  const [selectedWeekStart, setSelectedWeekStart] =
    useState<CalendarDate | null>(null);
  const currentWeekStart = getWeekStart(today);
  const weekStart = selectedWeekStart ?? currentWeekStart;
  const weekResult = useWeekVisits(weekStart);
  const todayRentals = listTodayRentals(bookings, Object.values(stops), today);

  function getSubtitle(): string {
    const visits =
      view === 'week'
        ? weekResult.visits
        : todayRentals.flatMap(({ visit }) =>
            visit?.date === today ? visit : []
          );
    if (visits.length === 0) return formatCalendarDate(today, 'long');
    const weekKey = weekStart === currentWeekStart ? 'thisWeek' : 'otherWeek';
    return t(
      `rentals.counts.${view === 'week' ? weekKey : 'today'}`,
      countVisits(visits)
    );
  }

  return (
    <TabScreen
      title={t('rentals.title')}
      subtitle={getSubtitle()}
      layout="fill"
      toolbar={
        <>
          <SegmentedControl
            aria-label={t('rentals.title')}
            options={VIEWS.map((value) => ({
              value,
              label: t(`rentals.views.${value}`),
            }))}
            value={view}
            onChange={setView}
          />
          {view === 'today' ? (
            <SearchField
              value={searchText}
              onChangeText={setSearchText}
              placeholder={t('rentals.searchPlaceholder')}
            />
          ) : (
            <WeekNavigator
              weekStart={weekStart}
              onChange={setSelectedWeekStart}
            />
          )}
          {view === 'week' && weekResult.status !== 'ready' ? (
            <PartialDataBanner
              loadState={weekResult}
              message={t('rentals.week.partial')}
            />
          ) : (
            isStale && <StaleDataBanner />
          )}
        </>
      }
    >
      {view === 'today' ? (
        <TodayRentalList
          rentals={todayRentals}
          searchText={searchText}
          onClearSearch={() => setSearchText('')}
          onShowWeek={() => setView('week')}
        />
      ) : (
        <WeekCalendar
          key={weekStart}
          weekStart={weekStart}
          result={weekResult}
        />
      )}
    </TabScreen>
  );
}
