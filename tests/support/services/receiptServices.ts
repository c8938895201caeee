import type { HtmlDocument, TextFile } from '../../../src/types/fileSharer';

function createTestFileSharer() {
  const sharer = {
    textFiles: [] as TextFile[],
    documents: [] as HtmlDocument[],
    async shareText(file: TextFile) {
      sharer.textFiles.push(file);
    },
    async sharePdf(document: HtmlDocument) {
      sharer.documents.push(document);
    },
    async removeSharedFiles() {
      sharer.textFiles = [];
      sharer.documents = [];
    },
  };
  return sharer;
}

export function createTestReceiptServices() {
  return { fileSharer: createTestFileSharer() };
}
