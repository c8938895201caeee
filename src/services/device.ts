import { randomUUID } from 'expo-crypto';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { getCalendars, getLocales } from 'expo-localization';
import * as SplashScreen from 'expo-splash-screen';
import { Appearance, AppState, Linking } from 'react-native';
import type { DeviceLocale } from '../domain/settings/settings';
import type { Device } from '../types/device';

function getLocale(): DeviceLocale {
  const language = getLocales()
    .map(locale => locale.languageCode)
    .find(languageCode => languageCode === 'sr' || languageCode === 'en');
  return { language: language ?? 'en', timezone: getCalendars()[0].timeZone ?? 'UTC' };
}

export const device: Device = {
  getNow: () => Date.now(),
  createId: randomUUID,
  getLocale,
  onForeground(listener) {
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') {
        listener();
      }
    });
    return () => subscription.remove();
  },
  openSystemSettings: () => Linking.openSettings(),
  playHapticTick: () => impactAsync(ImpactFeedbackStyle.Light),
  setNativeTheme: theme => Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),
  hideSplashScreen: SplashScreen.hide,
};
