import type { TFunction } from 'i18next';
import { z } from 'zod';
import type { CalendarDate } from '../dates/calendarDate';
import type { WarrantyDraft } from '../drafts/draft';
import { MAX_WARRANTY_LENGTH } from '../items/limits';
import {
  getExpiryDate,
  type LengthUnit,
  type Warranty,
  type WarrantyFields,
} from '../items/warranty';
import { createDurationSchema, type DurationValues } from './durationSchema';
import {
  allowBlank,
  createCommonFieldSchemas,
  createNameSchema,
  createPastDateSchema,
  isBlank,
  type ValidationContext,
} from './fieldSchemas';
import { createPriceSchema, getPriceValues, type PriceValues } from './priceForm';

export interface WarrantyFormValues {
  product: string;
  store: string;
  purchaseDate: CalendarDate;
  duration: DurationValues<LengthUnit>;
  notes: string;
  serialNumber: string;
  price: PriceValues;
  urgentDays: string;
}

/** The receipt has its own state, because its key exists only after the upload. */
export type WarrantyFormFields = Omit<WarrantyFields, 'receiptKey'>;

/** `saved` is the warranty that is being edited. */
export function createWarrantyFormSchema(
  saved: Warranty | undefined,
  context: ValidationContext,
): z.ZodType<WarrantyFormFields, WarrantyFormValues> {
  const { t } = context;
  return z
    .object({
      product: createNameSchema(t),
      store: allowBlank(createNameSchema(t)),
      purchaseDate: createPastDateSchema(saved?.purchaseDate, context),
      duration: createDurationSchema(MAX_WARRANTY_LENGTH, t),
      serialNumber: allowBlank(createNameSchema(t)),
      price: createPriceSchema(t),
      ...createCommonFieldSchemas(t),
    })
    .transform(({ duration, ...fields }) => ({
      ...fields,
      lengthValue: duration.count,
      lengthUnit: duration.unit,
    }));
}

export function getDraftWarrantyValues(
  fields: WarrantyDraft['fields'],
  today: CalendarDate,
  defaultCurrency: string,
): WarrantyFormValues {
  return {
    product: fields.product ?? '',
    store: fields.store ?? '',
    purchaseDate: fields.purchaseDate ?? today,
    duration: { count: String(fields.lengthValue ?? ''), unit: fields.lengthUnit ?? 'years' },
    notes: '',
    serialNumber: '',
    price: { amount: '', currency: defaultCurrency },
    urgentDays: '',
  };
}

export function getSavedWarrantyValues(
  warranty: Warranty,
  defaultCurrency: string,
): WarrantyFormValues {
  return {
    product: warranty.product,
    store: warranty.store ?? '',
    purchaseDate: warranty.purchaseDate,
    duration: { count: String(warranty.lengthValue), unit: warranty.lengthUnit },
    notes: warranty.notes ?? '',
    serialNumber: warranty.serialNumber ?? '',
    price: warranty.price
      ? getPriceValues(warranty.price)
      : { amount: '', currency: defaultCurrency },
    urgentDays: String(warranty.urgentDays ?? ''),
  };
}

export function isWarrantyIncomplete({ product, duration }: WarrantyFormValues): boolean {
  return isBlank(product) || isBlank(duration.count);
}

/** Returns the expiry date that saving would give, or null while `duration` is invalid. */
export function previewExpiryDate(
  purchaseDate: CalendarDate,
  duration: WarrantyFormValues['duration'],
  t: TFunction,
): CalendarDate | null {
  const { data } = createDurationSchema(MAX_WARRANTY_LENGTH, t).safeParse(duration);
  return data
    ? getExpiryDate({ purchaseDate, lengthValue: data.count, lengthUnit: data.unit })
    : null;
}
