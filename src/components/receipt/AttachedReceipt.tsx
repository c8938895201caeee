import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../common';
import { ReceiptSummary } from './ReceiptSummary';
import type { ReceiptDraft } from './useReceiptDraft';
import { useReceiptFile } from './useReceiptFile';

interface StoredReceiptProps {
  receiptKey: string;
  trailing: ReactNode;
}

function StoredReceipt({ receiptKey, trailing }: StoredReceiptProps): ReactNode {
  const { t } = useTranslation();
  const file = useReceiptFile(receiptKey);
  return (
    <ReceiptSummary
      file={file}
      title={t('receipt.savedPhoto')}
      captions={[t(`receipt.fileStatus.${file.status}`)]}
      trailing={trailing}
    />
  );
}

interface AttachedReceiptProps {
  draft: ReceiptDraft;
}

/** The receipt that the form holds: in preparation, uploading, new, stored, or none. */
export function AttachedReceipt({ draft }: AttachedReceiptProps): ReactNode {
  const { t } = useTranslation();
  const { activity, photo, storedKey } = draft;
  const removeButton = (
    <IconButton
      icon="trash-can-outline"
      color="textSecondary"
      label={t('receipt.remove')}
      onPress={draft.removeReceipt}
    />
  );

  if (activity.status === 'preparing') {
    return (
      <ReceiptSummary file={{ status: 'loading' }} title={t('receipt.preparing')} captions={[]} />
    );
  }
  if (!photo) {
    return storedKey && <StoredReceipt receiptKey={storedKey} trailing={removeButton} />;
  }
  const file = { status: 'ready', uri: photo.uri } as const;
  if (activity.status === 'uploading') {
    return (
      <ReceiptSummary
        file={file}
        title={t('receipt.uploading')}
        captions={[`${Math.round(activity.progress * 100)}%`]}
        progress={activity.progress}
      />
    );
  }
  return (
    <ReceiptSummary
      file={file}
      title={t('receipt.newPhoto')}
      captions={[t('receipt.uploadsOnSave')]}
      trailing={removeButton}
    />
  );
}
