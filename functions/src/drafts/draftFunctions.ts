import {
  type CallableFunction,
  type CallableOptions,
  HttpsError,
  onCall,
} from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';
import pick from 'lodash/pick';
import { RateLimiterMemory } from 'rate-limiter-flexible';
import {
  type Draft,
  draftRequestSchema,
  MAX_DRAFTS_PER_MINUTE,
} from '../../../src/domain/drafts/draft';
import { requireActiveUser } from '../account/requireActiveUser';
import { parseRequestData } from '../parseRequestData';
import type { DraftExtractor } from './DraftExtractor';
import { readDraft } from './readDraft';

/** Calls are counted in each instance's memory, so this also bounds one user's total rate. */
const MAX_INSTANCE_COUNT = 5;

export interface DraftDependencies {
  secrets: CallableOptions['secrets'];
  /** Called per request, because secrets are readable only then. Null when none is configured. */
  getExtractor(): DraftExtractor | null;
}

export function createDraftFunctions({ secrets, getExtractor }: DraftDependencies): {
  parseDraft: CallableFunction<unknown, Promise<Draft>>;
} {
  const rateLimiter = new RateLimiterMemory({ points: MAX_DRAFTS_PER_MINUTE, duration: 60 });

  const parseDraft = onCall({ secrets, maxInstances: MAX_INSTANCE_COUNT }, async request => {
    const userId = await requireActiveUser(request);
    const draftRequest = parseRequestData(draftRequestSchema, request);
    await rateLimiter.consume(userId).catch(() => {
      throw new HttpsError(
        'resource-exhausted',
        `the limit is ${MAX_DRAFTS_PER_MINUTE} calls a minute`,
      );
    });
    const extractor = getExtractor();
    if (!extractor) {
      throw new HttpsError(
        'failed-precondition',
        'AI_BASE_URL, AI_MODEL and AI_API_KEY must be set',
      );
    }
    try {
      return await readDraft(extractor, draftRequest);
    } catch (error) {
      // An error's message can quote the user's text, which must not reach the log.
      logger.error('draft extraction failed', pick(error, 'name', 'status', 'code'));
      throw new HttpsError('unavailable', 'draft extraction failed');
    }
  });
  return { parseDraft };
}
