import compact from 'lodash/compact';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { DateData } from 'react-native-calendars';
import { type Colors, Radius, Sizes } from '../../constants/theme';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useLanguage } from '../../hooks/useLanguage';
import { useStyles } from '../../hooks/useStyles';
import { formatDate } from '../../i18n/formatDate';
import { selectToday } from '../../store/device/clockSlice';
import { selectDayEntries } from '../../store/list/selectDayEntries';
import { AppText, Touchable } from '../common';
import { StatusDots } from './StatusDots';

/** The part of the library's `dayComponent` props that the cell uses. All are typed as optional. */
interface DayCellProps {
  date?: DateData;
  marking?: { selected?: boolean };
  onPress?: (date?: DateData) => void;
}

export function DayCell({ date: dateData, marking, onPress }: DayCellProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const styles = useStyles(createStyles);
  const today = useAppSelector(selectToday);
  const date = dateData?.dateString ?? today;
  const entries = useAppSelector(state => selectDayEntries(state, date));

  const isToday = date === today;
  const isSelected = marking?.selected ?? false;
  const unselectedColor = isToday ? 'primary' : 'text';
  const dayStatus = entries
    .map(entry => entry.status)
    .find(status => status !== 'ok' && status !== 'done');
  const labelParts = [
    isToday && t('common.today'),
    formatDate(date, 'weekday', language),
    entries.length > 0 && t('calendar.itemCount', { count: entries.length }),
    dayStatus && t(`calendar.dayStatus.${dayStatus}`),
  ];

  return (
    <Touchable
      role="radio"
      aria-label={compact(labelParts).join(', ')}
      aria-checked={isSelected}
      onPress={() => onPress?.(dateData)}
      style={[styles.cell, isToday && styles.today, isSelected && styles.selected]}
    >
      <AppText
        variant={isToday || isSelected ? 'bodyStrong' : 'body'}
        color={isSelected ? 'onPrimary' : unselectedColor}
        maxFontSizeMultiplier={1.5}
      >
        {dateData?.day}
      </AppText>
      <StatusDots entries={entries} isSelected={isSelected} />
    </Touchable>
  );
}

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    cell: {
      minHeight: Sizes.touchTarget,
      alignSelf: 'stretch',
      alignItems: 'center',
      justifyContent: 'center',
      gap: 2,
      borderRadius: Radius.field,
      backgroundColor: colors.surface,
    },
    today: { backgroundColor: colors.primaryTint },
    selected: { backgroundColor: colors.primary },
  });
