import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { type ReactNode, useMemo, useState } from 'react';
import { ToastHost } from '../components/common';
import { useAppSelector } from '../hooks/useAppSelector';
import { useServices } from '../hooks/useServices';
import { useTheme } from '../hooks/useTheme';
import { selectSession } from '../store/session/sessionSlice';
import type { RootStackParamList } from '../types/navigation';
import { DoubleTapGuard } from './DoubleTapGuard';
import { createLinking } from './linking';
import { RootNavigator } from './RootNavigator';
import { useShareIntake } from './useShareIntake';

const ROUTES_WITH_ADD_BUTTON = ['Home', 'Calendar'];

/** Renders nothing, leaving the splash screen up, until the stored session has been read. */
export function AppNavigation(): ReactNode {
  const services = useServices();
  const { colors, isDark } = useTheme();
  const navigationRef = useNavigationContainerRef<RootStackParamList>();
  const { status } = useAppSelector(selectSession);
  const [routeName, setRouteName] = useState('');
  const [topRouteKey, setTopRouteKey] = useState<string>();
  const canNavigate = status === 'signedIn' && routeName !== '';
  const linking = useMemo(() => createLinking(services, canNavigate), [services, canNavigate]);
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: { ...DefaultTheme.colors, background: colors.background },
    }),
    [colors, isDark],
  );
  useShareIntake(navigationRef);

  function updateRoute(): void {
    setRouteName(navigationRef.getCurrentRoute()?.name ?? '');
    setTopRouteKey(navigationRef.getRootState()?.routes.at(-1)?.key);
  }

  if (status === 'restoring') {
    return null;
  }
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      linking={linking}
      onReady={() => {
        updateRoute();
        services.device.hideSplashScreen();
      }}
      onStateChange={updateRoute}
    >
      <RootNavigator />
      <ToastHost hasAddButton={ROUTES_WITH_ADD_BUTTON.includes(routeName)} />
      <DoubleTapGuard key={topRouteKey} />
    </NavigationContainer>
  );
}
