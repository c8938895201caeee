import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { documentPicker } from './documentPicker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({ File: jest.fn() }));

const COPY_URI = 'file:///cache/DocumentPicker/1.csv';

async function pickCopy() {
  const copy = { size: 2, bytes: jest.fn(async () => Uint8Array.of(1, 2)), delete: jest.fn() };
  File.mockImplementation(uri => (uri === COPY_URI ? copy : {}));
  getDocumentAsync.mockResolvedValue({
    canceled: false,
    assets: [{ name: 'garancije.csv', uri: COPY_URI }],
  });
  return { copy, document: await documentPicker.pickDocument() };
}

describe('documentPicker', () => {
  it('resolves with null when the user cancels', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await documentPicker.pickDocument()).toBeNull();
  });

  it('reports the name and size without reading the file', async () => {
    const { copy, document } = await pickCopy();

    expect(document).toMatchObject({ name: 'garancije.csv', byteCount: 2 });
    expect(copy.bytes).not.toHaveBeenCalled();
  });

  it('reads the bytes of the copy', async () => {
    const { document } = await pickCopy();

    expect(await document.readBytes()).toEqual(Uint8Array.of(1, 2));
  });

  it('deletes the copy', async () => {
    const { copy, document } = await pickCopy();

    document.removeCopy();

    expect(copy.delete).toHaveBeenCalledTimes(1);
  });
});
