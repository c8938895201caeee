import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { type Colors, Spacing } from '../../constants/theme';
import { useStyles } from '../../hooks/useStyles';
import { AppText } from '../common';

interface LabelledDividerProps {
  label: string;
}

export function LabelledDivider({ label }: LabelledDividerProps): ReactNode {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.divider}>
      <View style={styles.line} />
      <AppText variant="caption" color="textSecondary">
        {label}
      </AppText>
      <View style={styles.line} />
    </View>
  );
}

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    divider: { flexDirection: 'row', alignItems: 'center', gap: Spacing.md, marginTop: Spacing.xs },
    line: { flex: 1, height: 1, backgroundColor: colors.border },
  });
