import type { ReactElement } from 'react';

import { StyleSheet, View } from 'react-native';

import IconChevronLeft from '@tabler/icons-react-native/IconChevronLeft';
import IconChevronRight from '@tabler/icons-react-native/IconChevronRight';

import { formatWeekDates } from '@/components/clock/formatShiftText';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { spacing } from '@/constants/theme';
import { DAYS_PER_WEEK, addCalendarDays } from '@/domain/time/calendarDates';
import type { CalendarDate } from '@/domain/time/types';
import { useData } from '@/hooks/useData';
import { t } from '@/translation';

interface WeekSelectorProps {
  weekStart: CalendarDate;
  onChange: (weekStart: CalendarDate) => void;
}

/** Steps through the current and earlier weeks. */
export function WeekSelector({
  weekStart,
  onChange,
}: WeekSelectorProps): ReactElement {
  const today = useData((state) => state.today);
  const nextWeekStart = addCalendarDays(weekStart, DAYS_PER_WEEK);

  return (
    <View style={styles.row}>
      <AppText
        role="heading"
        aria-live="polite"
        variant="cardTitle"
        color="textHeading"
        style={styles.title}
      >
        {formatWeekDates(weekStart, today)}
      </AppText>
      <IconButton
        icon={IconChevronLeft}
        label={t('timesheets.previousWeek')}
        onPress={() => onChange(addCalendarDays(weekStart, -DAYS_PER_WEEK))}
      />
      <IconButton
        icon={IconChevronRight}
        label={t('timesheets.nextWeek')}
        disabled={nextWeekStart > today}
        onPress={() => onChange(nextWeekStart)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  title: { flex: 1 },
});
