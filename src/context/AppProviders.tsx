import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import type { AppStore } from '../store/types';
import type { Services } from '../types/services';
import { AppearanceProvider } from './AppearanceProvider';
import { ServicesContext } from './ServicesContext';

interface AppProvidersProps {
  services: Services;
  store: AppStore;
  children: ReactNode;
}

export function AppProviders({ services, store, children }: AppProvidersProps): ReactNode {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <StoreProvider store={store}>
              <AppearanceProvider>{children}</AppearanceProvider>
            </StoreProvider>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
