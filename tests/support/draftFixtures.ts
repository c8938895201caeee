import { readDraft } from '../../functions/src/drafts/readDraft';
import { ruleExtractor } from '../../functions/src/drafts/rules/ruleExtractor';
import type { DraftRequest } from '../../src/domain/drafts/draft';

/** A Wednesday. */
export const DEVICE_DATE = '2027-03-10T14:30:00+01:00';

export function buildDraftRequest(overrides: Partial<DraftRequest> = {}): DraftRequest {
  return {
    text: 'change the water filter every 2 months',
    language: 'en',
    deviceDate: DEVICE_DATE,
    ...overrides,
  };
}

export function parseWithRules(text: string, overrides: Partial<DraftRequest> = {}) {
  return readDraft(ruleExtractor, buildDraftRequest({ text, ...overrides }));
}
