import { readFileSync } from 'node:fs';
import { z } from 'zod';
import { draftRequestSchema } from '../../src/domain/drafts/draft';

export const DEVELOPMENT_CASE_FILE = 'scripts/evaluation/cases/development.jsonl';

const draftCaseSchema = draftRequestSchema.extend({
  id: z.string(),
  expected: z.object({
    type: z.enum(['reminder', 'warranty']),
    /** `name`, `product` and `store` are lists of folded stems. */
    fields: z.record(z.string(), z.unknown()),
    missing: z.array(z.string()),
  }),
});

export type DraftCase = z.infer<typeof draftCaseSchema>;

/** Reads a JSON Lines file with one case a line. */
export function readDraftCases(filePath: string): DraftCase[] {
  const lines = readFileSync(filePath, 'utf8').trim().split('\n');
  return lines.map(line => draftCaseSchema.parse(JSON.parse(line)));
}

/** Returns the language of the text: the `en-` or `sr-` prefix of the id, else the interface's. */
export function getTextLanguage({ id, language }: DraftCase): string {
  return id.match(/\b(en|sr)-/)?.[1] ?? language;
}
