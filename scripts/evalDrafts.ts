import groupBy from 'lodash/groupBy';
import mapValues from 'lodash/mapValues';
import type { DraftExtractor } from '../functions/src/drafts/DraftExtractor';
import { readDraft } from '../functions/src/drafts/readDraft';
import { ruleExtractor } from '../functions/src/drafts/rules/ruleExtractor';
import { selectExtractor } from '../functions/src/drafts/selectExtractor';
import {
  DEVELOPMENT_CASE_FILE,
  type DraftCase,
  getTextLanguage,
  readDraftCases,
} from './evaluation/draftCases';
import { type DraftScore, scoreDraft } from './evaluation/scoreDraft';

type CaseResult = DraftCase & DraftScore & { output: string };

async function evaluateCase(extractor: DraftExtractor, draftCase: DraftCase): Promise<CaseResult> {
  try {
    const draft = await readDraft(extractor, draftCase);
    return { ...draftCase, ...scoreDraft(draftCase, draft), output: JSON.stringify(draft.fields) };
  } catch (error) {
    return { ...draftCase, failedFields: ['error'], hasWrongValue: false, output: String(error) };
  }
}

function printFailure({ id, failedFields, text, deviceDate, expected, output }: CaseResult): void {
  console.log(`${id} (${failedFields.join(', ')}) at ${deviceDate}: ${text}`);
  console.log(`  expected ${JSON.stringify(expected.fields)}\n  received ${output}`);
}

function summarizeResults(results: CaseResult[]): Record<string, number> {
  const getPercentage = (predicate: (result: CaseResult) => boolean): number =>
    Math.round((1000 * results.filter(predicate).length) / results.length) / 10;
  return {
    cases: results.length,
    'passed %': getPercentage(result => result.failedFields.length === 0),
    'wrong or invented schedule value %': getPercentage(result => result.hasWrongValue),
  };
}

async function evaluateFile(filePath: string): Promise<void> {
  const extractor = selectExtractor(process.env) ?? ruleExtractor;
  const results: CaseResult[] = [];
  for (const draftCase of readDraftCases(filePath)) {
    results.push(await evaluateCase(extractor, draftCase));
  }
  results.filter(result => result.failedFields.length > 0).forEach(printFailure);

  console.log(`Extractor: ${extractor === ruleExtractor ? 'rules' : process.env.AI_MODEL}`);
  const groups = {
    ...groupBy(results, result => `${getTextLanguage(result)} ${result.expected.type}`),
    ...groupBy(results, getTextLanguage),
    all: results,
  };
  console.table(mapValues(groups, summarizeResults));
}

evaluateFile(process.argv[2] ?? DEVELOPMENT_CASE_FILE);
