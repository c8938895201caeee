import { defineSecret } from 'firebase-functions/params';
import type { DraftDependencies } from './draftFunctions';
import { selectExtractor } from './selectExtractor';

export function createDraftDependencies(): DraftDependencies {
  return {
    secrets: [defineSecret('AI_API_KEY')],
    // Cloud Functions exposes functions/.env and the bound secrets as environment variables.
    getExtractor: () => selectExtractor(process.env),
  };
}
