import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Spacing } from '../../constants/theme';
import { AppText } from '../common';

/** Hidden from screen readers, because each day cell's label has its weekday. */
export function WeekdayRow(): ReactNode {
  const { t } = useTranslation();
  return (
    <View aria-hidden style={styles.row}>
      {t('calendar.weekdays', { returnObjects: true }).map(weekday => (
        <AppText
          key={weekday}
          variant="caption"
          color="textSecondary"
          align="center"
          maxFontSizeMultiplier={1.3}
          style={styles.weekday}
        >
          {weekday}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingBottom: Spacing.xs },
  weekday: { flex: 1 },
});
