import type { Draft, DraftRequest } from '../../../src/domain/drafts/draft';
import type { DraftExtractor } from './DraftExtractor';
import { validateDraft } from './validateDraft';

export async function readDraft(extractor: DraftExtractor, request: DraftRequest): Promise<Draft> {
  return validateDraft(await extractor.extractDraft(request), request.deviceDate);
}
