import { z } from 'zod';
import { urgentDaysSchema } from '../settings/settings';
import { replaceLoneSurrogates } from '../text/codePoints';
import { MAX_NAME_LENGTH, MAX_NOTES_LENGTH } from './limits';

/** Text that a user wrote. A lone surrogate has no UTF-8 form, so its write would block the queue. */
export const textSchema = z.string().overwrite(replaceLoneSurrogates);

export const nameSchema = textSchema.trim().min(1).max(MAX_NAME_LENGTH);

/** The editable fields that reminders and warranties share. An absent value is null. */
export const commonItemFields = {
  notes: textSchema.max(MAX_NOTES_LENGTH).nullable(),
  /** Overrides `Settings.urgentDays` for this item. */
  urgentDays: urgentDaysSchema.nullable().default(null),
};
