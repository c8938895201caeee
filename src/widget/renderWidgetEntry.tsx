import type { WidgetRepresentation } from 'react-native-android-widget';
import { darkTheme, lightTheme } from '../constants/theme';
import type { WidgetEntry } from '../domain/widget/widgetEntry';
import { UrgentItemsWidget } from './UrgentItemsWidget';

/** Returns both themes of the Android widget; the launcher shows the one of the system theme. */
export function renderWidgetEntry(entry: WidgetEntry): WidgetRepresentation {
  return {
    light: <UrgentItemsWidget entry={entry} colors={lightTheme.colors} />,
    dark: <UrgentItemsWidget entry={entry} colors={darkTheme.colors} />,
  };
}
