import escape from 'lodash/escape';
import words from 'lodash/words';
import { formatDate } from '../../i18n/formatDate';
import { formatDuration } from '../../i18n/formatDuration';
import { formatPrice } from '../../i18n/formatPrice';
import { getI18n } from '../../i18n/getI18n';
import type { HtmlDocument } from '../../types/fileSharer';
import { getExpiryDate, type Warranty } from '../items/warranty';
import type { Language } from '../settings/settings';
import { foldText } from '../text/foldText';
import { PROOF_STYLE_SHEET } from './proofStyleSheet';

function buildFieldsHtml(warranty: Warranty, language: Language): string {
  const { t } = getI18n(language);
  const fields: [label: string, value: string | null][] = [
    [t('proof.purchaseDate'), formatDate(warranty.purchaseDate, 'full', language)],
    [t('proof.length'), formatDuration(warranty.lengthValue, warranty.lengthUnit, language)],
    [t('proof.expiryDate'), formatDate(getExpiryDate(warranty), 'full', language)],
    [t('proof.store'), warranty.store],
    [t('proof.price'), warranty.price && formatPrice(warranty.price, language)],
    [t('proof.serialNumber'), warranty.serialNumber],
  ];
  return fields
    .map(([label, value]) => (value ? `<div><dt>${label}</dt><dd>${escape(value)}</dd></div>` : ''))
    .join('');
}

function buildReceiptHtml(dataUri: string, caption: string): string {
  return `<figure><figcaption>${caption}</figcaption><img alt="" src="${dataUri}"></figure>`;
}

/** Returns the one-page proof of purchase. It omits the notes, which are the owner's own. */
export function buildProofDocument(
  warranty: Warranty,
  receiptDataUri: string | null,
  language: Language,
): HtmlDocument {
  const { t } = getI18n(language);
  const title = t('proof.title');
  const fileNameWords = words(foldText(`${title} ${warranty.product}`), /[a-z0-9]+/g);
  const html = `<!DOCTYPE html>
<html lang="${language}">
  <head>
    <meta charset="utf-8">
    <title>${title}</title>
    <style>${PROOF_STYLE_SHEET}</style>
  </head>
  <body>
    <main>
      <header><p>${title}</p><h1>${escape(warranty.product)}</h1></header>
      <dl>${buildFieldsHtml(warranty, language)}</dl>
      ${receiptDataUri ? buildReceiptHtml(receiptDataUri, t('receipt.title')) : ''}
    </main>
  </body>
</html>`;
  return { fileName: `${fileNameWords.join('-')}.pdf`, html };
}
