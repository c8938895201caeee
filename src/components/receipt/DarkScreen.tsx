import type { PropsWithChildren, ReactNode } from 'react';
import { StatusBar, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { darkTheme } from '../../constants/theme';
import { ThemeContext } from '../../context/ThemeContext';
import { Screen } from '../common';

/** A screen that is dark in both themes, as the background of a photo. */
export function DarkScreen({ children }: PropsWithChildren): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <ThemeContext value={darkTheme}>
      <StatusBar barStyle="light-content" />
      <Screen>
        {children}
        <View style={{ height: insets.bottom }} />
      </Screen>
    </ThemeContext>
  );
}
