import type { Price } from '../domain/items/warranty';
import type { Language } from '../domain/settings/settings';

/** Returns "1,299.90 EUR" in English and "1.299,90 EUR" in Serbian. */
export function formatPrice({ amount, currency }: Price, language: Language): string {
  const minimumFractionDigits = Number.isInteger(amount) ? 0 : 2;
  return `${amount.toLocaleString(language, { minimumFractionDigits })} ${currency}`;
}
