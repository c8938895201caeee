import upperFirst from 'lodash/upperFirst';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyDay } from '../components/calendar/EmptyDay';
import { MonthCard } from '../components/calendar/MonthCard';
import { Button, Screen, ScreenTitle, Section } from '../components/common';
import { AddButton } from '../components/list/AddButton';
import { ItemList } from '../components/list/ItemList';
import { OfflineBanner } from '../components/list/OfflineBanner';
import { Spacing } from '../constants/theme';
import type { CalendarDate } from '../domain/dates/calendarDate';
import { useAppSelector } from '../hooks/useAppSelector';
import { useLanguage } from '../hooks/useLanguage';
import { formatNearDate } from '../i18n/formatDate';
import { selectToday } from '../store/device/clockSlice';
import { selectDayEntries } from '../store/list/selectDayEntries';

export function CalendarScreen(): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const today = useAppSelector(selectToday);
  // While it is null, the selection follows today across midnight.
  const [chosenDate, setChosenDate] = useState<CalendarDate | null>(null);
  const selectedDate = chosenDate ?? today;
  const entries = useAppSelector(state => selectDayEntries(state, selectedDate));
  const reminderDate = selectedDate >= today ? selectedDate : undefined;

  const header = (
    <View style={styles.header}>
      <View style={styles.titleLine}>
        <ScreenTitle title={t('common.tabs.calendar')} />
        {selectedDate !== today && (
          <Button
            variant="text"
            label={t('common.today')}
            onPress={() => setChosenDate(null)}
            style={styles.todayButton}
          />
        )}
      </View>
      <OfflineBanner />
      <MonthCard today={today} selectedDate={selectedDate} onSelect={setChosenDate} />
      <Section title={upperFirst(formatNearDate(selectedDate, 'weekday', today, language))} />
    </View>
  );

  return (
    <Screen>
      <ItemList
        rows={entries}
        header={header}
        emptyContent={<EmptyDay reminderDate={reminderDate} />}
      />
      <AddButton reminderDate={reminderDate} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: Spacing.md, paddingBottom: Spacing.sm },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
  },
  todayButton: { marginBottom: -Spacing.sm },
});
