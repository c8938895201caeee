import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { fileSharer } from './fileSharer';

jest.mock('@dr.pogodin/react-native-fs', () =>
  require('../../../tests/support/memoryFileSystem').createMemoryFileSystem(),
);
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const { files } = jest.requireMock('@dr.pogodin/react-native-fs');

const CSV_FILE = { fileName: 'export.csv', mimeType: 'text/csv', text: 'Šporet' };

beforeEach(() => {
  files.clear();
  jest.mocked(printToFileAsync).mockImplementation(async ({ html }) => {
    files.set('/print/random-name.pdf', `PDF of ${html}`);
    return { uri: 'file:///print/random-name.pdf', numberOfPages: 1 };
  });
});

it('shares text as a named file', async () => {
  await fileSharer.shareText(CSV_FILE);

  expect([...files]).toEqual([['/app data/caches/shared/export.csv', 'Šporet']]);
  expect(shareAsync).toHaveBeenLastCalledWith('file:///app%20data/caches/shared/export.csv', {
    mimeType: 'text/csv',
  });
});

it('shares a PDF under its own name', async () => {
  await fileSharer.sharePdf({ fileName: 'proof.pdf', html: 'page' });

  expect(shareAsync).toHaveBeenLastCalledWith('file:///app%20data/caches/shared/proof.pdf', {
    mimeType: 'application/pdf',
  });
});

it('prints on A4 without the system font scale', async () => {
  await fileSharer.sharePdf({ fileName: 'proof.pdf', html: 'page' });

  expect(printToFileAsync).toHaveBeenLastCalledWith({
    html: 'page',
    width: 595,
    height: 842,
    textZoom: 100,
  });
});

it('replaces an earlier file of the same name', async () => {
  await fileSharer.sharePdf({ fileName: 'proof.pdf', html: 'old page' });

  await fileSharer.sharePdf({ fileName: 'proof.pdf', html: 'new page' });

  expect([...files]).toEqual([['/app data/caches/shared/proof.pdf', 'PDF of new page']]);
});

it('removes the shared files', async () => {
  await fileSharer.shareText(CSV_FILE);

  await fileSharer.removeSharedFiles();

  expect(files.size).toBe(0);
});
