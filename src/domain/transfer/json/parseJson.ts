import { z } from 'zod';
import { completionSchema } from '../../items/completion';
import { reminderSchema } from '../../items/reminder';
import { warrantySchema } from '../../items/warranty';
import { assertRowCount, ImportError } from '../ImportError';
import type { ImportContext, ParsedFile, ParsedRow, RejectedRow } from '../parsedFile';
import { JSON_FORMAT_NAME, JSON_FORMAT_VERSION } from './formatJson';

const fileSchema = z.looseObject({ format: z.literal(JSON_FORMAT_NAME), version: z.int().min(1) });
const entrySchema = z.looseObject({ history: z.array(z.looseObject({})).default([]) });
const recordsSchema = z.object({
  item: z.discriminatedUnion('type', [reminderSchema, warrantySchema]),
  history: z.array(completionSchema),
});

function parseJsonText(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (cause) {
    throw new ImportError({ code: 'invalidJson' }, { cause });
  }
}

function rejectEntry(rowNumber: number, error: z.ZodError, name?: unknown): RejectedRow {
  const column = error.issues[0]?.path.join('.').replace(/^item\./, '') || 'type';
  return {
    rowNumber,
    name: typeof name === 'string' ? name : null,
    problem: { code: 'invalidField', column },
  };
}

function parseEntry(value: unknown, rowNumber: number, userId: string): ParsedRow {
  const entry = entrySchema.safeParse(value);
  if (!entry.success) {
    return rejectEntry(rowNumber, entry.error);
  }
  const fields = entry.data;
  const accountFields = { userId, fieldUpdatedAt: {}, deleted: false };
  const records = recordsSchema.safeParse({
    item: { ...fields, ...accountFields, receiptKey: null },
    history: fields.history.map(completion => ({
      ...completion,
      ...accountFields,
      reminderId: fields.type === 'reminder' ? fields.id : null,
    })),
  });
  return records.success
    ? { rowNumber, item: records.data.item, completions: records.data.history }
    : rejectEntry(rowNumber, records.error, fields.name ?? fields.product);
}

/** Parses a file that `formatJson` wrote, in this release or an earlier one. */
export function parseJson(text: string, { userId }: ImportContext): ParsedFile {
  const file = fileSchema.safeParse(parseJsonText(text)).data;
  if (file && file.version > JSON_FORMAT_VERSION) {
    throw new ImportError({ code: 'newerVersion' });
  }
  if (!Array.isArray(file?.items)) {
    throw new ImportError({ code: 'unknownJson' });
  }
  assertRowCount(file.items.length);
  const rows = file.items.map((value, index) => parseEntry(value, index + 1, userId));
  return { rows, unreadColumns: [], notation: {} };
}
