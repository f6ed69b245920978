import { type ReactElement, useState } from 'react';

import { StyleSheet, View } from 'react-native';

import IconCalendar from '@tabler/icons-react-native/IconCalendar';

import { DateDialog } from '@/components/pickers/DateDialog';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { OptionRow } from '@/components/ui/OptionRow';
import { spacing } from '@/constants/theme';
import { DAYS_PER_WEEK, addCalendarDays } from '@/domain/time/calendarDates';
import type { CalendarDate } from '@/domain/time/types';
import { useData } from '@/hooks/useData';
import { t } from '@/translation';
import { formatDayLabel } from '@/translation/formatDayLabel';

interface DayPickerProps {
  date: CalendarDate;
  onChange: (date: CalendarDate) => void;
}

/** A header button that offers today and the next seven days, and a calendar for any other. */
export function DayPicker({ date, onChange }: DayPickerProps): ReactElement {
  const today = useData((data) => data.today);
  const [view, setView] = useState<'week' | 'calendar' | null>(null);
  const weekDates = Array.from({ length: DAYS_PER_WEEK + 1 }, (_, index) =>
    addCalendarDays(today, index)
  );

  return (
    <>
      <IconButton
        icon={IconCalendar}
        label={t('dispatch.day.change')}
        onPress={() => setView('week')}
      />
      <BottomSheet
        visible={view === 'week'}
        title={t('dispatch.day.choose')}
        onClose={() => setView(null)}
        footer={
          <Button
            label={t('dispatch.day.other')}
            variant="secondary"
            icon={IconCalendar}
            onPress={() => setView('calendar')}
          />
        }
      >
        <View
          role="radiogroup"
          style={styles.options}
        >
          {weekDates.map((weekDate) => (
            <OptionRow
              key={weekDate}
              role="radio"
              label={formatDayLabel(weekDate, today)}
              checked={weekDate === date}
              onPress={() => {
                setView(null);
                onChange(weekDate);
              }}
            />
          ))}
        </View>
      </BottomSheet>
      {view === 'calendar' && (
        <DateDialog
          title={t('dispatch.day.choose')}
          value={date}
          onChange={onChange}
          onClose={() => setView(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  options: { gap: spacing.sm },
});
