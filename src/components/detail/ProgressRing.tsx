import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useTheme } from '../../hooks/useTheme';

const SIZE = 112;
const STROKE_WIDTH = 9;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE_PROPS = {
  cx: SIZE / 2,
  cy: SIZE / 2,
  r: RADIUS,
  strokeWidth: STROKE_WIDTH,
  fill: 'none',
};

interface ProgressRingProps {
  /** From 0 to 1. */
  progress: number;
  color: string;
  children: ReactNode;
}

/** A decorative ring that fills clockwise from the top, around `children`. */
export function ProgressRing({ progress, color, children }: ProgressRingProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.container}>
      <View style={styles.ring}>
        <Svg width={SIZE} height={SIZE}>
          <Circle {...CIRCLE_PROPS} stroke={colors.muted} />
          <Circle
            {...CIRCLE_PROPS}
            stroke={color}
            strokeLinecap="round"
            strokeDasharray={[progress * CIRCUMFERENCE, CIRCUMFERENCE]}
          />
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
