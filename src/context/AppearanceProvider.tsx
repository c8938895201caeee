import { type PropsWithChildren, type ReactNode, useEffect } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StatusBar, useColorScheme } from 'react-native';
import { darkTheme, lightTheme } from '../constants/theme';
import { useAppSelector } from '../hooks/useAppSelector';
import { useLanguage } from '../hooks/useLanguage';
import { useServices } from '../hooks/useServices';
import { getI18n } from '../i18n/getI18n';
import { selectSettings } from '../store/settings/settingsSelectors';
import { ThemeContext } from './ThemeContext';

/** Applies the theme and language of the user's settings. */
export function AppearanceProvider({ children }: PropsWithChildren): ReactNode {
  const { device } = useServices();
  const language = useLanguage();
  const preference = useAppSelector(state => selectSettings(state).theme);
  const systemScheme = useColorScheme();
  const isDark = (preference === 'system' ? systemScheme : preference) === 'dark';

  useEffect(() => {
    device.setNativeTheme(preference);
  }, [device, preference]);

  return (
    <ThemeContext value={isDark ? darkTheme : lightTheme}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <I18nextProvider i18n={getI18n(language)}>{children}</I18nextProvider>
    </ThemeContext>
  );
}
