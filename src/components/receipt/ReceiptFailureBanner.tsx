import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_RECEIPT_MEGABYTES } from '../../domain/receipts/limits';
import { useServices } from '../../hooks/useServices';
import type { LabelledAction } from '../../types/labelledAction';
import { Banner, hideToast, showErrorToast } from '../common';
import type { ReceiptFailure } from './useReceiptDraft';

const SAVE_FAILURES: ReceiptFailure[] = ['offline', 'notConfigured', 'uploadFailed'];

interface ReceiptFailureBannerProps {
  failure: ReceiptFailure;
  onRetry: () => void;
}

export function ReceiptFailureBanner({ failure, onRetry }: ReceiptFailureBannerProps): ReactNode {
  const { t } = useTranslation();
  const { device } = useServices();
  const retryAction = { label: t('common.retry'), onPress: onRetry };
  const actions: Partial<Record<ReceiptFailure, LabelledAction>> = {
    galleryDenied: { label: t('common.openSystemSettings'), onPress: device.openSystemSettings },
    offline: retryAction,
    uploadFailed: retryAction,
  };

  // The banner can be scrolled out of view when Save is pressed.
  useEffect(() => {
    if (!SAVE_FAILURES.includes(failure)) {
      return undefined;
    }
    showErrorToast(t('receipt.notSaved'));
    return hideToast;
  }, [failure, t]);

  return (
    <Banner
      tone="red"
      message={t(`receipt.failure.${failure}`, { limit: MAX_RECEIPT_MEGABYTES })}
      action={actions[failure]}
    />
  );
}
