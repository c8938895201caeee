import { registerWidgetTaskHandler } from 'react-native-android-widget';
import type { AppStore } from '../store/types';
import { updateWidget } from '../store/widget/updateWidget';

/** Android runs the handler, without the UI, when a widget is added or resized and every 30 minutes. */
export function registerWidgetHandler(store: AppStore): void {
  registerWidgetTaskHandler(() => store.dispatch(updateWidget()));
}
