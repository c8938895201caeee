import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { CalendarDate } from '../../domain/dates/calendarDate';
import { DateField } from '../common';
import { ScrollTarget } from './ScrollTarget';
import { type FormFieldProps, useFormField } from './useFormField';

interface FormDateFieldProps<Values extends FieldValues> extends FormFieldProps<
  Values,
  CalendarDate | null
> {
  label: string;
  placeholder?: string;
  warning?: string;
  minDate?: CalendarDate;
  maxDate?: CalendarDate;
  isOptional?: boolean;
  /** Called before the form receives `date`. */
  onPick?: (date: CalendarDate) => void;
}

export function FormDateField<Values extends FieldValues>({
  control,
  name,
  rules,
  isOptional = false,
  onPick,
  ...dateProps
}: FormDateFieldProps<Values>): ReactNode {
  const field = useFormField<Values, CalendarDate | null>({ control, name, rules });
  return (
    <ScrollTarget ref={field.ref}>
      <DateField
        value={field.value}
        onChange={date => {
          onPick?.(date);
          field.onChange(date);
          field.onBlur();
        }}
        onClear={isOptional ? () => field.onChange(null) : undefined}
        error={field.error}
        warning={!isOptional && field.value === null ? field.missingWarning : undefined}
        {...dateProps}
      />
    </ScrollTarget>
  );
}
