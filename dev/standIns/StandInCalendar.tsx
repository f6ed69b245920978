import { type ReactElement, useState } from 'react';

import { StyleSheet, View } from 'react-native';

import IconChevronLeft from '@tabler/icons-react-native/IconChevronLeft';
import IconChevronRight from '@tabler/icons-react-native/IconChevronRight';
import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import { isSameMonth } from 'date-fns/isSameMonth';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfWeek } from 'date-fns/startOfWeek';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { Touchable } from '@/components/ui/Touchable';
import { radii, sizes } from '@/constants/theme';
import { useAppTheme } from '@/contexts/appThemeContext';
import { DAYS_PER_WEEK } from '@/domain/time/calendarDates';

const CELL_COUNT = 6 * DAYS_PER_WEEK;

interface StandInCalendarProps {
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  onChange: (value: Date) => void;
}

export function StandInCalendar({
  value,
  minimumDate,
  maximumDate,
  onChange,
}: StandInCalendarProps): ReactElement {
  const { colors } = useAppTheme();
  const [month, setMonth] = useState(startOfMonth(value));
  const days = Array.from({ length: CELL_COUNT }, (_, index) =>
    addDays(startOfWeek(month), index)
  );

  function renderDay(day: Date): ReactElement {
    const isSelected = isSameDay(day, value);
    const isDisabled = day < (minimumDate ?? day) || day > (maximumDate ?? day);
    return (
      <Touchable
        aria-label={format(day, 'MMM d, yyyy')}
        disabled={isDisabled}
        onPress={() => onChange(day)}
        style={[
          styles.day,
          isDisabled && styles.disabled,
          isSelected && { backgroundColor: colors.link },
        ]}
      >
        <AppText
          variant="option"
          color={isSelected ? 'onLink' : 'textPrimary'}
        >
          {day.getDate()}
        </AppText>
      </Touchable>
    );
  }

  return (
    <View>
      <View style={styles.header}>
        <AppText
          variant="bodyStrong"
          testID="calendar-month"
          style={styles.month}
        >
          {format(month, 'MMMM yyyy')}
        </AppText>
        <IconButton
          icon={IconChevronLeft}
          label="Previous month"
          variant="plain"
          onPress={() => setMonth(addMonths(month, -1))}
        />
        <IconButton
          icon={IconChevronRight}
          label="Next month"
          variant="plain"
          onPress={() => setMonth(addMonths(month, 1))}
        />
      </View>
      <View style={styles.grid}>
        {days.slice(0, DAYS_PER_WEEK).map((day) => (
          <View
            key={day.getDay()}
            style={styles.cell}
          >
            <AppText
              variant="badge"
              color="textSecondary"
            >
              {format(day, 'EEE')}
            </AppText>
          </View>
        ))}
        {days.map((day) => (
          <View
            key={day.getTime()}
            style={[styles.cell, styles.dayCell]}
          >
            {isSameMonth(day, month) && renderDay(day)}
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center' },
  month: { flex: 1 },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { width: '14.28%', alignItems: 'center', justifyContent: 'center' },
  dayCell: { height: sizes.touchTarget },
  day: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
  disabled: { opacity: 0.3 },
});
