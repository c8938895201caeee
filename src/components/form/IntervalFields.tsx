import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../hooks/useAppSelector';
import { selectToday } from '../../store/device/clockSlice';
import type { ReminderControlProps } from '../../types/forms';
import { ChipGroup } from '../common';
import { FormDateField } from './FormDateField';
import { FormTextField } from './FormTextField';

const INTERVAL_CHOICES = ['7', '14', '30', '60', '90', '365'].map(days => ({
  value: days,
  label: days,
}));

/** The schedule of a reminder that counts from the last time it was done. */
export function IntervalFields({ control }: ReminderControlProps): ReactNode {
  const { t } = useTranslation();
  const today = useAppSelector(selectToday);
  const { field } = useController({ control, name: 'schedule.intervalDays' });

  return (
    <>
      <FormTextField
        control={control}
        name={field.name}
        label={t('form.repeatEvery')}
        suffix={t('form.daysSuffix', { count: Number(field.value) })}
        inputMode="numeric"
        isRequired
      />
      <ChipGroup
        label={t('form.intervalPresets')}
        choices={INTERVAL_CHOICES}
        value={field.value}
        onChange={field.onChange}
      />
      <FormDateField
        control={control}
        name="schedule.lastDoneAt"
        label={t('form.lastDone')}
        placeholder={t('form.lastDonePlaceholder')}
        maxDate={today}
        isOptional
      />
    </>
  );
}
