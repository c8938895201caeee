import { z } from 'zod';
import { calendarDateSchema } from '../dates/calendarDate';
import { calendarRuleSchema } from '../items/calendarRule';
import { nameSchema } from '../items/itemFields';
import { intervalDaysSchema } from '../items/reminder';
import { LENGTH_UNITS } from '../items/warranty';
import { type Language, LANGUAGES } from '../settings/settings';

export const MIN_DRAFT_TEXT_LENGTH = 3;
export const MAX_DRAFT_TEXT_LENGTH = 500;
export const MAX_DRAFTS_PER_MINUTE = 30;

export const draftRequestSchema = z.object({
  text: z.string().trim().min(MIN_DRAFT_TEXT_LENGTH).max(MAX_DRAFT_TEXT_LENGTH),
  /** The interface language; `text` may be in the other one. */
  language: z.enum(LANGUAGES),
  /** ISO 8601 with the device's UTC offset. */
  deviceDate: z.iso.datetime({ offset: true }),
});

/** `HH:mm`, in the device's local time. */
export const dueTimeSchema = z.iso.time({ precision: -1 });

const reminderDraftSchema = z.object({
  type: z.literal('reminder'),
  fields: z
    .object({
      name: nameSchema,
      kind: z.enum(['repeating', 'oneTime']),
      intervalDays: intervalDaysSchema,
      calendarRule: calendarRuleSchema,
      lastDoneAt: calendarDateSchema,
      dueDate: calendarDateSchema,
      dueTime: dueTimeSchema,
    })
    .partial(),
  missing: z.array(z.enum(['name', 'intervalDays', 'dueDate'])),
});

const warrantyDraftSchema = z.object({
  type: z.literal('warranty'),
  fields: z
    .object({
      product: nameSchema,
      store: nameSchema,
      purchaseDate: calendarDateSchema,
      lengthValue: z.int().min(1),
      lengthUnit: z.enum(LENGTH_UNITS),
    })
    .partial(),
  missing: z.array(z.enum(['product', 'purchaseDate', 'lengthValue'])),
});

/** The reply of `parseDraft`. A field that the text does not determine is absent from `fields`. */
export const draftSchema = z.discriminatedUnion('type', [reminderDraftSchema, warrantyDraftSchema]);

export type DraftRequest = z.infer<typeof draftRequestSchema>;
export type ReminderDraft = z.infer<typeof reminderDraftSchema>;
export type WarrantyDraft = z.infer<typeof warrantyDraftSchema>;
export type Draft = z.infer<typeof draftSchema>;

/** A draft under review. It is held in memory and never saved. */
export type AiDraft = Draft & { sourceText: string; language: Language };
