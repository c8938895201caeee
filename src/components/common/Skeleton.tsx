import { type ReactNode, useEffect } from 'react';
import type { DimensionValue } from 'react-native';
import Animated, { useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import { Radius } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';

const REPEAT_FOREVER = -1;

interface SkeletonProps {
  width: DimensionValue;
  height: number;
}

/** A pulsing block that stands for content that is loading. */
export function Skeleton({ width, height }: SkeletonProps): ReactNode {
  const { colors } = useTheme();
  const opacity = useSharedValue(1);

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: 800 }), REPEAT_FOREVER, true));
  }, [opacity]);

  return (
    <Animated.View
      style={{ width, height, opacity, borderRadius: Radius.field, backgroundColor: colors.muted }}
    />
  );
}
