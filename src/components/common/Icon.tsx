import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons';
import type { ReactNode } from 'react';
import type { ColorName } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';

export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** A decorative glyph; the control that holds it carries the accessibility label. */
export function Icon({ name, size = 22, color = 'text' }: IconProps): ReactNode {
  const { colors } = useTheme();
  return <MaterialDesignIcons aria-hidden name={name} size={size} color={colors[color]} />;
}
