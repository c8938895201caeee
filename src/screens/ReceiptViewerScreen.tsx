import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScreenHeader, ScrollableEmptyState } from '../components/common';
import { DarkScreen } from '../components/receipt/DarkScreen';
import { ReceiptViewer } from '../components/receipt/ReceiptViewer';
import { useAppSelector } from '../hooks/useAppSelector';
import { selectItemById } from '../store/items/itemSelectors';
import type { RootScreenProps } from '../types/navigation';

export function ReceiptViewerScreen({ route }: RootScreenProps<'ReceiptViewer'>): ReactNode {
  const { t } = useTranslation();
  const item = useAppSelector(state => selectItemById(state, route.params.itemId));
  const receiptKey = item?.type === 'warranty' ? item.receiptKey : null;

  return (
    <DarkScreen>
      <ScreenHeader title={t('receipt.title')} />
      {receiptKey ? (
        <ReceiptViewer receiptKey={receiptKey} />
      ) : (
        <ScrollableEmptyState
          icon="receipt-text-remove-outline"
          tone="neutral"
          title={t('receipt.viewer.removedTitle')}
          message={t('receipt.viewer.removed')}
        />
      )}
    </DarkScreen>
  );
}
