import type { ReactElement } from 'react';

import type { SchemeName } from '@/constants/theme';

/**
 * A picker that is open while it is mounted. Only the local fields of its
 * dates are meaningful.
 */
export interface DateTimePickerProps {
  mode: 'date' | 'time';
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  colorScheme: SchemeName;
  onConfirm: (value: Date) => void;
  onDismiss: () => void;
  /** Puts an inline control in a sheet, on a platform that has no dialog. */
  renderSheet: (control: ReactElement, onDone: () => void) => ReactElement;
}
