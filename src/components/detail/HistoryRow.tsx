import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Sizes, Spacing } from '../../constants/theme';
import type { HistoryEntry } from '../../domain/history/completionIntervals';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useLanguage } from '../../hooks/useLanguage';
import { formatNearDate } from '../../i18n/formatDate';
import { selectToday } from '../../store/device/clockSlice';
import { AppText, IconTile, Touchable } from '../common';

export function HistoryRow({ completion, intervalDays }: HistoryEntry): ReactNode {
  const { id: completionId, reminderId, doneDate } = completion;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const language = useLanguage();
  const today = useAppSelector(selectToday);
  const note = completion.note?.trim();
  const dateText = formatNearDate(doneDate, 'dayMonth', today, language);

  function getIntervalText(): string | null {
    if (intervalDays === null) {
      return null;
    }
    return intervalDays === 0
      ? t('detail.history.sameDay')
      : t('detail.history.afterDays', { count: intervalDays });
  }

  return (
    <Touchable
      aria-label={[dateText, getIntervalText(), note].filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('EditCompletion', { reminderId, completionId })}
      style={styles.row}
    >
      <IconTile icon="check" tone="green" size="small" />
      <View style={styles.texts}>
        <View style={styles.firstLine}>
          <AppText variant="bodyStrong">{dateText}</AppText>
          <AppText variant="caption" color="textSecondary">
            {getIntervalText()}
          </AppText>
        </View>
        {note ? (
          <AppText variant="caption" color="textSecondary">
            {note}
          </AppText>
        ) : null}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: Sizes.control, flexDirection: 'row', alignItems: 'center', gap: Spacing.md },
  texts: { flex: 1, paddingVertical: Spacing.sm + 2 },
  firstLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: Spacing.sm,
  },
});
