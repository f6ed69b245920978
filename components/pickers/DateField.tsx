import { type ReactElement, useState } from 'react';

import IconCalendar from '@tabler/icons-react-native/IconCalendar';

import { PickerField } from '@/components/ui/PickerField';
import { formatDateFromToday } from '@/domain/time/formatDateFromToday';
import type { CalendarDate } from '@/domain/time/types';
import { useData } from '@/hooks/useData';

import { DateDialog } from './DateDialog';
import type { ValueFieldProps } from './types';

interface DateFieldProps extends ValueFieldProps<CalendarDate> {
  minimumDate?: CalendarDate;
  maximumDate?: CalendarDate;
}

export function DateField({
  value,
  onChange,
  minimumDate,
  maximumDate,
  ...fieldProps
}: DateFieldProps): ReactElement {
  const today = useData((state) => state.today);
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <PickerField
        {...fieldProps}
        value={formatDateFromToday(value, today)}
        icon={IconCalendar}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DateDialog
          title={fieldProps['aria-label'] ?? fieldProps.label}
          value={value}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
