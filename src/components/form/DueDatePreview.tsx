import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { previewDueDate } from '../../domain/forms/previewDueDate';
import type { Reminder } from '../../domain/items/reminder';
import { useValidationContext } from '../../hooks/useValidationContext';
import type { ReminderControlProps } from '../../types/forms';
import { DatePreview } from './DatePreview';

interface DueDatePreviewProps extends ReminderControlProps {
  /** The reminder that is being edited. */
  saved: Reminder | undefined;
}

export function DueDatePreview({ control, saved }: DueDatePreviewProps): ReactNode {
  const validationContext = useValidationContext();
  const schedule = useWatch({ control, name: 'schedule' });
  const dueDate = previewDueDate(schedule, saved, validationContext);
  return dueDate === null ? null : <DatePreview subject={schedule.kind} date={dueDate} />;
}
