import { getWidgetInfo, requestWidgetUpdateById } from 'react-native-android-widget';
import type { Widget } from '../../types/extensions';
import { renderWidgetEntry } from '../../widget/renderWidgetEntry';

/** The class name of the widget's receiver in AndroidManifest.xml. */
const WIDGET_NAME = 'UrgentItemsWidget';

/** Draws the current entry. On later days, `registerWidgetHandler` draws the widget again. */
export const androidWidget: Widget = {
  async setTimeline([currentEntry]) {
    // requestWidgetUpdate resolves before it has drawn, which could end a headless task too early.
    for (const { widgetId } of await getWidgetInfo(WIDGET_NAME)) {
      await requestWidgetUpdateById({
        widgetName: WIDGET_NAME,
        widgetId,
        renderWidget: () => renderWidgetEntry(currentEntry),
      });
    }
  },
};
