import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { getDefaultDueTime } from '../../domain/forms/scheduleValues';
import { useAppSelector } from '../../hooks/useAppSelector';
import { selectToday } from '../../store/device/clockSlice';
import type { ReminderControlProps } from '../../types/forms';
import { TimeField } from '../common';
import { FormDateField } from './FormDateField';
import { ScrollTarget } from './ScrollTarget';
import { useDefaultsContext } from './useDefaultsContext';

/** The date and time of a one-time reminder. The first date that is picked fills an empty time. */
export function DueFields({ control }: ReminderControlProps): ReactNode {
  const { t } = useTranslation();
  const today = useAppSelector(selectToday);
  const defaultsContext = useDefaultsContext();
  const { field: timeField, fieldState } = useController({ control, name: 'schedule.dueTime' });

  return (
    <ScrollTarget ref={timeField.ref}>
      <FormDateField
        control={control}
        name="schedule.dueDate"
        rules={{ deps: timeField.name }}
        label={t('form.dueDate')}
        minDate={today}
        onPick={date =>
          timeField.onChange(timeField.value ?? getDefaultDueTime(date, defaultsContext))
        }
      />
      <TimeField
        label={t('form.dueTime')}
        value={timeField.value}
        onChange={timeField.onChange}
        error={fieldState.error?.message}
      />
    </ScrollTarget>
  );
}
