import { type ReactElement, useRef, useState } from 'react';

import { type ScrollView, StyleSheet, View } from 'react-native';

import { ScrollBody } from '@/components/ui/ScrollBody';
import { useBottomInset } from '@/components/ui/insets';
import { DAYS_PER_WEEK, addCalendarDays } from '@/domain/time/calendarDates';
import type { CalendarDate } from '@/domain/time/types';
import { useData } from '@/hooks/useData';
import type { WeekVisitsResult } from '@/hooks/useWeekVisits';

import { WeekDayRow } from './WeekDayRow';
import { getInitialScroll } from './getInitialScroll';

interface WeekCalendarProps {
  weekStart: CalendarDate;
  result: WeekVisitsResult;
}

/** Opens scrolled so that today is visible. */
export function WeekCalendar({
  weekStart,
  result,
}: WeekCalendarProps): ReactElement {
  const today = useData((state) => state.today);
  const scrollRef = useRef<ScrollView>(null);
  const hasScrolledRef = useRef(false);
  const bottomInset = useBottomInset();
  const [viewportHeight, setViewportHeight] = useState<number | null>(null);
  const [heightsByDate, setHeightsByDate] = useState<
    Record<CalendarDate, number>
  >({});
  const dates = Array.from({ length: DAYS_PER_WEEK }, (_, index) =>
    addCalendarDays(weekStart, index)
  );

  const rowHeights = dates.flatMap((date) => heightsByDate[date] ?? []);
  const initialScroll =
    viewportHeight !== null && rowHeights.length === dates.length
      ? getInitialScroll(
          rowHeights,
          dates.indexOf(today),
          viewportHeight - bottomInset
        )
      : null;

  function scrollOnce(offset: number): void {
    if (hasScrolledRef.current) return;
    hasScrolledRef.current = true;
    scrollRef.current?.scrollTo({ y: offset, animated: false });
  }

  return (
    <View
      style={styles.viewport}
      onLayout={({ nativeEvent }) =>
        setViewportHeight(nativeEvent.layout.height)
      }
    >
      <ScrollBody ref={scrollRef}>
        <View aria-busy={result.status === 'loading'}>
          {dates.map((date) => (
            <WeekDayRow
              key={date}
              date={date}
              visits={result.visits.filter((visit) => visit.date === date)}
              status={result.status}
              // The first height is kept, so that expanding a town does not move the list.
              onLayout={({ nativeEvent: { layout } }) =>
                setHeightsByDate((heights) => ({
                  [date]: layout.height,
                  ...heights,
                }))
              }
            />
          ))}
          {initialScroll && (
            <View
              style={{ height: initialScroll.bottomPadding }}
              onLayout={() => scrollOnce(initialScroll.offset)}
            />
          )}
        </View>
      </ScrollBody>
    </View>
  );
}

const styles = StyleSheet.create({ viewport: { flex: 1 } });
