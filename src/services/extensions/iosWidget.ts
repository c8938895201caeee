import { requireNativeModule } from 'expo';
import type { Widget } from '../../types/extensions';

/** The native module in modules/widget-timeline. */
interface WidgetTimelineModule {
  setEntries(entriesJson: string): Promise<void>;
}

export const iosWidget: Widget = {
  async setTimeline(timeline) {
    const nativeModule = requireNativeModule<WidgetTimelineModule>('WidgetTimeline');
    await nativeModule.setEntries(JSON.stringify(timeline));
  },
};
