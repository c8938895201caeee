import { MAX_DRAFTS_PER_MINUTE } from './draft';

export class DraftRateLimitError extends Error {
  name = 'DraftRateLimitError';

  constructor() {
    super(`parseDraft allows ${MAX_DRAFTS_PER_MINUTE} calls a minute per user`);
  }
}
