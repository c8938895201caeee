import type { StackNavigationOptions } from '@react-navigation/stack';
import { useReducedMotion } from 'react-native-reanimated';

/** The options of a route that renders a `SheetLayout`, which slides its own panel in. */
export const SHEET_OPTIONS: StackNavigationOptions = {
  presentation: 'transparentModal',
  gestureEnabled: false,
};

/** Returns the screen options that every stack shares. Screens render their own headers. */
export function useStackOptions(): StackNavigationOptions {
  const isMotionReduced = useReducedMotion();
  return {
    headerShown: false,
    cardStyle: { flex: 1 },
    animation: isMotionReduced ? 'fade' : undefined,
  };
}
