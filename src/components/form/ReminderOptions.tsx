import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ReminderControlProps } from '../../types/forms';
import { RowGroup, SwitchRow } from '../common';
import { MoreOptions } from './MoreOptions';
import { UrgentDaysField } from './UrgentDaysField';

export function ReminderOptions({ control }: ReminderControlProps): ReactNode {
  const { t } = useTranslation();
  const [kind, urgentDays] = useWatch({ control, name: ['schedule.kind', 'urgentDays'] });
  const { field } = useController({ control, name: 'schedule.hasFixedDates' });

  return (
    <MoreOptions hasValues={field.value || urgentDays !== ''}>
      {kind === 'repeating' && (
        <RowGroup>
          <SwitchRow
            title={t('form.fixedDates')}
            subtitle={t('form.fixedDatesHint')}
            isOn={field.value}
            onChange={field.onChange}
          />
        </RowGroup>
      )}
      <UrgentDaysField control={control} name="urgentDays" />
    </MoreOptions>
  );
}
