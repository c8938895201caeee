import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { deviceTimeZone } from '../../domain/dates/timeZone';
import { getScheduledDate, getSnoozedDate } from '../../domain/items/dueDate';
import type { Reminder } from '../../domain/items/reminder';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useLanguage } from '../../hooks/useLanguage';
import { useSaveChange } from '../../hooks/useSaveChange';
import { formatNearDate } from '../../i18n/formatDate';
import { selectToday } from '../../store/device/clockSlice';
import { snoozeReminder } from '../../store/items/itemThunks';
import { Banner } from '../common';

interface SnoozeBannerProps {
  reminder: Reminder;
}

/** Renders nothing unless the current cycle of `reminder` is snoozed. */
export function SnoozeBanner({ reminder }: SnoozeBannerProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const saveChange = useSaveChange();
  const today = useAppSelector(selectToday);
  if (getSnoozedDate(reminder, deviceTimeZone) === null) {
    return null;
  }

  const date = formatNearDate(
    getScheduledDate(reminder, deviceTimeZone),
    'dayMonth',
    today,
    language,
  );
  return (
    <Banner
      tone="primary"
      icon="alarm-snooze"
      title={t('reminder.snooze.active')}
      message={t('reminder.snooze.originalDate', { date })}
      action={{
        label: t('reminder.snooze.remove'),
        onPress: () => saveChange(snoozeReminder(reminder.id, null)),
      }}
    />
  );
}
