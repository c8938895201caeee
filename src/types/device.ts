import type { DeviceLocale, ThemePreference } from '../domain/settings/settings';

export type Unsubscribe = () => void;

/** The parts of the operating system that every feature may need. */
export interface Device {
  /** Returns the time in epoch milliseconds. */
  getNow(): number;
  /** Returns a random UUID. */
  createId(): string;
  getLocale(): DeviceLocale;
  onForeground(listener: () => void): Unsubscribe;
  openSystemSettings(): Promise<void>;
  playHapticTick(): void;
  /** Applies the theme to native views, such as the keyboard and the date picker. */
  setNativeTheme(theme: ThemePreference): void;
  hideSplashScreen(): void;
}
