import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { type Colors, Radius, Sizes, Spacing } from '../../constants/theme';
import { useStyles } from '../../hooks/useStyles';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  /** Minimizes the padding of a chip whose `style` stretches it. */
  isCompact?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** One choice of a radio group. The touch target is taller than the visible pill. */
export function Chip({
  label,
  isSelected,
  onPress,
  isCompact = false,
  style,
}: ChipProps): ReactNode {
  const styles = useStyles(createStyles);
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={[styles.target, style]}
    >
      <View style={[styles.pill, isCompact && styles.compact, isSelected && styles.selected]}>
        <AppText variant="smallStrong" color={isSelected ? 'onPrimary' : 'textSecondary'}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    target: { minHeight: Sizes.touchTarget, minWidth: Sizes.touchTarget, justifyContent: 'center' },
    pill: {
      alignItems: 'center',
      paddingHorizontal: Spacing.md,
      paddingVertical: Spacing.sm - 1,
      borderRadius: Radius.round,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    compact: { paddingHorizontal: Spacing.xs },
    selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  });
