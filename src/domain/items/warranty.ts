import { z } from 'zod';
import {
  addToDate,
  type CalendarDate,
  calendarDateSchema,
  countDaysBetween,
  countUnitsBetween,
} from '../dates/calendarDate';
import { MONTHS_PER_YEAR } from '../dates/durations';
import { commonItemFields, nameSchema } from './itemFields';
import { MAX_PRICE_AMOUNT, MAX_WARRANTY_LENGTH } from './limits';
import { recordMetadataSchema } from './recordMetadata';

export const LENGTH_UNITS = ['days', 'months', 'years'] as const;

export type LengthUnit = (typeof LENGTH_UNITS)[number];

export interface WarrantyLength {
  lengthValue: number;
  lengthUnit: LengthUnit;
}

export function isValidWarrantyLength({ lengthValue, lengthUnit }: WarrantyLength): boolean {
  return (
    Number.isInteger(lengthValue) &&
    lengthValue >= 1 &&
    lengthValue <= MAX_WARRANTY_LENGTH[lengthUnit]
  );
}

export const priceSchema = z.object({
  /** In major units, such as 1299.99. */
  amount: z.number().min(0).max(MAX_PRICE_AMOUNT),
  /** ISO 4217 code. */
  currency: z.string().regex(/^[A-Z]{3}$/),
});

/** The fields that the warranty form edits. */
export const warrantyFieldsSchema = z
  .object({
    ...commonItemFields,
    product: nameSchema,
    store: nameSchema.nullable(),
    purchaseDate: calendarDateSchema,
    lengthValue: z.number(),
    lengthUnit: z.enum(LENGTH_UNITS),
    receiptKey: z.string().min(1).nullable(),
    serialNumber: nameSchema.nullable().default(null),
    price: priceSchema.nullable().default(null),
  })
  .refine(isValidWarrantyLength, {
    path: ['lengthValue'],
    message: 'lengthValue must be an integer from 1 to MAX_WARRANTY_LENGTH for lengthUnit',
  });

export const warrantySchema = warrantyFieldsSchema.safeExtend({
  ...recordMetadataSchema.shape,
  type: z.literal('warranty'),
});

export type Price = z.infer<typeof priceSchema>;
export type WarrantyFields = z.infer<typeof warrantyFieldsSchema>;
export type Warranty = z.infer<typeof warrantySchema>;

/** Returns the expiry date; the day is clamped to the last day of the month. */
export function getExpiryDate(
  warranty: WarrantyLength & { purchaseDate: CalendarDate },
): CalendarDate {
  return addToDate(warranty.purchaseDate, warranty.lengthValue, warranty.lengthUnit);
}

/** Returns the length that ends exactly on `expiryDate`, in the largest unit that does. */
export function getLengthBetween(
  purchaseDate: CalendarDate,
  expiryDate: CalendarDate,
): WarrantyLength {
  const monthCount = countUnitsBetween(purchaseDate, expiryDate, 'months');
  if (addToDate(purchaseDate, monthCount, 'months') !== expiryDate) {
    return { lengthValue: countDaysBetween(purchaseDate, expiryDate), lengthUnit: 'days' };
  }
  return monthCount % MONTHS_PER_YEAR === 0
    ? { lengthValue: monthCount / MONTHS_PER_YEAR, lengthUnit: 'years' }
    : { lengthValue: monthCount, lengthUnit: 'months' };
}
