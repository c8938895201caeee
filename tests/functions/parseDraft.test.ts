import { adminFirestore } from '../../dev/emulatorAdmin';
import { createDraftApi } from '../../src/api/createDraftApi';
import { MAX_DRAFTS_PER_MINUTE } from '../../src/domain/drafts/draft';
import { DraftRateLimitError } from '../../src/domain/drafts/DraftRateLimitError';
import { buildDraftRequest } from '../support/draftFixtures';
import {
  createSignedInClient,
  createSignedOutClient,
  deleteClients,
} from '../support/emulatorClient';
import { createTestUser } from '../support/testUser';

let user;
let draftApi;

beforeEach(async () => {
  user = await createTestUser();
  draftApi = createDraftApi(await createSignedInClient(user));
});

afterEach(deleteClients);

describe('parseDraft', () => {
  it('returns a reminder draft', async () => {
    expect(await draftApi.parseDraft(buildDraftRequest())).toEqual({
      type: 'reminder',
      fields: { name: 'Change the water filter', kind: 'repeating', intervalDays: 60 },
      missing: [],
    });
  });

  it('returns a warranty draft with its missing fields', async () => {
    expect(await draftApi.parseDraft(buildDraftRequest({ text: 'bought a kettle' }))).toEqual({
      type: 'warranty',
      fields: { product: 'Kettle' },
      missing: ['purchaseDate', 'lengthValue'],
    });
  });

  it("writes nothing to the user's Firestore documents", async () => {
    await draftApi.parseDraft(buildDraftRequest());

    const userDocument = adminFirestore.doc(`users/${user.uid}`);
    expect((await userDocument.get()).exists).toBe(false);
    expect(await userDocument.listCollections()).toEqual([]);
  });

  it.each([3, 500])('accepts a text of %i characters', async length => {
    const draft = await draftApi.parseDraft(buildDraftRequest({ text: 'x'.repeat(length) }));

    expect(draft.missing).toEqual(['dueDate']);
  });

  it.each([
    ['a text of 2 characters', { text: ' ab ' }],
    ['a text of 501 characters', { text: 'x'.repeat(501) }],
    ['an unknown language', { language: 'de' }],
    ['a deviceDate without an offset', { deviceDate: '2027-03-10T14:30:00' }],
  ])('refuses %s and names the field', async (_description, overrides) => {
    await expect(draftApi.parseDraft(buildDraftRequest(overrides))).rejects.toMatchObject({
      code: 'functions/invalid-argument',
      message: expect.stringContaining(Object.keys(overrides)[0]),
    });
  });

  it('refuses a signed-out caller', async () => {
    const draft = createDraftApi(createSignedOutClient()).parseDraft(buildDraftRequest());

    await expect(draft).rejects.toMatchObject({ code: 'functions/unauthenticated' });
  });

  it('refuses an account with a deletion marker', async () => {
    await adminFirestore.doc(`deletedUsers/${user.uid}`).set({});

    await expect(draftApi.parseDraft(buildDraftRequest())).rejects.toMatchObject({
      code: 'functions/permission-denied',
    });
  });

  it('rejects with DraftRateLimitError past the rate limit', async () => {
    // Each of the emulator's worker processes counts separately.
    async function exceedRateLimit() {
      for (let callCount = 0; callCount <= 5 * MAX_DRAFTS_PER_MINUTE; callCount++) {
        await draftApi.parseDraft(buildDraftRequest());
      }
    }

    await expect(exceedRateLimit()).rejects.toThrow(DraftRateLimitError);
  });
});
