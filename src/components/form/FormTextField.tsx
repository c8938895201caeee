import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { isBlank } from '../../domain/forms/fieldSchemas';
import { TextField } from '../common';
import type { InputProps } from '../common/Input';
import { type FormFieldProps, useFormField } from './useFormField';

interface FormTextFieldProps<Values extends FieldValues>
  extends FormFieldProps<Values, string>, InputProps {
  isRequired?: boolean;
}

export function FormTextField<Values extends FieldValues>({
  control,
  name,
  rules,
  isRequired = false,
  ...inputProps
}: FormTextFieldProps<Values>): ReactNode {
  const field = useFormField<Values, string>({ control, name, rules });
  return (
    <TextField
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={field.error}
      warning={isRequired && isBlank(field.value) ? field.missingWarning : undefined}
      returnKeyType={inputProps.multiline ? 'default' : 'done'}
      {...inputProps}
    />
  );
}
