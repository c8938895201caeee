import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { FiscalPurchase } from '../../domain/receipts/decodeFiscalQrCode';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useLanguage } from '../../hooks/useLanguage';
import { formatDate } from '../../i18n/formatDate';
import { formatPrice } from '../../i18n/formatPrice';
import { Banner } from '../common';

interface FiscalPurchaseBannerProps {
  purchase: FiscalPurchase;
}

/** Shows the date and total that were read from a fiscal QR code. */
export function FiscalPurchaseBanner({ purchase }: FiscalPurchaseBannerProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const title = t('receipt.scan.title');
  const date = formatDate(purchase.purchaseDate, 'full', language);
  // On a line of its own, the date is not split by a wrap.
  const message = `\n${date} · ${formatPrice(purchase.price, language)}`;
  useAnnouncement(title + message);
  return <Banner tone="green" icon="check-circle-outline" title={title} message={message} />;
}
