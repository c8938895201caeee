import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Warranty } from '../../domain/items/warranty';
import { ActionRow, Icon, RowGroup, Touchable } from '../common';
import { ReceiptSummary } from './ReceiptSummary';
import { useReceiptFile } from './useReceiptFile';

interface ViewerLinkProps {
  itemId: string;
  receiptKey: string;
}

function ViewerLink({ itemId, receiptKey }: ViewerLinkProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const file = useReceiptFile(receiptKey);
  const title = t('receipt.title');
  const captions = [t('receipt.private'), t(`receipt.fileStatus.${file.status}`)];

  return (
    <Touchable
      aria-label={[title, ...captions].join(', ')}
      onPress={() => navigation.navigate('ReceiptViewer', { itemId })}
    >
      <ReceiptSummary
        file={file}
        title={title}
        captions={captions}
        trailing={<Icon name="arrow-expand" color="textSecondary" />}
      />
    </Touchable>
  );
}

interface ReceiptCardProps {
  warranty: Warranty;
}

/** The detail screen's link to the viewer, or to the form for a warranty with no receipt. */
export function ReceiptCard({ warranty: { id, receiptKey } }: ReceiptCardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (receiptKey) {
    return <ViewerLink itemId={id} receiptKey={receiptKey} />;
  }
  return (
    <RowGroup>
      <ActionRow
        icon="camera-plus-outline"
        title={t('receipt.add')}
        subtitle={t('receipt.addExplanation')}
        onPress={() => navigation.navigate('WarrantyForm', { mode: 'edit', itemId: id })}
      />
    </RowGroup>
  );
}
