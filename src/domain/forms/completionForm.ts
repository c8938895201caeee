import type { TFunction } from 'i18next';
import { z } from 'zod';
import type { Completion } from '../items/completion';
import { MAX_COMPLETION_NOTE_LENGTH } from '../items/limits';
import { allowBlank, createTextSchema } from './fieldSchemas';

export function createCompletionFormSchema(
  t: TFunction,
): z.ZodType<Pick<Completion, 'note'>, { note: string }> {
  return z.object({ note: allowBlank(createTextSchema(MAX_COMPLETION_NOTE_LENGTH, t)) });
}
