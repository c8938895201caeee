import upperFirst from 'lodash/upperFirst';
import { type ReactNode, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Calendar, type DateData } from 'react-native-calendars';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Spacing } from '../../constants/theme';
import { getDateInOffsetMonth, getMonthStart } from '../../domain/calendar/calendarMonth';
import { type CalendarDate, FIRST_WEEKDAY_INDEX } from '../../domain/dates/calendarDate';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useLanguage } from '../../hooks/useLanguage';
import { formatDate } from '../../i18n/formatDate';
import { AppText, Card, IconButton } from '../common';
import { DayCell } from './DayCell';
import { WeekdayRow } from './WeekdayRow';

const MIN_SWIPE_DISTANCE = 32;

// The library reads its theme only on mount, so the theme holds no color of the app's.
const CALENDAR_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 1 };

interface MonthCardProps {
  today: CalendarDate;
  /** Its month is the one shown. */
  selectedDate: CalendarDate;
  onSelect: (date: CalendarDate) => void;
}

export function MonthCard({ today, selectedDate, onSelect }: MonthCardProps): ReactNode {
  const { t } = useTranslation();
  const monthStart = getMonthStart(selectedDate);
  const monthTitle = upperFirst(formatDate(monthStart, 'monthYear', useLanguage()));
  const selectDay = useCallback((day: DateData) => onSelect(day.dateString), [onSelect]);
  useAnnouncement(monthTitle);

  function changeMonth(monthOffset: number): void {
    onSelect(getDateInOffsetMonth(selectedDate, monthOffset, today));
  }

  // The library's enableSwipeMonths does nothing with a custom header.
  const swipeGesture = Gesture.Pan()
    .withTestId('monthSwipe')
    .runOnJS(true)
    .activeOffsetX([-MIN_SWIPE_DISTANCE, MIN_SWIPE_DISTANCE])
    .failOffsetY([-MIN_SWIPE_DISTANCE, MIN_SWIPE_DISTANCE])
    .onEnd(event => changeMonth(event.translationX < 0 ? 1 : -1));

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <AppText role="heading" variant="heading" maxFontSizeMultiplier={1.5} style={styles.title}>
          {monthTitle}
        </AppText>
        <IconButton
          icon="chevron-left"
          label={t('calendar.previousMonth')}
          onPress={() => changeMonth(-1)}
        />
        <IconButton
          icon="chevron-right"
          label={t('calendar.nextMonth')}
          onPress={() => changeMonth(1)}
        />
      </View>
      <GestureDetector gesture={swipeGesture}>
        <View role="radiogroup" aria-label={monthTitle} collapsable={false}>
          <Calendar
            key={monthStart}
            current={monthStart}
            firstDay={FIRST_WEEKDAY_INDEX}
            hideExtraDays
            disableMonthChange
            markedDates={{ [selectedDate]: { selected: true } }}
            customHeader={WeekdayRow}
            dayComponent={DayCell}
            onDayPress={selectDay}
            theme={CALENDAR_THEME}
          />
        </View>
      </GestureDetector>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 0, paddingVertical: Spacing.xs },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: Spacing.lg,
    paddingRight: Spacing.xs,
  },
  title: { flex: 1 },
});
