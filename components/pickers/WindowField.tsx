import { type ReactElement, useState } from 'react';

import IconClock from '@tabler/icons-react-native/IconClock';

import { PickerField } from '@/components/ui/PickerField';
import { formatWindow } from '@/domain/time/formatTimes';
import type { TimeWindow } from '@/domain/time/timeWindows';

import { WindowSheet } from './WindowSheet';
import type { ValueFieldProps } from './types';

export function WindowField({
  value,
  onChange,
  ...fieldProps
}: ValueFieldProps<TimeWindow>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <PickerField
        {...fieldProps}
        value={formatWindow(value.start, value.end, 'compact')}
        icon={IconClock}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <WindowSheet
          title={fieldProps['aria-label'] ?? fieldProps.label}
          value={value}
          onConfirm={(nextValue) => {
            setIsOpen(false);
            onChange(nextValue);
          }}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
