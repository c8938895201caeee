import type { TFunction } from 'i18next';
import maxBy from 'lodash/maxBy';
import { z } from 'zod';
import type { Item } from '../items/item';
import { MAX_PRICE_AMOUNT } from '../items/limits';
import { type Price, priceSchema } from '../items/warranty';
import type { Language } from '../settings/settings';
import { parseAmount } from '../text/parseAmount';
import { isBlank } from './fieldSchemas';

const CURRENCY_BY_LANGUAGE: Record<Language, string> = { sr: 'RSD', en: 'EUR' };

export interface PriceValues {
  amount: string;
  currency: string;
}

/** Returns a schema that reads a blank amount as no price. */
export function createPriceSchema(t: TFunction): z.ZodType<Price | null, PriceValues> {
  return z
    .custom<PriceValues>()
    .transform(({ amount, currency }) =>
      isBlank(amount)
        ? null
        : { amount: parseAmount(amount) ?? NaN, currency: currency.trim().toUpperCase() },
    )
    .pipe(
      z
        .object({
          amount: z
            .number(t('form.errors.amount'))
            .max(MAX_PRICE_AMOUNT, t('form.errors.amountTooHigh', { limit: MAX_PRICE_AMOUNT })),
          currency: z
            .string()
            .refine(
              code => priceSchema.shape.currency.safeParse(code).success,
              t('form.errors.currency'),
            ),
        })
        .nullable(),
    );
}

export function getPriceValues({ amount, currency }: Price): PriceValues {
  return { amount: amount.toFixed(Number.isInteger(amount) ? 0 : 2), currency };
}

/** Returns the currency of the newest warranty with a price, or else the usual one of `language`. */
export function getDefaultCurrency(items: Item[], language: Language): string {
  const pricedWarranties = items
    .filter(item => item.type === 'warranty')
    .filter(({ price }) => price !== null);
  return maxBy(pricedWarranties, 'createdAt')?.price?.currency ?? CURRENCY_BY_LANGUAGE[language];
}
