import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';
import { type ColorName, Typography } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';

interface AppTextProps extends TextProps {
  variant?: keyof typeof Typography;
  color?: ColorName;
  align?: 'center';
}

export function AppText({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Text
      style={[Typography[variant], { color: colors[color], textAlign: align }, style]}
      {...textProps}
    />
  );
}
