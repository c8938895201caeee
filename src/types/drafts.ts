import type { Draft, DraftRequest } from '../domain/drafts/draft';

export interface DraftApi {
  /**
   * Rejects with `DraftRateLimitError` past the rate limit, and with another error on a server
   * failure, an invalid reply or a timeout.
   */
  parseDraft(request: DraftRequest): Promise<Draft>;
}
