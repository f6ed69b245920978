import { type ReactElement, useState } from 'react';

import { palettes, radii, spacing, textStyles } from '@/constants/theme';
import { toLocalTime, toTimeOfDay } from '@/domain/time/timeWindows';
import type { DateTimePickerProps } from '@/lib/services/dateTimePicker';

import { StandInCalendar } from './StandInCalendar';

export function StandInDateTimePicker({
  mode,
  value,
  minimumDate,
  maximumDate,
  colorScheme,
  onConfirm,
  renderSheet,
}: DateTimePickerProps): ReactElement {
  const [selectedValue, setSelectedValue] = useState(value);
  const colors = palettes[colorScheme];

  return renderSheet(
    mode === 'date' ? (
      <StandInCalendar
        value={selectedValue}
        minimumDate={minimumDate}
        maximumDate={maximumDate}
        onChange={setSelectedValue}
      />
    ) : (
      <input
        type="time"
        aria-label="Time of day"
        defaultValue={toTimeOfDay(value)}
        onChange={({ target }) => {
          if (target.value) setSelectedValue(toLocalTime(target.value));
        }}
        style={{
          alignSelf: 'center',
          margin: spacing.xl,
          padding: spacing.lg,
          border: 0,
          borderRadius: radii.card,
          fontFamily: textStyles.title.fontFamily,
          fontSize: textStyles.title.fontSize,
          color: colors.textHeading,
          background: colors.surface,
          colorScheme,
        }}
      />
    ),
    () => onConfirm(selectedValue)
  );
}
