import type { ReactNode } from 'react';
import { type FieldValues, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { selectSettings } from '../../store/settings/settingsSelectors';
import { FormTextField } from './FormTextField';
import type { FormFieldProps } from './useFormField';

/** The item's own urgent window. Left empty, the account's applies. */
export function UrgentDaysField<Values extends FieldValues>({
  control,
  name,
}: FormFieldProps<Values, string>): ReactNode {
  const { t } = useTranslation();
  const { urgentDays } = useAppSelector(selectSettings);
  const isLargeText = useIsLargeText();
  const text = useWatch({ control, name });
  return (
    <FormTextField
      control={control}
      name={name}
      label={t('form.urgentDays')}
      placeholder={
        isLargeText ? String(urgentDays) : t('form.urgentDaysPlaceholder', { days: urgentDays })
      }
      suffix={t('form.urgentDaysSuffix', { count: Number(text) || urgentDays })}
      inputMode="numeric"
    />
  );
}
