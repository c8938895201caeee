import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Radius } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';

interface ProgressBarProps {
  /** From 0 to 1. */
  progress: number;
  /** The primary color by default. */
  color?: string;
  /** Without a label, the bar is decorative and hidden from screen readers. */
  label?: string;
}

export function ProgressBar({ progress, color, label }: ProgressBarProps): ReactNode {
  const { colors } = useTheme();
  const percent = Math.round(progress * 100);
  return (
    <View
      role="progressbar"
      accessible={label !== undefined}
      aria-hidden={label === undefined}
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: colors.muted }]}
    >
      <View
        style={[styles.bar, { width: `${percent}%`, backgroundColor: color ?? colors.primary }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 4, borderRadius: Radius.round },
});
