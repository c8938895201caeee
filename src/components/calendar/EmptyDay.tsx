import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { CalendarDate } from '../../domain/dates/calendarDate';
import { ActionRow, RowContent, RowGroup } from '../common';

interface EmptyDayProps {
  /** The due date of the reminder that the row offers to add. Without it, the row offers none. */
  reminderDate?: CalendarDate;
}

/** A single row, so that it fits under the month on a small screen. */
export function EmptyDay({ reminderDate }: EmptyDayProps): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  return (
    <RowGroup>
      {reminderDate ? (
        <ActionRow
          icon="calendar-plus"
          title={t('calendar.emptyDay')}
          subtitle={t('calendar.addReminder')}
          onPress={() => navigate('ReminderForm', { mode: 'date', date: reminderDate })}
        />
      ) : (
        <RowContent icon="calendar-blank-outline" tone="neutral" title={t('calendar.emptyDay')} />
      )}
    </RowGroup>
  );
}
