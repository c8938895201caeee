import { z } from 'zod';
import { urgentDaysSchema } from '../settings/settings';
import { MAX_NAME_LENGTH, MAX_NOTES_LENGTH } from './limits';

export const nameSchema = z.string().trim().min(1).max(MAX_NAME_LENGTH);

/** The editable fields that reminders and warranties share. An absent value is null. */
export const commonItemFields = {
  notes: z.string().max(MAX_NOTES_LENGTH).nullable(),
  /** Overrides `Settings.urgentDays` for this item. */
  urgentDays: urgentDaysSchema.nullable().default(null),
};
