import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { addDays, type CalendarDate } from '../../domain/dates/calendarDate';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useLanguage } from '../../hooks/useLanguage';
import { formatNearDate } from '../../i18n/formatDate';
import { selectToday } from '../../store/device/clockSlice';
import { DatePicker, SegmentedControl } from '../common';

const EARLIER_CHOICE = 'earlier';

interface DoneDateChoiceProps {
  /** Today when undefined. */
  value: CalendarDate | undefined;
  onChange: (date: CalendarDate) => void;
}

/** Selects today, yesterday or any earlier date. */
export function DoneDateChoice({ value, onChange }: DoneDateChoiceProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const today = useAppSelector(selectToday);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const yesterday = addDays(today, -1);
  const date = value ?? today;
  const isEarlier = date < yesterday;

  function selectChoice(choice: string): void {
    if (choice === EARLIER_CHOICE) {
      Keyboard.dismiss();
      setIsPickerOpen(true);
    } else {
      onChange(choice);
    }
  }

  return (
    <>
      <SegmentedControl
        label={t('reminder.done.date')}
        choices={[
          { value: today, label: t('common.today') },
          { value: yesterday, label: t('common.yesterday') },
          {
            value: EARLIER_CHOICE,
            label: isEarlier
              ? formatNearDate(date, 'short', today, language)
              : t('reminder.done.earlier'),
          },
        ]}
        value={isEarlier ? EARLIER_CHOICE : date}
        onChange={selectChoice}
      />
      {isPickerOpen && (
        <DatePicker
          title={t('reminder.done.date')}
          initialDate={isEarlier ? date : addDays(yesterday, -1)}
          maxDate={today}
          onConfirm={pickedDate => {
            setIsPickerOpen(false);
            onChange(pickedDate);
          }}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
