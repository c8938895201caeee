import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { type ColorName, type Colors, Radius, Sizes } from '../../constants/theme';
import { useStyles } from '../../hooks/useStyles';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  variant?: 'plain' | 'outline';
  color?: ColorName;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color = 'text',
  isDisabled = false,
}: IconButtonProps): ReactNode {
  const styles = useStyles(createStyles);
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        variant === 'outline' && styles.outline,
        isDisabled && styles.disabled,
      ]}
    >
      <Icon name={icon} color={color} size={24} />
    </Touchable>
  );
}

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    button: {
      width: Sizes.touchTarget,
      height: Sizes.touchTarget,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: Radius.round,
    },
    outline: { borderWidth: 1.5, borderColor: colors.border },
    disabled: { opacity: 0.35 },
  });
