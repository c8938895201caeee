import type { HexColor } from 'react-native-android-widget';

/** Narrows a `#RRGGBB` theme color to the type that the widget library requires. */
export function toHexColor(color: string): HexColor {
  return `#${color.slice(1)}`;
}
