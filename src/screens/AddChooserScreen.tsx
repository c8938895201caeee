import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionRow, RowGroup, SheetLayout } from '../components/common';
import { useLanguage } from '../hooks/useLanguage';
import { formatDate } from '../i18n/formatDate';
import type { RootScreenProps } from '../types/navigation';

/** A route and not a native modal, which would keep the keyboard focus from the form it opens. */
export function AddChooserScreen({ navigation, route }: RootScreenProps<'AddChooser'>): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const date = route.params.reminderDate;

  return (
    <SheetLayout title={t('home.add.title')} onClose={navigation.goBack}>
      <RowGroup>
        <ActionRow
          icon="autorenew"
          title={t('home.add.reminder.title')}
          subtitle={date ? formatDate(date, 'weekday', language) : t('home.add.reminder.subtitle')}
          onPress={() =>
            navigation.replace('ReminderForm', date ? { mode: 'date', date } : undefined)
          }
        />
      </RowGroup>
      <RowGroup>
        <ActionRow
          icon="shield-check-outline"
          title={t('home.add.warranty.title')}
          subtitle={t('home.add.warranty.subtitle')}
          onPress={() => navigation.replace('WarrantyForm')}
        />
      </RowGroup>
      <RowGroup>
        <ActionRow
          icon="timer-outline"
          title={t('home.add.quickReminder.title')}
          subtitle={t('home.add.quickReminder.subtitle')}
          onPress={() => navigation.replace('QuickReminder')}
        />
      </RowGroup>
    </SheetLayout>
  );
}
