import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { CALENDAR_RULE_UNITS } from '../../domain/items/calendarRule';
import type { ReminderControlProps } from '../../types/forms';
import { SegmentedControl } from '../common';
import { DueFields } from './DueFields';
import { DurationField } from './DurationField';
import { FormDateField } from './FormDateField';
import { IntervalFields } from './IntervalFields';

const KINDS = ['repeating', 'oneTime'] as const;

/** The kind of a reminder, and the fields of the selected schedule. */
export function ScheduleSection({ control }: ReminderControlProps): ReactNode {
  const { t } = useTranslation();
  const { field: kindField } = useController({ control, name: 'schedule.kind' });
  const hasFixedDates = useWatch({ control, name: 'schedule.hasFixedDates' });
  const isRepeating = kindField.value === 'repeating';

  return (
    <>
      <SegmentedControl
        label={t('form.kind.label')}
        choices={KINDS.map(kind => ({ value: kind, label: t(`form.kind.${kind}`) }))}
        value={kindField.value}
        onChange={kindField.onChange}
      />
      {!isRepeating && <DueFields control={control} />}
      {isRepeating && !hasFixedDates && <IntervalFields control={control} />}
      {isRepeating && hasFixedDates && (
        <>
          <DurationField
            control={control}
            name="schedule.calendarInterval"
            label={t('form.repeatEvery')}
            units={CALENDAR_RULE_UNITS}
          />
          <FormDateField control={control} name="schedule.startDate" label={t('form.startDate')} />
        </>
      )}
    </>
  );
}
