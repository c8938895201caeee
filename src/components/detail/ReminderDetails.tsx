import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { deviceTimeZone } from '../../domain/dates/timeZone';
import { getAverageIntervalDays } from '../../domain/history/completionIntervals';
import type { Reminder } from '../../domain/items/reminder';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useLanguage } from '../../hooks/useLanguage';
import { formatRelativeDate } from '../../i18n/formatRelativeDate';
import { formatInterval, formatSchedule } from '../../i18n/formatSchedule';
import { selectToday } from '../../store/device/clockSlice';
import { selectCompletions } from '../../store/history/historySelectors';
import { RowGroup } from '../common';
import { DetailRow } from './DetailRow';
import { HistorySection } from './HistorySection';
import { NotesCard } from './NotesCard';
import { SnoozeBanner } from './SnoozeBanner';
import { UrgentDaysRow } from './UrgentDaysRow';

interface ReminderDetailsProps {
  reminder: Reminder;
}

export function ReminderDetails({ reminder }: ReminderDetailsProps): ReactNode {
  const { id, createdAt, lastDoneAt, urgentDays, notes } = reminder;
  const { t } = useTranslation();
  const language = useLanguage();
  const today = useAppSelector(selectToday);
  const completions = useAppSelector(state => selectCompletions(state, id));
  const isRepeating = reminder.kind === 'repeating';
  const averageDays = isRepeating ? getAverageIntervalDays(completions) : null;

  return (
    <>
      <SnoozeBanner reminder={reminder} />
      <RowGroup>
        {isRepeating ? (
          <DetailRow label={t('detail.repeats')} value={formatSchedule(reminder, language)} />
        ) : (
          <DetailRow label={t('detail.kind')} value={t('detail.oneTime')} />
        )}
        {isRepeating && lastDoneAt !== null ? (
          <DetailRow
            label={t('form.lastDone')}
            value={formatRelativeDate(lastDoneAt, today, language)}
          />
        ) : (
          <DetailRow
            label={t('detail.added')}
            value={formatRelativeDate(deviceTimeZone.getDate(createdAt), today, language)}
          />
        )}
        {averageDays !== null && (
          <DetailRow label={t('detail.average')} value={formatInterval(averageDays, language)} />
        )}
        {urgentDays !== null && <UrgentDaysRow urgentDays={urgentDays} />}
      </RowGroup>
      {notes !== null && <NotesCard notes={notes} />}
      <HistorySection reminderId={id} isHiddenWhenEmpty={!isRepeating} />
    </>
  );
}
