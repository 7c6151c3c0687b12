import type { ReactElement } from 'react';
import { Controller, type FieldPath, type FieldValues, type UseControllerProps } from 'react-hook-form';
import { TextField, type TextFieldProps } from './TextField';

type Props<Values extends FieldValues, Output> = Pick<UseControllerProps<Values, FieldPath<Values>, Output>, 'control' | 'name' | 'rules'> &
  Omit<TextFieldProps, 'value' | 'onChangeText' | 'ref'>;

/** A `TextField` bound to react-hook-form, with the field's error beside it. */
export function FormField<Values extends FieldValues, Output = Values>({
  control,
  name,
  rules,
  error,
  ...input
}: Props<Values, Output>): ReactElement {
  return (
    <Controller
      control={control}
      name={name}
      rules={rules}
      render={({ field: { ref, value, onChange, onBlur }, fieldState }) => (
        <TextField
          {...input}
          ref={ref}
          value={value ?? ''}
          onChangeText={onChange}
          onBlur={onBlur}
          error={error ?? fieldState.error?.message}
        />
      )}
    />
  );
}
