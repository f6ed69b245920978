import type { ReactElement } from 'react';

import { StyleSheet, View } from 'react-native';

import IconChevronLeft from '@tabler/icons-react-native/IconChevronLeft';
import IconChevronRight from '@tabler/icons-react-native/IconChevronRight';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { Touchable } from '@/components/ui/Touchable';
import { sizes, spacing } from '@/constants/theme';
import {
  DAYS_PER_WEEK,
  addCalendarDays,
  getWeekStart,
} from '@/domain/time/calendarDates';
import { formatDateRangeFromToday } from '@/domain/time/formatDateFromToday';
import type { CalendarDate } from '@/domain/time/types';
import { useData } from '@/hooks/useData';
import { t } from '@/translation';

interface WeekNavigatorProps {
  weekStart: CalendarDate;
  /** Null selects the current week. */
  onChange: (weekStart: CalendarDate | null) => void;
}

export function WeekNavigator({
  weekStart,
  onChange,
}: WeekNavigatorProps): ReactElement {
  const today = useData((state) => state.today);
  const weekEnd = addCalendarDays(weekStart, DAYS_PER_WEEK - 1);
  const title = (
    <AppText
      role="heading"
      aria-live="polite"
      variant="section"
      color="textHeading"
      align="center"
    >
      {formatDateRangeFromToday(weekStart, weekEnd, today, 'monthDay')}
    </AppText>
  );

  return (
    <View style={styles.row}>
      <IconButton
        icon={IconChevronLeft}
        label={t('rentals.week.previous')}
        onPress={() => onChange(addCalendarDays(weekStart, -DAYS_PER_WEEK))}
      />
      {weekStart === getWeekStart(today) ? (
        <View style={styles.title}>{title}</View>
      ) : (
        <Touchable
          onPress={() => onChange(null)}
          style={styles.title}
        >
          {title}
          <AppText
            variant="footnote"
            color="link"
            align="center"
          >
            {t('rentals.week.current')}
          </AppText>
        </Touchable>
      )}
      <IconButton
        icon={IconChevronRight}
        label={t('rentals.week.next')}
        onPress={() => onChange(addCalendarDays(weekStart, DAYS_PER_WEEK))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: -spacing.xxs,
  },
  title: { flex: 1, minHeight: sizes.touchTarget, justifyContent: 'center' },
});
