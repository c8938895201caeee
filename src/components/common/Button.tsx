import type { ReactNode } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { type ColorName, type Colors, Radius, Sizes, Spacing } from '../../constants/theme';
import { useStyles } from '../../hooks/useStyles';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const LABEL_COLORS = {
  primary: 'onPrimary',
  secondary: 'text',
  outline: 'primary',
  danger: 'onPrimary',
  text: 'primary',
} satisfies Record<string, ColorName>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof LABEL_COLORS;
  icon?: IconName;
  isDisabled?: boolean;
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled = false,
  isBusy = false,
  style,
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const isText = variant === 'text';
  const color = isDisabled ? 'textSecondary' : LABEL_COLORS[variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], isDisabled && !isText && styles.disabled, style]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[color]} />}
      {icon && !isBusy && <Icon name={icon} color={color} size={isText ? 18 : 22} />}
      <AppText
        variant={isText ? 'smallStrong' : 'bodyStrong'}
        color={color}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    button: {
      minHeight: Sizes.control,
      minWidth: Sizes.touchTarget,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: Spacing.sm,
      paddingHorizontal: Spacing.lg,
      paddingVertical: Spacing.sm,
      borderRadius: Radius.button,
    },
    primary: { backgroundColor: colors.primary },
    secondary: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
    outline: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
    danger: { backgroundColor: colors.red },
    text: { minHeight: Sizes.touchTarget, paddingHorizontal: 0, gap: Spacing.xs },
    disabled: { backgroundColor: colors.muted, borderColor: colors.muted },
    label: { flexShrink: 1 },
  });
