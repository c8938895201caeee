import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { type Colors, Radius, Spacing } from '../../constants/theme';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useStyles } from '../../hooks/useStyles';
import { Touchable } from '../common';

interface ChoiceCardProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** One card of a radio group that is a wrapping row. With large text, it takes the whole width. */
export function ChoiceCard({
  label,
  isSelected,
  onPress,
  style,
  children,
}: ChoiceCardProps): ReactNode {
  const styles = useStyles(createStyles);
  const isLargeText = useIsLargeText();
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={[styles.card, isLargeText && styles.fullWidth, isSelected && styles.selected, style]}
    >
      {children}
    </Touchable>
  );
}

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    card: {
      flexGrow: 1,
      flexBasis: 0,
      alignItems: 'center',
      paddingVertical: Spacing.sm + 2,
      borderRadius: Radius.card,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    fullWidth: { flexBasis: '100%' },
    selected: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
  });
