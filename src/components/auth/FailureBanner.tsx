import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { AuthFailure } from '../../domain/account/AuthError';
import { Banner } from '../common';

interface FailureBannerProps {
  failure: AuthFailure | null;
}

export function FailureBanner({ failure }: FailureBannerProps): ReactNode {
  const { t } = useTranslation();
  return failure && <Banner tone="red" message={t(`auth.failures.${failure}`)} />;
}
