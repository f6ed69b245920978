import type { ReactElement } from 'react';

import { toCalendarDate, toLocalDate } from '@/domain/time/calendarDates';
import type { CalendarDate } from '@/domain/time/types';

import { DateTimeDialog } from './DateTimeDialog';

interface DateDialogProps {
  title: string;
  value: CalendarDate;
  minimumDate?: CalendarDate;
  maximumDate?: CalendarDate;
  onChange: (date: CalendarDate) => void;
  onClose: () => void;
}

/** A calendar, open while it is mounted. */
export function DateDialog({
  title,
  value,
  minimumDate,
  maximumDate,
  onChange,
  onClose,
}: DateDialogProps): ReactElement {
  // iOS displays an out-of-range value as the nearest limit without reporting it.
  function getInitialDate(): CalendarDate {
    if (minimumDate && value < minimumDate) return minimumDate;
    return maximumDate && value > maximumDate ? maximumDate : value;
  }

  return (
    <DateTimeDialog
      mode="date"
      title={title}
      value={toLocalDate(getInitialDate())}
      minimumDate={minimumDate ? toLocalDate(minimumDate) : undefined}
      maximumDate={maximumDate ? toLocalDate(maximumDate) : undefined}
      onConfirm={(localDate) => {
        onClose();
        onChange(toCalendarDate(localDate));
      }}
      onDismiss={onClose}
    />
  );
}
