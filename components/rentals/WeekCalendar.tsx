import type { ReactElement } from 'react';

import { View } from 'react-native';

import { useTranslation } from 'react-i18next';

import { PartialDataBanner } from '@/components/bookings/PartialDataBanner';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { DAYS_PER_WEEK, addCalendarDays } from '@/domain/time/calendarDates';
import type { CalendarDate } from '@/domain/time/types';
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
  const { t } = useTranslation();
  const dates = Array.from({ length: DAYS_PER_WEEK }, (_, index) =>
    addCalendarDays(weekStart, index)
  );

  return (
    <ScrollBody>
      <PartialDataBanner
        loadState={result}
        message={t('rentals.week.partial')}
      />
      <View aria-busy={result.status === 'loading'}>
        {dates.map((date) => (
          <WeekDayRow
            key={date}
            date={date}
            visits={result.visits.filter((visit) => visit.date === date)}
            status={result.status}
          />
        ))}
      </View>
    </ScrollBody>
  );
}
