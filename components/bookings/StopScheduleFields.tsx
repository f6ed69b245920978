import type { ReactElement } from 'react';

import { DateField } from '@/components/pickers/DateField';
import { FieldRow } from '@/components/pickers/FieldRow';
import { WindowField } from '@/components/pickers/WindowField';
import {
  DATE_FIELDS,
  type StopSchedule,
} from '@/domain/bookings/bookingSchedule';
import type { StopType } from '@/domain/stops/types';
import type { CalendarDate } from '@/domain/time/types';
import { t } from '@/translation';

import { formatBookingError } from './formatBooking';

interface StopScheduleFieldsProps {
  type: StopType;
  value: StopSchedule;
  onChange: (value: StopSchedule) => void;
  minimumDate: CalendarDate;
  disabled?: boolean;
  dateErrorCode?: string;
  windowErrorCode?: string;
}

export function StopScheduleFields({
  type,
  value,
  onChange,
  minimumDate,
  disabled,
  dateErrorCode,
  windowErrorCode,
}: StopScheduleFieldsProps): ReactElement {
  return (
    <FieldRow>
      <DateField
        label={t(`common.stopType.${type}`)}
        aria-label={t(`bookings.fields.${DATE_FIELDS[type]}`)}
        value={value.date}
        onChange={(date) => onChange({ ...value, date })}
        minimumDate={minimumDate}
        disabled={disabled}
        error={dateErrorCode && formatBookingError(dateErrorCode)}
      />
      <WindowField
        label={t('bookings.form.window')}
        aria-label={t(`bookings.fields.${type}_window_start`)}
        value={{ start: value.window_start, end: value.window_end }}
        onChange={({ start, end }) =>
          onChange({ ...value, window_start: start, window_end: end })
        }
        disabled={disabled}
        error={windowErrorCode && formatBookingError(windowErrorCode)}
      />
    </FieldRow>
  );
}
