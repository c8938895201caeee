import type {
  Draft,
  DraftRequest,
  ReminderDraft,
  WarrantyDraft,
} from '../../../src/domain/drafts/draft';

/** A draft's type and fields before validation. An undetermined field is absent or null. */
type Extracted<Result extends Draft> = Pick<Result, 'type'> & {
  [Field in keyof Result['fields']]?: Result['fields'][Field] | null;
};

export type ExtractedReminder = Extracted<ReminderDraft>;
export type ExtractedWarranty = Extracted<WarrantyDraft>;
export type ExtractedDraft = ExtractedReminder | ExtractedWarranty;

export interface DraftExtractor {
  extractDraft(request: DraftRequest): Promise<ExtractedDraft>;
}
