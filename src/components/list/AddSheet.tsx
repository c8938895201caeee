import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { CalendarDate } from '../../domain/dates/calendarDate';
import { useLanguage } from '../../hooks/useLanguage';
import { formatDate } from '../../i18n/formatDate';
import { ActionRow, RowGroup, Sheet } from '../common';

interface AddSheetProps {
  isVisible: boolean;
  reminderDate?: CalendarDate;
  onClose: () => void;
}

export function AddSheet({ isVisible, reminderDate: date, onClose }: AddSheetProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { navigate } = useNavigation();

  const options = [
    {
      icon: 'autorenew',
      title: t('home.add.reminder.title'),
      subtitle: date ? formatDate(date, 'weekday', language) : t('home.add.reminder.subtitle'),
      openForm: () => navigate('ReminderForm', date ? { mode: 'date', date } : undefined),
    },
    {
      icon: 'shield-check-outline',
      title: t('home.add.warranty.title'),
      subtitle: t('home.add.warranty.subtitle'),
      openForm: () => navigate('WarrantyForm'),
    },
    {
      icon: 'timer-outline',
      title: t('home.add.quickReminder.title'),
      subtitle: t('home.add.quickReminder.subtitle'),
      openForm: () => navigate('QuickReminder'),
    },
  ] as const;

  return (
    <Sheet isVisible={isVisible} title={t('home.add.title')} onClose={onClose}>
      {options.map(({ openForm, ...content }) => (
        <RowGroup key={content.icon}>
          <ActionRow
            {...content}
            onPress={() => {
              onClose();
              openForm();
            }}
          />
        </RowGroup>
      ))}
    </Sheet>
  );
}
