import type { WidgetTimeline } from '../../src/domain/widget/widgetEntry';
import { createBufferedEvent } from '../../src/services/createBufferedEvent';
import type { ExtensionServices, Links, ShareIntake, Widget } from '../../src/types/extensions';

interface FakeExtensionServices {
  shareIntake: ShareIntake & { emitSharedText(text: string): void };
  widget: Widget & { timeline: WidgetTimeline | null };
  links: Links & { emitUrl(url: string): void };
}

export function createFakeExtensionServices(): FakeExtensionServices {
  const sharedTextEvent = createBufferedEvent<string>();
  const urlEvent = createBufferedEvent<string>();
  const widget: FakeExtensionServices['widget'] = {
    timeline: null,
    async setTimeline(timeline) {
      widget.timeline = timeline;
    },
  };
  return {
    shareIntake: { onSharedText: sharedTextEvent.subscribe, emitSharedText: sharedTextEvent.emit },
    widget,
    links: { getInitialUrl: async () => null, onUrl: urlEvent.subscribe, emitUrl: urlEvent.emit },
  };
}

/**
 * To share text into the preview, call `shareText('…')` in the browser's console. The widget's
 * links are the preview's paths `/add` and `/item/<id>`.
 */
export function createDevExtensionServices(): ExtensionServices {
  const services = createFakeExtensionServices();
  Object.assign(globalThis, { shareText: services.shareIntake.emitSharedText });
  return services;
}
