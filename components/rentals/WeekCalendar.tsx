import { type ReactElement, useRef } from 'react';

import { type LayoutChangeEvent, type ScrollView, View } from 'react-native';

import { ScrollBody } from '@/components/ui/ScrollBody';
import { DAYS_PER_WEEK, addCalendarDays } from '@/domain/time/calendarDates';
import type { CalendarDate } from '@/domain/time/types';
import { useData } from '@/hooks/useData';
import type { WeekVisitsResult } from '@/hooks/useWeekVisits';

import { WeekDayRow } from './WeekDayRow';

interface WeekCalendarProps {
  weekStart: CalendarDate;
  result: WeekVisitsResult;
}

export function WeekCalendar({
  weekStart,
  result,
}: WeekCalendarProps): ReactElement {
  const today = useData((state) => state.today);
  const scrollRef = useRef<ScrollView>(null);
  const hasScrolledRef = useRef(false);
  const dates = Array.from({ length: DAYS_PER_WEEK }, (_, index) =>
    addCalendarDays(weekStart, index)
  );

  function scrollToToday({ nativeEvent }: LayoutChangeEvent): void {
    if (hasScrolledRef.current) return;
    hasScrolledRef.current = true;
    scrollRef.current?.scrollTo({ y: nativeEvent.layout.y, animated: false });
  }

  return (
    <ScrollBody ref={scrollRef}>
      <View aria-busy={result.status === 'loading'}>
        {dates.map((date) => (
          <WeekDayRow
            key={date}
            date={date}
            visits={result.visits.filter((visit) => visit.date === date)}
            status={result.status}
            onLayout={date === today ? scrollToToday : undefined}
          />
        ))}
      </View>
    </ScrollBody>
  );
}
