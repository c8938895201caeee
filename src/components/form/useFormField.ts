import { useContext } from 'react';
import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  type RefCallBack,
  useController,
  type UseControllerProps,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormLayoutContext } from '../../context/FormLayoutContext';

/** Binds a component to a form field whose value has the type `Value`. */
export interface FormFieldProps<Values extends FieldValues, Value> {
  control: Control<Values, unknown, FieldValues>;
  name: FieldPathByValue<Values, Value>;
  rules?: Pick<NonNullable<UseControllerProps<Values>['rules']>, 'deps'>;
}

interface FormField<Value> {
  value: Value;
  onChange: (value: Value) => void;
  onBlur: () => void;
  ref: RefCallBack;
  error: string | undefined;
  /** The warning for an empty required field; undefined unless a draft is under review. */
  missingWarning: string | undefined;
}

export function useFormField<Values extends FieldValues, Value>({
  control,
  name,
  rules,
}: FormFieldProps<Values, Value>): FormField<Value> {
  const { t } = useTranslation();
  const { isReviewing } = useContext(FormLayoutContext);
  const { field, fieldState } = useController({ control, name, rules });
  return {
    ...field,
    error: fieldState.error?.message,
    missingWarning: isReviewing ? t('form.errors.required') : undefined,
  };
}
