import { httpsCallable } from 'firebase/functions';
import { buildDraftRequest } from '../../tests/support/draftFixtures';
import { createDraftApi } from './createDraftApi';

jest.mock('firebase/functions', () => ({
  ...jest.requireActual('firebase/functions'),
  httpsCallable: jest.fn(),
}));

function parseWithCallable(callable) {
  httpsCallable.mockReturnValue(callable);
  return createDraftApi({ functions: {} }).parseDraft(buildDraftRequest());
}

describe('parseDraft', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  it('rejects a reply outside the draft schema', async () => {
    const draft = parseWithCallable(async () => ({ data: { type: 'note' } }));

    await expect(draft).rejects.toMatchObject({ name: 'ZodError' });
  });

  it('rejects after 10 seconds without a reply', async () => {
    const draft = parseWithCallable(() => new Promise(() => {}));

    jest.advanceTimersByTime(10_000);

    await expect(draft).rejects.toMatchObject({ name: 'TimeoutError' });
  });
});
