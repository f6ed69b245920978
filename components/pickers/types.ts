import type { ComponentProps } from 'react';

import type { PickerField } from '@/components/ui/PickerField';

export interface ValueFieldProps<Value> extends Omit<
  ComponentProps<typeof PickerField>,
  'value' | 'onPress' | 'icon' | 'placeholder'
> {
  value: Value;
  onChange: (value: Value) => void;
}
