import type { WidgetTimeline } from '../domain/widget/widgetEntry';
import type { Unsubscribe } from './device';

export interface ShareIntake {
  /** Reports each shared text once. A text that found no listener is reported on subscription. */
  onSharedText(listener: (text: string) => void): Unsubscribe;
}

export interface Widget {
  /** Replaces what every instance of the home-screen widget shows. */
  setTimeline(timeline: WidgetTimeline): Promise<void>;
}

export interface Links {
  /** Returns the URL that launched the app. */
  getInitialUrl(): Promise<string | null>;
  /** Reports each later `navreme://` URL. One that found no listener is reported on subscription. */
  onUrl(listener: (url: string) => void): Unsubscribe;
}

/** The app's entry points from other apps and the home screen. */
export interface ExtensionServices {
  shareIntake: ShareIntake;
  widget: Widget;
  links: Links;
}
