import type { ReactElement } from 'react';

import { StyleSheet, View } from 'react-native';

import IconChevronLeft from '@tabler/icons-react-native/IconChevronLeft';
import IconChevronRight from '@tabler/icons-react-native/IconChevronRight';

import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { spacing } from '@/constants/theme';
import { addCalendarDays, countDaysBetween } from '@/domain/time/calendarDates';
import type { CalendarDate } from '@/domain/time/types';
import { useData } from '@/hooks/useData';
import { t } from '@/translation';
import { formatDayLabel } from '@/translation/formatDayLabel';

interface DayStepperProps {
  date: CalendarDate;
  onChange: (date: CalendarDate) => void;
}

export function DayStepper({ date, onChange }: DayStepperProps): ReactElement {
  const today = useData((data) => data.today);
  const dayOffset = countDaysBetween(today, date);
  const count = Math.abs(dayOffset);

  return (
    <SectionHeader
      title={
        count > 1
          ? t(dayOffset > 0 ? 'dispatch.day.future' : 'dispatch.day.past', {
              count,
            })
          : formatDayLabel(date, today)
      }
      trailing={
        <View style={styles.controls}>
          <IconButton
            icon={IconChevronLeft}
            label={t('dispatch.day.previous')}
            onPress={() => onChange(addCalendarDays(date, -1))}
          />
          <Button
            label={t('common.today')}
            aria-label={t('dispatch.day.backToToday')}
            variant="link"
            onPress={() => onChange(today)}
          />
          <IconButton
            icon={IconChevronRight}
            label={t('dispatch.day.next')}
            onPress={() => onChange(addCalendarDays(date, 1))}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  controls: {
    flexDirection: 'row',
    gap: spacing.xs,
    marginRight: -spacing.xxs,
  },
});
