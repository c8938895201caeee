import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, DiscardSheet, SheetLayout } from '../components/common';
import { MissingItem } from '../components/detail/MissingItem';
import { FormTextField } from '../components/form/FormTextField';
import { useSheetForm } from '../components/form/useSheetForm';
import { DoneDateChoice } from '../components/reminder/DoneDateChoice';
import { useMarkDone } from '../components/reminder/useMarkDone';
import type { CalendarDate } from '../domain/dates/calendarDate';
import { createCompletionFormSchema } from '../domain/forms/completionForm';
import { useAppSelector } from '../hooks/useAppSelector';
import { selectItemById } from '../store/items/itemSelectors';
import type { RootScreenProps } from '../types/navigation';

export function MarkDoneScreen({ navigation, route }: RootScreenProps<'MarkDone'>): ReactNode {
  const { reminderId } = route.params;
  const { t } = useTranslation();
  const markDone = useMarkDone();
  const reminder = useAppSelector(state => selectItemById(state, reminderId));
  const [doneDate, setDoneDate] = useState<CalendarDate>();
  const { form, guard, closeAfterSave } = useSheetForm(createCompletionFormSchema(t), { note: '' });

  const submitForm = form.handleSubmit(async ({ note }) => {
    if (reminder && (await markDone(reminder, { note, doneDate }))) {
      closeAfterSave();
    }
  });

  return (
    <SheetLayout title={t('reminder.done.title')} onClose={navigation.goBack}>
      {reminder ? (
        <>
          <DoneDateChoice value={doneDate} onChange={setDoneDate} />
          <FormTextField
            control={form.control}
            name="note"
            label={t('reminder.done.note')}
            placeholder={t('common.optional')}
            multiline
          />
          <Button
            icon="check"
            label={t('reminder.done.save')}
            isBusy={form.formState.isSubmitting}
            onPress={submitForm}
          />
        </>
      ) : (
        <MissingItem />
      )}
      <DiscardSheet guard={guard} />
    </SheetLayout>
  );
}
