import round from 'lodash/round';
import { type Price, priceSchema } from '../../items/warranty';
import { foldText } from '../../text/foldText';
import { parseAmount } from '../../text/parseAmount';
import type { DecimalSeparator, ImportContext } from '../parsedFile';
import { type Cell, type Cells, RowError, validateCell } from './cells';

export const DECIMAL_SEPARATORS: DecimalSeparator[] = [',', '.'];

const CURRENCY_PATTERNS = Object.entries({
  RSD: /^din(\.|ara?)?$/,
  EUR: /^(€|euros?|eura|evr[oa]?)$/,
  USD: /^\$$/,
  GBP: /^£$/,
  BAM: /^km$/,
});

/** Beside an amount or in a header, another three-letter word, such as "oko" or "PDV", is no code. */
// prettier-ignore
const COMMON_CURRENCY_CODES = [
  'RSD', 'EUR', 'USD', 'GBP', 'CHF', 'BAM', 'MKD', 'HRK', 'HUF', 'RON', 'BGN', 'CZK', 'PLN', 'SEK',
  'NOK', 'DKK', 'RUB', 'TRY', 'CAD', 'AUD', 'NZD', 'JPY', 'CNY', 'INR', 'AED',
];

/** An amount with optional text, such as a currency, before or after it. */
const PRICE_PATTERN = /^(\D*)(\d(?:[\d.,'\s]*\d)?)(\D*)$/;
/** One separator before three digits: 1.299 is either a thousand or a little over one. */
const AMBIGUOUS_AMOUNT_PATTERN = /^[1-9]\d{0,2}[.,]\d{3}$/;
const DECIMAL_COMMA_PATTERN = /,\d\d?$|\.\d{3}\./;
const DECIMAL_POINT_PATTERN = /\.\d\d?$|,\d{3},/;

interface PriceReading {
  price: Price | null;
  hasDefaultCurrency: boolean;
}

const NO_PRICE: PriceReading = { price: null, hasDefaultCurrency: false };

/** Returns the ISO 4217 code for a common code, a symbol or a name such as "din.". */
function parseCurrency(text: string): string | undefined {
  const name = foldText(text);
  const namedCode = CURRENCY_PATTERNS.find(([, pattern]) => pattern.test(name))?.[0];
  return namedCode ?? COMMON_CURRENCY_CODES.find(code => code === name.toUpperCase());
}

/** Splits a header such as "Price (EUR)" or "Cena u RSD" into its title and its currency. */
export function splitPriceHeader(header: string): { title: string; currency?: string } {
  const words = header.split(/[\s()[\],_]+/).filter(word => !/^(in|u|)$/i.test(word));
  const currency = parseCurrency(words.at(-1) ?? '');
  return { title: currency ? words.slice(0, -1).join(' ') : header, currency };
}

export function splitPrice(text: string): { amountText: string; currencyText: string } {
  const [, prefix = '', amountText = '', suffix = ''] = PRICE_PATTERN.exec(text) ?? [];
  return { amountText, currencyText: (prefix + suffix).trim() };
}

export function isAmbiguousAmount(amountText: string): boolean {
  return AMBIGUOUS_AMOUNT_PATTERN.test(amountText);
}

/** Returns the separator that `amountText` proves, as 12,50 and 1.200.000 prove the comma. */
export function findDecimalSeparator(amountText: string): DecimalSeparator | undefined {
  if (DECIMAL_COMMA_PATTERN.test(amountText)) {
    return ',';
  }
  return DECIMAL_POINT_PATTERN.test(amountText) ? '.' : undefined;
}

/** Returns the value of an amount for which `isAmbiguousAmount` is true. */
export function resolveAmount(amountText: string, decimalSeparator: DecimalSeparator): number {
  const digits = Number(amountText.replace(/\D/, ''));
  return amountText.includes(decimalSeparator) ? round(digits / 1000, 2) : digits;
}

function readAmount(cell: Cell, amountText: string, { notation }: ImportContext): number {
  if (!isAmbiguousAmount(amountText)) {
    return validateCell(cell, priceSchema.shape.amount, parseAmount(amountText), 'invalidPrice');
  }
  if (!notation.decimalSeparator) {
    throw new RowError('ambiguousPrice', cell);
  }
  return resolveAmount(amountText, notation.decimalSeparator);
}

function readCurrency(price: Cell, currencyText: string, currency?: Cell): string | undefined {
  const priceCurrency = currencyText ? parseCurrency(currencyText) : undefined;
  if (currencyText && !priceCurrency) {
    throw new RowError('invalidPrice', price);
  }
  if (!currency) {
    return priceCurrency ?? splitPriceHeader(price.header).currency;
  }
  const code = parseCurrency(currency.text) ?? currency.text.toUpperCase();
  const columnCurrency = validateCell(
    currency,
    priceSchema.shape.currency,
    code,
    'invalidCurrency',
  );
  // Many currencies share the dollar sign, so it contradicts none.
  if (priceCurrency && priceCurrency !== columnCurrency && currencyText !== '$') {
    throw new RowError('conflictingCurrency', price);
  }
  return columnCurrency;
}

export function readPrice(cells: Cells, context: ImportContext): PriceReading {
  if (!cells.price) {
    return NO_PRICE;
  }
  const { amountText, currencyText } = splitPrice(cells.price.text);
  const amount = readAmount(cells.price, amountText, context);
  const currency = readCurrency(cells.price, currencyText, cells.currency);
  // Homebox writes 0 for an item without a price.
  if (amount === 0 && !currency) {
    return NO_PRICE;
  }
  return {
    price: { amount, currency: currency ?? context.defaultCurrency },
    hasDefaultCurrency: !currency,
  };
}
