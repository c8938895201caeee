import type { FileSharer, TextFile } from '../../src/types/fileSharer';

async function downloadText({ fileName, mimeType, text }: TextFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}

/** Downloads the file. A page cannot write a PDF, so it downloads the HTML that a phone prints. */
export const browserFileSharer: FileSharer = {
  shareText: downloadText,
  sharePdf: ({ fileName, html }) =>
    downloadText({ fileName: `${fileName}.html`, mimeType: 'text/html', text: html }),
  removeSharedFiles: async () => {},
};
