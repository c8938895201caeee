import { useEffect } from 'react';
import { useWindowDimensions, type ViewStyle } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import {
  type AnimatedStyle,
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

// withTiming skips the animation when the system's Reduce Motion setting is on.
const SLIDE_CONFIG = { duration: 260, easing: Easing.out(Easing.cubic) };
const CLOSE_DRAG_DISTANCE = 64;

interface SheetMotion {
  panelStyle: AnimatedStyle<ViewStyle>;
  dragGesture: PanGesture;
}

/** Slides a sheet in on mount, and calls `onClose` when it is dragged down far enough. */
export function useSheetMotion(onClose: () => void): SheetMotion {
  const { height } = useWindowDimensions();
  const offsetY = useSharedValue(height / 2);

  useEffect(() => {
    offsetY.set(withTiming(0, SLIDE_CONFIG));
  }, [offsetY]);

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .onUpdate(event => offsetY.set(Math.max(0, event.translationY)))
    .onEnd(event => {
      // The panel returns in both cases, because a sheet with unsaved input refuses to close.
      offsetY.set(withTiming(0, SLIDE_CONFIG));
      if (event.translationY > CLOSE_DRAG_DISTANCE) {
        onClose();
      }
    });
  const panelStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));

  return { panelStyle, dragGesture };
}
