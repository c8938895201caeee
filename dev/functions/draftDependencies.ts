import type { DraftDependencies } from '../../functions/src/drafts/draftFunctions';
import { ruleExtractor } from '../../functions/src/drafts/rules/ruleExtractor';
import { selectExtractor } from '../../functions/src/drafts/selectExtractor';

/** Uses the AI extractor when its settings are in the environment, and the rule parser otherwise. */
export function createDevDraftDependencies(): DraftDependencies {
  return { secrets: [], getExtractor: () => selectExtractor(process.env) ?? ruleExtractor };
}
