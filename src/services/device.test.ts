import { getCalendars, getLocales } from 'expo-localization';
import { Appearance, AppState } from 'react-native';
import { device } from './device';

jest.mock('expo-localization', () => ({ getLocales: jest.fn(), getCalendars: jest.fn() }));

describe('device.getLocale', () => {
  it.each([
    [['sr', 'en'], 'sr'],
    [['en', 'sr'], 'en'],
    [['de', 'sr'], 'sr'],
    [['de'], 'en'],
  ])('takes the first supported language of %j', (languageCodes, language) => {
    jest.mocked(getLocales).mockReturnValue(languageCodes.map(languageCode => ({ languageCode })));
    jest.mocked(getCalendars).mockReturnValue([{ timeZone: 'Europe/Belgrade' }]);

    expect(device.getLocale()).toEqual({ language, timezone: 'Europe/Belgrade' });
  });
});

describe('device.onForeground', () => {
  it.each([
    ['active', 1],
    ['background', 0],
  ])('calls the listener for the %s state %i times', (appState, callCount) => {
    const listener = jest.fn();
    device.onForeground(listener);
    const [, emitAppState] = jest.mocked(AppState.addEventListener).mock.lastCall;

    emitAppState(appState);

    expect(listener).toHaveBeenCalledTimes(callCount);
  });
});

describe('device.setNativeTheme', () => {
  it.each([
    ['dark', 'dark'],
    ['system', 'unspecified'],
  ])('maps %s to the color scheme %s', (theme, colorScheme) => {
    const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

    device.setNativeTheme(theme);

    expect(setColorScheme).toHaveBeenLastCalledWith(colorScheme);
  });
});
