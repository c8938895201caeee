import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { CalendarDate } from '../../domain/dates/calendarDate';
import type { ReminderKind } from '../../domain/items/reminder';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useLanguage } from '../../hooks/useLanguage';
import { formatDate, formatNearDate } from '../../i18n/formatDate';
import { formatRelativeDate } from '../../i18n/formatRelativeDate';
import { selectToday } from '../../store/device/clockSlice';
import { Banner } from '../common';

interface DatePreviewProps {
  subject: ReminderKind | 'warranty';
  date: CalendarDate;
}

/** The due or expiry date that saving the form would give. */
export function DatePreview({ subject, date }: DatePreviewProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const today = useAppSelector(selectToday);
  const isPast = date < today;
  const dateText =
    subject === 'warranty'
      ? formatDate(date, 'full', language)
      : formatNearDate(date, 'weekday', today, language);

  return (
    <Banner
      tone={isPast ? 'orange' : 'primary'}
      icon={isPast ? 'calendar-alert-outline' : 'calendar-check-outline'}
      title={t(`form.preview.${subject}.${isPast ? 'past' : 'upcoming'}`, { date: dateText })}
      message={formatRelativeDate(date, today, language)}
    />
  );
}
