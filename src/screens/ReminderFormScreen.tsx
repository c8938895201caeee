import { zodResolver } from '@hookform/resolvers/zod';
import has from 'lodash/has';
import { type ReactNode, useMemo } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DueDatePreview } from '../components/form/DueDatePreview';
import { FormTextField } from '../components/form/FormTextField';
import { ItemFormLayout } from '../components/form/ItemFormLayout';
import { ReminderOptions } from '../components/form/ReminderOptions';
import { ScheduleSection } from '../components/form/ScheduleSection';
import { useDefaultsContext } from '../components/form/useDefaultsContext';
import { useEditedItem } from '../components/form/useEditedItem';
import { type FormTarget, useFormExit } from '../components/form/useFormExit';
import { useValidationContext } from '../components/form/useValidationContext';
import {
  createReminderFormSchema,
  getDraftReminderValues,
  getSavedReminderValues,
  getTextReminderValues,
  isReminderIncomplete,
  type ReminderFormValues,
} from '../domain/forms/reminderForm';
import type { DefaultsContext } from '../domain/forms/scheduleValues';
import { getChangedFields } from '../domain/items/changedFields';
import { createReminder, updateReminder } from '../store/items/itemThunks';
import type { ReminderFormSource, RootScreenProps } from '../types/navigation';

/** Top to bottom. The form's own order is that of mounting, which a switch of schedule changes. */
const FIELD_ORDER = [
  'name',
  'schedule.intervalDays',
  'schedule.lastDoneAt',
  'schedule.calendarInterval',
  'schedule.dueDate',
  'schedule.dueTime',
  'notes',
  'urgentDays',
] as const;

function getSourceValues(
  source: ReminderFormSource | undefined,
  context: DefaultsContext,
): ReminderFormValues {
  if (source?.mode === 'text') {
    return getTextReminderValues(source.text, context);
  }
  if (source?.mode === 'date') {
    return getDraftReminderValues({ kind: 'oneTime', dueDate: source.date }, context);
  }
  if (source?.mode === 'review' && source.draft.type === 'reminder') {
    return { ...getDraftReminderValues(source.draft.fields, context), notes: source.notes ?? '' };
  }
  return getDraftReminderValues({}, context);
}

export function ReminderFormScreen({
  route: { params: source },
}: RootScreenProps<'ReminderForm'>): ReactNode {
  const { t } = useTranslation();
  const defaultsContext = useDefaultsContext();
  const validationContext = useValidationContext();
  const { initialItem, isDeleted } = useEditedItem(source);
  const saved = initialItem?.type === 'reminder' ? initialItem : undefined;
  const target: FormTarget = { type: 'reminder', source, isDeleted };

  const schema = useMemo(
    () => createReminderFormSchema(saved, validationContext),
    [saved, validationContext],
  );
  const { control, formState, getValues, handleSubmit, setFocus } = useForm({
    shouldFocusError: false,
    resolver: zodResolver(schema),
    defaultValues: saved
      ? getSavedReminderValues(saved, defaultsContext)
      : getSourceValues(source, defaultsContext),
  });
  const isIncomplete = useWatch({ control, compute: isReminderIncomplete });
  const hasOtherInput = Object.keys(formState.dirtyFields).some(
    name => name !== 'name' && name !== 'notes',
  );
  const { guard, saveAndClose, switchType } = useFormExit(target, formState.isDirty);

  const submitForm = handleSubmit(
    fields =>
      saveAndClose(
        saved && !isDeleted
          ? updateReminder(saved.id, getChangedFields(saved, fields))
          : createReminder(fields),
      ),
    errors => setFocus(FIELD_ORDER.find(name => has(errors, name)) ?? 'name'),
  );

  return (
    <ItemFormLayout
      target={target}
      guard={guard}
      isIncomplete={isIncomplete}
      isBusy={formState.isSubmitting}
      onSubmit={submitForm}
      onSwitchType={() => switchType(getValues(), hasOtherInput)}
    >
      <FormTextField
        control={control}
        name="name"
        label={t('form.name')}
        placeholder={t('form.namePlaceholder')}
        autoFocus={source === undefined || source.mode === 'date'}
        isRequired
      />
      <ScheduleSection control={control} />
      <DueDatePreview control={control} saved={isDeleted ? undefined : saved} />
      <FormTextField
        control={control}
        name="notes"
        label={t('form.notes')}
        placeholder={t('common.optional')}
        multiline
      />
      <ReminderOptions control={control} />
    </ItemFormLayout>
  );
}
