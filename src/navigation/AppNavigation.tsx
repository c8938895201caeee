import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { type ReactNode, useMemo, useRef, useState } from 'react';
import { hideSuccessToast, ToastHost } from '../components/common';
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
  const routeCount = useRef(1);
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
    const routes = navigationRef.getRootState()?.routes ?? [];
    // A toast such as "Reminder saved" would seem to be about the form that opens under it.
    if (routes.length > routeCount.current) {
      hideSuccessToast();
    }
    routeCount.current = routes.length;
    setRouteName(navigationRef.getCurrentRoute()?.name ?? '');
    setTopRouteKey(routes.at(-1)?.key);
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
