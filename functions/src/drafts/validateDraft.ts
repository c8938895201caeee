import pickBy from 'lodash/pickBy';
import type { z } from 'zod';
import { type CalendarDate, calendarDateSchema } from '../../../src/domain/dates/calendarDate';
import {
  type Draft,
  dueTimeSchema,
  type ReminderDraft,
  type WarrantyDraft,
} from '../../../src/domain/drafts/draft';
import { calendarRuleSchema, getNominalIntervalDays } from '../../../src/domain/items/calendarRule';
import { MAX_NAME_LENGTH } from '../../../src/domain/items/limits';
import { intervalDaysSchema } from '../../../src/domain/items/reminder';
import { isValidWarrantyLength } from '../../../src/domain/items/warranty';
import { type DeviceTime, parseDeviceTime } from './deviceTime';
import type { ExtractedDraft, ExtractedReminder, ExtractedWarranty } from './DraftExtractor';

type ReminderFields = ReminderDraft['fields'];

/** The last, possibly cut word; or, in text without spaces, the last code point. */
const NAME_OVERFLOW_PATTERN = / \S*$|.$/u;

function keepValid<Value>(
  schema: z.ZodType<Value>,
  value: Value | null | undefined,
): Value | undefined {
  return value ? schema.safeParse(value).data : undefined;
}

function keepPastDate(value: string | null | undefined, now: DeviceTime): CalendarDate | undefined {
  const date = keepValid(calendarDateSchema, value);
  return date && date <= now.date ? date : undefined;
}

function normalizeName(value: string | null | undefined): string | undefined {
  const name = value?.replace(/\s+/g, ' ').trim();
  return name && name.length > MAX_NAME_LENGTH
    ? name.slice(0, MAX_NAME_LENGTH + 1).replace(NAME_OVERFLOW_PATTERN, '')
    : name;
}

function validateRepeating(extracted: ExtractedReminder, now: DeviceTime): ReminderFields {
  const calendarRule = keepValid(calendarRuleSchema, extracted.calendarRule);
  return {
    kind: 'repeating',
    intervalDays: calendarRule
      ? getNominalIntervalDays(calendarRule)
      : keepValid(intervalDaysSchema, extracted.intervalDays),
    calendarRule,
    lastDoneAt: keepPastDate(extracted.lastDoneAt, now),
  };
}

function validateOneTime(extracted: ExtractedReminder, now: DeviceTime): ReminderFields {
  const dueDate = keepValid(calendarDateSchema, extracted.dueDate);
  const dueTime = keepValid(dueTimeSchema, extracted.dueTime);
  const isUpcoming =
    dueDate === now.date ? !dueTime || dueTime > now.time : dueDate && dueDate > now.date;
  return { kind: 'oneTime', dueDate: isUpcoming ? dueDate : undefined, dueTime };
}

function validateReminder(extracted: ExtractedReminder, now: DeviceTime): ReminderDraft {
  const isRepeating = extracted.kind
    ? extracted.kind === 'repeating'
    : Boolean(extracted.intervalDays);
  const fields: ReminderFields = pickBy({
    name: normalizeName(extracted.name),
    ...(isRepeating ? validateRepeating(extracted, now) : validateOneTime(extracted, now)),
  });
  const requiredFields = ['name', isRepeating ? 'intervalDays' : 'dueDate'] as const;
  return { type: 'reminder', fields, missing: requiredFields.filter(field => !fields[field]) };
}

function validateWarranty(extracted: ExtractedWarranty, now: DeviceTime): WarrantyDraft {
  const { lengthValue, lengthUnit } = extracted;
  const hasLength = lengthValue && lengthUnit && isValidWarrantyLength({ lengthValue, lengthUnit });
  const fields: WarrantyDraft['fields'] = pickBy({
    product: normalizeName(extracted.product),
    store: normalizeName(extracted.store),
    purchaseDate: keepPastDate(extracted.purchaseDate, now),
    ...(hasLength && { lengthValue, lengthUnit }),
  });
  const requiredFields = ['product', 'purchaseDate', 'lengthValue'] as const;
  return { type: 'warranty', fields, missing: requiredFields.filter(field => !fields[field]) };
}

/**
 * Turns either extractor's result into the reply. An out-of-range value, a future purchase or
 * completion and a past due date are dropped; each absent required field is listed in `missing`.
 */
export function validateDraft(extracted: ExtractedDraft, deviceDate: string): Draft {
  const now = parseDeviceTime(deviceDate);
  return extracted.type === 'reminder'
    ? validateReminder(extracted, now)
    : validateWarranty(extracted, now);
}
