import { type ReactNode, useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { previewDueDate } from '../../domain/forms/previewDueDate';
import { createScheduleSchema } from '../../domain/forms/scheduleSchema';
import type { Reminder } from '../../domain/items/reminder';
import type { ReminderControlProps } from '../../types/forms';
import { DatePreview } from './DatePreview';
import { useValidationContext } from './useValidationContext';

interface DueDatePreviewProps extends ReminderControlProps {
  /** The reminder that is being edited. */
  saved: Reminder | undefined;
}

export function DueDatePreview({ control, saved }: DueDatePreviewProps): ReactNode {
  const validationContext = useValidationContext();
  const values = useWatch({ control, name: 'schedule' });
  const schema = useMemo(
    () => createScheduleSchema(saved, validationContext),
    [saved, validationContext],
  );
  const schedule = schema.safeParse(values).data;
  const dueDate = schedule ? previewDueDate(schedule, saved, validationContext) : null;
  return dueDate === null ? null : <DatePreview subject={values.kind} date={dueDate} />;
}
