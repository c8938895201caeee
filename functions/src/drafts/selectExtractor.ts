import { createAiExtractor } from './ai/createAiExtractor';
import type { DraftExtractor } from './DraftExtractor';
import { ruleExtractor } from './rules/ruleExtractor';

/** Returns the extractor that `environment` configures, or null. No AI endpoint is a default. */
export function selectExtractor(environment: Partial<NodeJS.ProcessEnv>): DraftExtractor | null {
  const { DRAFT_EXTRACTOR, AI_BASE_URL, AI_MODEL, AI_API_KEY } = environment;
  if (DRAFT_EXTRACTOR === 'rules') {
    return ruleExtractor;
  }
  // A mistyped "rules" must not send text to the AI service.
  if (DRAFT_EXTRACTOR && DRAFT_EXTRACTOR !== 'ai') {
    throw new Error(`DRAFT_EXTRACTOR must be "ai" or "rules", received "${DRAFT_EXTRACTOR}"`);
  }
  return AI_BASE_URL && AI_MODEL && AI_API_KEY
    ? createAiExtractor({ baseUrl: AI_BASE_URL, model: AI_MODEL, apiKey: AI_API_KEY })
    : null;
}
