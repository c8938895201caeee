import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Spacing } from '../../constants/theme';
import { AppText } from '../common';

interface DetailRowProps {
  label: string;
  value: string;
}

/** A `RowGroup` row whose value can be copied. It wraps below the label when the two do not fit. */
export function DetailRow({ label, value }: DetailRowProps): ReactNode {
  return (
    <View accessible role="group" aria-label={`${label}, ${value}`} style={styles.row}>
      <AppText color="textSecondary">{label}</AppText>
      <AppText variant="bodyStrong" selectable style={styles.value}>
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: Spacing.md,
    paddingVertical: Spacing.lg - 1,
  },
  value: { flexShrink: 1 },
});
