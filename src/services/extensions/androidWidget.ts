import { requestWidgetUpdate } from 'react-native-android-widget';
import type { Widget } from '../../types/extensions';
import { renderWidgetEntry } from '../../widget/renderWidgetEntry';

/** The class name of the widget's receiver in AndroidManifest.xml. */
const WIDGET_NAME = 'UrgentItemsWidget';

/** Draws the current entry. On later days, `registerWidgetHandler` draws the widget again. */
export const androidWidget: Widget = {
  setTimeline: ([currentEntry]) =>
    requestWidgetUpdate({
      widgetName: WIDGET_NAME,
      renderWidget: () => renderWidgetEntry(currentEntry),
    }),
};
