import { useWindowDimensions } from 'react-native';

const MIN_LARGE_FONT_SCALE = 1.3;

/** Returns true when the system's text size is too large for side-by-side labels. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale >= MIN_LARGE_FONT_SCALE;
}
