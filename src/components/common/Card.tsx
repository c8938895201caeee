import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { type Colors, Radius, Spacing } from '../../constants/theme';
import { useStyles } from '../../hooks/useStyles';

export function Card({ style, ...viewProps }: ViewProps): ReactNode {
  const styles = useStyles(createStyles);
  return <View style={[styles.card, style]} {...viewProps} />;
}

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    card: {
      padding: Spacing.lg,
      borderRadius: Radius.card,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
  });
