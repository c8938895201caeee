import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { CalendarDate } from '../../domain/dates/calendarDate';
import { deviceTimeZone } from '../../domain/dates/timeZone';
import { getSnoozeOptions, type SnoozePresetName } from '../../domain/forms/snoozeOptions';
import { getDueDate, getSnoozedDate } from '../../domain/items/dueDate';
import type { Reminder } from '../../domain/items/reminder';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useLanguage } from '../../hooks/useLanguage';
import { useSaveChange } from '../../hooks/useSaveChange';
import { formatNearDate } from '../../i18n/formatDate';
import { selectToday } from '../../store/device/clockSlice';
import { snoozeReminder } from '../../store/items/itemThunks';
import { ActionRow, AppText, DatePicker, type IconName, RowGroup, showToast } from '../common';

const PRESET_ICONS: Record<SnoozePresetName, IconName> = {
  day: 'weather-sunset-up',
  threeDays: 'calendar-arrow-right',
  week: 'calendar-week-outline',
};

interface SnoozeChoicesProps {
  reminder: Reminder;
  onSnoozed: () => void;
}

export function SnoozeChoices({ reminder, onSnoozed }: SnoozeChoicesProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const saveChange = useSaveChange();
  const today = useAppSelector(selectToday);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  // Read once, so that the dates stay the same while the sheet closes after a snooze.
  const [dueDate] = useState(() => getDueDate(reminder, deviceTimeZone));
  const { origin, presets, minDate } = getSnoozeOptions(dueDate, today);

  async function snoozeUntil(date: CalendarDate): Promise<void> {
    const previousDate = getSnoozedDate(reminder, deviceTimeZone);
    setIsPickerOpen(false);
    const { isSaved } = await saveChange(snoozeReminder(reminder.id, date));
    if (isSaved) {
      onSnoozed();
      showToast(
        t('reminder.snooze.saved', { date: formatNearDate(date, 'dayMonth', today, language) }),
        [
          {
            label: t('common.undo'),
            onPress: () => saveChange(snoozeReminder(reminder.id, previousDate)),
          },
        ],
      );
    }
  }

  return (
    <>
      <AppText color="textSecondary">{reminder.name}</AppText>
      <RowGroup>
        {presets.map(({ name, date }) => (
          <ActionRow
            key={name}
            icon={PRESET_ICONS[name]}
            title={t(`reminder.snooze.${origin}.${name}`)}
            subtitle={formatNearDate(date, 'weekday', today, language)}
            onPress={() => snoozeUntil(date)}
          />
        ))}
        <ActionRow
          icon="calendar-blank-outline"
          title={t('reminder.snooze.pickDate')}
          subtitle={t('reminder.snooze.pickDateHint')}
          onPress={() => setIsPickerOpen(true)}
        />
      </RowGroup>
      {isPickerOpen && (
        <DatePicker
          title={t('reminder.snooze.title')}
          initialDate={minDate}
          minDate={minDate}
          onConfirm={snoozeUntil}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
