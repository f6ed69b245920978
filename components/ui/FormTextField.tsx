import type { ReactElement } from 'react';

import {
  type Control,
  type FieldPath,
  type FieldValues,
  useController,
} from 'react-hook-form';

import { TextField, type TextFieldProps } from './TextField';

interface FormTextFieldProps<Values extends FieldValues, Output> extends Omit<
  TextFieldProps,
  'value' | 'onChangeText' | 'onBlur' | 'ref'
> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  /** Converts the schema's error message, such as a code, to display text. */
  formatError?: (message: string) => string;
}

/** A `TextField` bound to a react-hook-form field. Focus it with the form's `setFocus`. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  formatError,
  error,
  ...fieldProps
}: FormTextFieldProps<Values, Output>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const message = fieldState.error?.message;

  return (
    <TextField
      ref={ref}
      value={value ?? ''}
      onChangeText={onChange}
      onBlur={onBlur}
      error={error ?? (message && formatError ? formatError(message) : message)}
      {...fieldProps}
    />
  );
}
