import { type ReactElement, useState } from 'react';

import IconClock from '@tabler/icons-react-native/IconClock';

import { PickerField } from '@/components/ui/PickerField';
import { formatTimeOfDay } from '@/domain/time/formatTimes';
import { toLocalTime, toTimeOfDay } from '@/domain/time/timeWindows';
import type { TimeOfDay } from '@/domain/time/types';

import { DateTimeDialog } from './DateTimeDialog';
import type { ValueFieldProps } from './types';

export function TimeField({
  value,
  onChange,
  ...fieldProps
}: ValueFieldProps<TimeOfDay>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <PickerField
        {...fieldProps}
        value={formatTimeOfDay(value)}
        icon={IconClock}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DateTimeDialog
          mode="time"
          title={fieldProps['aria-label'] ?? fieldProps.label}
          value={toLocalTime(value)}
          onConfirm={(localTime) => {
            setIsOpen(false);
            onChange(toTimeOfDay(localTime));
          }}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
