import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { type ReactNode, useMemo, useState } from 'react';
import { ToastHost } from '../components/common';
import { useAppSelector } from '../hooks/useAppSelector';
import { useServices } from '../hooks/useServices';
import { useShareNavigation } from '../hooks/useShareNavigation';
import { useTheme } from '../hooks/useTheme';
import { selectSession } from '../store/session/sessionSlice';
import { createLinking } from './linking';
import { RootNavigator } from './RootNavigator';

const ROUTES_WITH_ADD_BUTTON = ['Home', 'Calendar'];

/** Renders nothing, leaving the splash screen up, until the stored session has been read. */
export function AppNavigation(): ReactNode {
  const services = useServices();
  const { colors, isDark } = useTheme();
  const navigationRef = useNavigationContainerRef();
  const isRestoring = useAppSelector(state => selectSession(state).status === 'restoring');
  const [routeName, setRouteName] = useState('');
  const linking = useMemo(() => createLinking(services), [services]);
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: { ...DefaultTheme.colors, background: colors.background },
    }),
    [colors, isDark],
  );
  useShareNavigation(navigationRef);

  function updateRouteName(): void {
    setRouteName(navigationRef.getCurrentRoute()?.name ?? '');
  }

  if (isRestoring) {
    return null;
  }
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      linking={linking}
      onReady={() => {
        updateRouteName();
        services.device.hideSplashScreen();
      }}
      onStateChange={updateRouteName}
    >
      <RootNavigator />
      <ToastHost hasAddButton={ROUTES_WITH_ADD_BUTTON.includes(routeName)} />
    </NavigationContainer>
  );
}
