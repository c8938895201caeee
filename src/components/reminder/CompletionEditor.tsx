import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { createCompletionFormSchema } from '../../domain/forms/completionForm';
import type { Completion } from '../../domain/items/completion';
import { useSaveChange } from '../../hooks/useSaveChange';
import { removeCompletion, updateCompletionNote } from '../../store/history/completionThunks';
import type { AppThunk } from '../../store/types';
import { Button, ConfirmSheet, DiscardSheet, showToast } from '../common';
import { FormTextField } from '../form/FormTextField';
import { useSheetForm } from '../form/useSheetForm';

interface CompletionEditorProps {
  completion: Completion;
}

/** Edits the note of a history entry, or deletes the entry. */
export function CompletionEditor({ completion }: CompletionEditorProps): ReactNode {
  const { id, reminderId } = completion;
  const { t } = useTranslation();
  const saveChange = useSaveChange();
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const { form, guard, closeAfterSave } = useSheetForm(createCompletionFormSchema(t), {
    note: completion.note ?? '',
  });

  async function saveAndClose(change: AppThunk<Promise<void>>, message: string): Promise<void> {
    const { isSaved } = await saveChange(change);
    if (isSaved) {
      closeAfterSave();
      showToast(message);
    }
  }

  const submitForm = form.handleSubmit(({ note }) =>
    note === completion.note
      ? closeAfterSave()
      : saveAndClose(updateCompletionNote(reminderId, id, note), t('reminder.completion.saved')),
  );

  return (
    <>
      <FormTextField
        control={form.control}
        name="note"
        label={t('reminder.done.note')}
        autoFocus={completion.note === null}
        multiline
      />
      <Button label={t('common.save')} isBusy={form.formState.isSubmitting} onPress={submitForm} />
      <Button
        variant="secondary"
        icon="trash-can-outline"
        label={t('reminder.completion.delete')}
        onPress={() => {
          Keyboard.dismiss();
          setIsConfirmingDelete(true);
        }}
      />
      <ConfirmSheet
        isVisible={isConfirmingDelete}
        title={t('reminder.completion.deleteTitle')}
        message={t('reminder.completion.deleteMessage')}
        confirmLabel={t('common.delete')}
        onConfirm={() => {
          setIsConfirmingDelete(false);
          saveAndClose(removeCompletion(reminderId, id), t('reminder.completion.deleted'));
        }}
        onCancel={() => setIsConfirmingDelete(false)}
      />
      <DiscardSheet guard={guard} />
    </>
  );
}
