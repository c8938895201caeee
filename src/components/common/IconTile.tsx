import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getTintColor, Radius, type Tone } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { Icon, type IconName } from './Icon';

const ICON_SIZES = { small: 18, medium: 22, large: 36 };

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: keyof typeof ICON_SIZES;
}

export function IconTile({ icon, tone = 'primary', size = 'medium' }: IconTileProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.tile, styles[size], { backgroundColor: getTintColor(colors, tone) }]}>
      <Icon name={icon} size={ICON_SIZES[size]} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
  small: { width: 32, height: 32, borderRadius: 10 },
  medium: { width: 40, height: 40, borderRadius: Radius.field },
  large: { width: 72, height: 72, borderRadius: Radius.sheet },
});
