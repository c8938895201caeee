import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, DiscardSheet, SheetLayout, showToast } from '../components/common';
import { FormTextField } from '../components/form/FormTextField';
import { useSheetForm } from '../components/form/useSheetForm';
import { useValidationContext } from '../components/form/useValidationContext';
import { QuickReminderNotice } from '../components/notifications/QuickReminderNotice';
import { MinutePresets } from '../components/reminder/MinutePresets';
import { deviceTimeZone } from '../domain/dates/timeZone';
import {
  createQuickReminderSchema,
  getQuickReminderDueAt,
} from '../domain/forms/quickReminderForm';
import { useAppSelector } from '../hooks/useAppSelector';
import { useSaveChange } from '../hooks/useSaveChange';
import { selectNow } from '../store/device/clockSlice';
import { createReminder } from '../store/items/itemThunks';
import type { RootScreenProps } from '../types/navigation';

const DEFAULT_MINUTES = 15;

export function QuickReminderScreen({ navigation }: RootScreenProps<'QuickReminder'>): ReactNode {
  const { t } = useTranslation();
  const saveChange = useSaveChange();
  const now = useAppSelector(selectNow);
  const validationContext = useValidationContext();
  const [minutes, setMinutes] = useState(DEFAULT_MINUTES);
  const schema = createQuickReminderSchema(minutes, validationContext);
  const { form, guard, closeAfterSave } = useSheetForm(schema, { name: '' });
  const previewTime = deviceTimeZone.getTime(getQuickReminderDueAt(minutes, now));

  const submitForm = form.handleSubmit(async fields => {
    const { isSaved } = await saveChange(createReminder(fields));
    if (isSaved) {
      closeAfterSave();
      showToast(t('reminder.quick.saved', { time: deviceTimeZone.getTime(fields.dueAt) }));
    }
  });

  return (
    <SheetLayout title={t('reminder.quick.title')} onClose={navigation.goBack}>
      <FormTextField
        control={form.control}
        name="name"
        label={t('form.name')}
        placeholder={t('form.namePlaceholder')}
        autoFocus
      />
      <MinutePresets value={minutes} onChange={setMinutes} />
      <QuickReminderNotice />
      <Button
        icon="bell-ring-outline"
        label={t('reminder.quick.save', { time: previewTime })}
        isBusy={form.formState.isSubmitting}
        onPress={submitForm}
      />
      <DiscardSheet guard={guard} />
    </SheetLayout>
  );
}
