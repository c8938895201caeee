import { type ReactNode, useEffect } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { Screen, ScrollableEmptyState } from '../components/common';
import { useServices } from '../hooks/useServices';

/** Replaces the navigator after a render error. The store, and so every change, is unaffected. */
export function RecoveryScreen({ resetErrorBoundary }: FallbackProps): ReactNode {
  const { t } = useTranslation();
  const { device } = useServices();

  useEffect(() => {
    device.hideSplashScreen();
  }, [device]);

  return (
    <Screen>
      <ScrollableEmptyState
        icon="alert-circle-outline"
        tone="red"
        title={t('common.renderError.title')}
        message={t('common.renderError.message')}
        action={{ label: t('common.renderError.action'), onPress: resetErrorBoundary }}
      />
    </Screen>
  );
}
