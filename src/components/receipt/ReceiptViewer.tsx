import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { ScrollableEmptyState } from '../common';
import { useReceiptFile } from './useReceiptFile';
import { ZoomableReceipt } from './ZoomableReceipt';

interface ReceiptViewerProps {
  receiptKey: string;
}

export function ReceiptViewer({ receiptKey }: ReceiptViewerProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const file = useReceiptFile(receiptKey);

  switch (file.status) {
    case 'ready':
      return <ZoomableReceipt uri={file.uri} />;
    case 'loading':
      return (
        <ActivityIndicator
          accessible
          aria-label={t('receipt.fileStatus.loading')}
          size="large"
          color={colors.primary}
          style={styles.indicator}
        />
      );
    case 'offline':
      return (
        <ScrollableEmptyState
          icon="cloud-off-outline"
          tone="neutral"
          title={t('receipt.fileStatus.offline')}
          message={t('receipt.viewer.offline')}
        />
      );
    case 'failed':
      return (
        <ScrollableEmptyState
          icon="image-broken-variant"
          tone="red"
          title={t('receipt.fileStatus.failed')}
          message={t('receipt.viewer.failed')}
          action={{ label: t('common.retry'), onPress: file.retry }}
        />
      );
  }
}

const styles = StyleSheet.create({
  indicator: { flex: 1 },
});
