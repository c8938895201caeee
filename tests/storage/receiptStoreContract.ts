import { MINUTE_MS } from '../../src/domain/dates/durations';
import { MAX_RECEIPT_BYTES } from '../../src/domain/receipts/limits';
import type { ReceiptStore } from '../../src/types/receipts';
import { buildPhoto } from '../support/receiptFixtures';

interface ContractSubject {
  ownerId: string;
  owner: ReceiptStore;
  /** Another client of the owner's account. */
  secondClient: ReceiptStore;
  otherUser: ReceiptStore;
  signedOut: ReceiptStore;
  getNow(): number;
  /** Returns the object as a data URI, or rejects with the HTTP status in the message. */
  fetchUrl(url: string): Promise<string>;
  /** Returns a link that was signed `ageMs` ago. */
  getAgedUrl(key: string, ageMs: number): Promise<string>;
}

const ITEM_ID = 'kettle';

/** Registers the tests that every `ReceiptStore` must pass. */
export function testReceiptStoreContract(createSubject: () => Promise<ContractSubject>) {
  const photo = buildPhoto(2048);
  let subject: ContractSubject;
  let key: string;

  async function readReceipt(store: ReceiptStore, receiptKey = key) {
    return subject.fetchUrl((await store.getSignedUrl(receiptKey)).url);
  }

  beforeAll(async () => {
    subject = await createSubject();
  });

  beforeEach(async () => {
    key = await subject.owner.put(ITEM_ID, photo);
  });

  it('gives a second client of the account the same bytes', async () => {
    expect(await readReceipt(subject.secondClient)).toBe(photo.uri);
  });

  it('stores a receipt under the ids of its owner and its item', () => {
    expect(key).toMatch(new RegExp(`^${subject.ownerId}/${ITEM_ID}/[0-9a-f-]{36}\\.jpg$`));
  });

  it('does not overwrite an earlier upload for the same item', async () => {
    await subject.owner.put(ITEM_ID, buildPhoto());

    expect(await readReceipt(subject.owner)).toBe(photo.uri);
  });

  it('reports the key before the object exists', async () => {
    const onKeyIssued = jest.fn((issuedKey: string) =>
      expect(readReceipt(subject.owner, issuedKey)).rejects.toThrow('404'),
    );

    const newKey = await subject.owner.put(ITEM_ID, photo, { onKeyIssued });

    expect(onKeyIssued).toHaveBeenCalledWith(newKey);
  });

  it('accepts a photo of exactly 5 MB', async () => {
    const largePhoto = buildPhoto(MAX_RECEIPT_BYTES);

    const largeKey = await subject.owner.put(ITEM_ID, largePhoto);

    expect(await readReceipt(subject.owner, largeKey)).toHaveLength(largePhoto.uri.length);
  });

  it('refuses a photo over 5 MB', async () => {
    const upload = subject.owner.put(ITEM_ID, buildPhoto(MAX_RECEIPT_BYTES + 1));

    await expect(upload).rejects.toThrow('byteCount');
  });

  it('refuses an upload from a signed-out caller', async () => {
    await expect(subject.signedOut.put(ITEM_ID, photo)).rejects.toThrow('request.auth');
  });

  describe.each([
    ['signedOut', 'request.auth is required'],
    ['otherUser', 'key must start with'],
  ] as const)('for the %s caller', (caller, message) => {
    it('refuses a link', async () => {
      await expect(subject[caller].getSignedUrl(key)).rejects.toThrow(message);
    });

    it('refuses a removal', async () => {
      await expect(subject[caller].remove(key)).rejects.toThrow(message);

      expect(await readReceipt(subject.owner)).toBe(photo.uri);
    });
  });

  it('issues a link that expires in 5 minutes', async () => {
    const { expiresAt } = await subject.owner.getSignedUrl(key);

    expect(Math.ceil((expiresAt - subject.getNow()) / MINUTE_MS)).toBe(5);
  });

  it('accepts a link that is 4 minutes old', async () => {
    const url = await subject.getAgedUrl(key, 4 * MINUTE_MS);

    expect(await subject.fetchUrl(url)).toBe(photo.uri);
  });

  it('refuses a link that is more than 5 minutes old', async () => {
    const url = await subject.getAgedUrl(key, 5 * MINUTE_MS + 1000);

    await expect(subject.fetchUrl(url)).rejects.toThrow('403');
  });

  it('refuses an unsigned link', async () => {
    const { origin, pathname } = new URL((await subject.owner.getSignedUrl(key)).url);

    await expect(subject.fetchUrl(origin + pathname)).rejects.toThrow('403');
  });

  it("refuses a link that was altered to name another user's key", async () => {
    const otherKey = await subject.otherUser.put(ITEM_ID, buildPhoto());
    const { url } = await subject.otherUser.getSignedUrl(otherKey);

    await expect(subject.fetchUrl(url.replace(otherKey, key))).rejects.toThrow('403');
  });

  it('removes an object', async () => {
    await subject.owner.remove(key);

    await expect(readReceipt(subject.owner)).rejects.toThrow('404');
  });

  it('accepts a repeated removal', async () => {
    await subject.owner.remove(key);

    await expect(subject.owner.remove(key)).resolves.toBeUndefined();
  });
}
