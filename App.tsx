import type { ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { AppProviders } from './src/context/AppProviders';
import { useAppFonts } from './src/hooks/useAppFonts';
import { useAppLifecycle } from './src/hooks/useAppLifecycle';
import { useDroppedOpToast } from './src/hooks/useDroppedOpToast';
import { AppNavigation } from './src/navigation/AppNavigation';
import { RecoveryScreen } from './src/screens/RecoveryScreen';
import type { AppStore } from './src/store/types';
import type { Services } from './src/types/services';

interface AppProps {
  services: Services;
  /** The entry creates the store, because background handlers share it with the UI. */
  store: AppStore;
}

function AppContent(): ReactNode {
  const areFontsReady = useAppFonts();
  useAppLifecycle();
  useDroppedOpToast();

  return (
    <ErrorBoundary FallbackComponent={RecoveryScreen}>
      {areFontsReady && <AppNavigation />}
    </ErrorBoundary>
  );
}

export function App({ services, store }: AppProps): ReactNode {
  return (
    <AppProviders services={services} store={store}>
      <AppContent />
    </AppProviders>
  );
}
