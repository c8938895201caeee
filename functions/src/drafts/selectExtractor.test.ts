import { ruleExtractor } from './rules/ruleExtractor';
import { selectExtractor } from './selectExtractor';

jest.mock('@langchain/openai', () => {
  throw new Error('@langchain/openai must load only when a text is sent');
});

const AI_SETTINGS = {
  AI_BASE_URL: 'https://ai.example.com/v1',
  AI_MODEL: 'model',
  AI_API_KEY: 'key',
};

describe('selectExtractor', () => {
  it('returns the AI extractor by default, without loading LangChain', () => {
    expect([null, ruleExtractor]).not.toContain(selectExtractor(AI_SETTINGS));
  });

  it('returns the rule parser for DRAFT_EXTRACTOR=rules even with AI settings', () => {
    expect(selectExtractor({ ...AI_SETTINGS, DRAFT_EXTRACTOR: 'rules' })).toBe(ruleExtractor);
  });

  it.each(Object.keys(AI_SETTINGS))('returns null when %s is empty', name => {
    expect(selectExtractor({ ...AI_SETTINGS, [name]: '' })).toBeNull();
  });

  it('throws on an unknown DRAFT_EXTRACTOR', () => {
    expect(() => selectExtractor({ ...AI_SETTINGS, DRAFT_EXTRACTOR: 'rule' })).toThrow(
      'DRAFT_EXTRACTOR must be "ai" or "rules", received "rule"',
    );
  });
});
