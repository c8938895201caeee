import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Warranty } from '../../domain/items/warranty';
import { useLanguage } from '../../hooks/useLanguage';
import { formatDate } from '../../i18n/formatDate';
import { formatDuration } from '../../i18n/formatDuration';
import { formatPrice } from '../../i18n/formatPrice';
import { RowGroup } from '../common';
import { ReceiptCard } from '../receipt/ReceiptCard';
import { DetailRow } from './DetailRow';
import { NotesCard } from './NotesCard';
import { UrgentDaysRow } from './UrgentDaysRow';

interface WarrantyDetailsProps {
  warranty: Warranty;
}

export function WarrantyDetails({ warranty }: WarrantyDetailsProps): ReactNode {
  const { store, serialNumber, price, urgentDays, notes } = warranty;
  const { t } = useTranslation();
  const language = useLanguage();

  return (
    <>
      <RowGroup>
        {store !== null && <DetailRow label={t('form.store')} value={store} />}
        <DetailRow
          label={t('detail.purchased')}
          value={formatDate(warranty.purchaseDate, 'full', language)}
        />
        <DetailRow
          label={t('form.warrantyLength')}
          value={formatDuration(warranty.lengthValue, warranty.lengthUnit, language)}
        />
        {serialNumber !== null && <DetailRow label={t('form.serialNumber')} value={serialNumber} />}
        {price !== null && (
          <DetailRow label={t('form.price')} value={formatPrice(price, language)} />
        )}
        {urgentDays !== null && <UrgentDaysRow urgentDays={urgentDays} />}
      </RowGroup>
      <ReceiptCard warranty={warranty} />
      {notes !== null && <NotesCard notes={notes} />}
    </>
  );
}
