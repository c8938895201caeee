import { httpsCallable } from 'firebase/functions';
import pTimeout from 'p-timeout';
import { draftSchema } from '../domain/drafts/draft';
import { DraftRateLimitError } from '../domain/drafts/DraftRateLimitError';
import type { DraftApi } from '../types/drafts';
import type { FirebaseClient } from './firebaseClient';
import { isFunctionsError } from './isFunctionsError';

const PARSE_TIMEOUT_MS = 10_000;

export function createDraftApi({ functions }: FirebaseClient): DraftApi {
  const callParseDraft = httpsCallable(functions, 'parseDraft');
  return {
    async parseDraft(request) {
      try {
        // The SDK's own timeout starts only after it has fetched the ID token.
        const reply = await pTimeout(callParseDraft(request), { milliseconds: PARSE_TIMEOUT_MS });
        return draftSchema.parse(reply.data);
      } catch (error) {
        const isRateLimited = isFunctionsError(error, 'functions/resource-exhausted');
        throw isRateLimited ? new DraftRateLimitError() : error;
      }
    },
  };
}
