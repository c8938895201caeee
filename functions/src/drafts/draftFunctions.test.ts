import * as logger from 'firebase-functions/logger';
import times from 'lodash/times';
import { MAX_DRAFTS_PER_MINUTE } from '../../../src/domain/drafts/draft';
import { buildDraftRequest } from '../../../tests/support/draftFixtures';
import { createDraftFunctions } from './draftFunctions';
import { ruleExtractor } from './rules/ruleExtractor';

jest.mock('firebase-functions/logger');
jest.mock('firebase-admin/firestore', () => ({ getFirestore: () => mockReadOnlyFirestore }));

const mockReadOnlyFirestore = { doc: jest.fn(() => ({ get: async () => ({ exists: false }) })) };

function createCaller(extractor) {
  const { parseDraft } = createDraftFunctions({ secrets: [], getExtractor: () => extractor });
  return (uid = 'user-1') => parseDraft.run({ auth: { uid }, data: buildDraftRequest() });
}

describe('the rate limit', () => {
  let callParseDraft;

  beforeEach(async () => {
    jest.useFakeTimers();
    callParseDraft = createCaller(ruleExtractor);
    await Promise.all(times(MAX_DRAFTS_PER_MINUTE, () => callParseDraft()));
  });

  afterEach(() => jest.useRealTimers());

  it('refuses the next call within the minute', async () => {
    await expect(callParseDraft()).rejects.toMatchObject({ code: 'resource-exhausted' });
  });

  it('does not affect another user', async () => {
    await expect(callParseDraft('user-2')).resolves.toMatchObject({ type: 'reminder' });
  });

  it('resets after a minute', async () => {
    jest.advanceTimersByTime(60_000);

    await expect(callParseDraft()).resolves.toMatchObject({ type: 'reminder' });
  });
});

describe('an extractor failure', () => {
  const failingExtractor = {
    async extractDraft({ text }) {
      throw Object.assign(new Error(`invalid input: ${text}`), { status: 400 });
    },
  };

  it('rejects with unavailable instead of falling back to the rule parser', async () => {
    await expect(createCaller(failingExtractor)()).rejects.toMatchObject({ code: 'unavailable' });
  });

  it('is logged without the text', async () => {
    await expect(createCaller(failingExtractor)()).rejects.toThrow();

    expect(logger.error).toHaveBeenLastCalledWith('draft extraction failed', {
      name: 'Error',
      status: 400,
    });
  });
});

it('rejects with failed-precondition when no extractor is configured', async () => {
  await expect(createCaller(null)()).rejects.toMatchObject({ code: 'failed-precondition' });
});

it('uses Firestore only to read the deletion marker', async () => {
  mockReadOnlyFirestore.doc.mockClear();

  await createCaller(ruleExtractor)();

  expect(mockReadOnlyFirestore.doc.mock.calls).toEqual([['deletedUsers/user-1']]);
});
