import { randomUUID } from 'node:crypto';
import { createFakeReceiptFiles, createFakeReceiptServer } from '../../../dev/fakes/receipts';
import type { Camera } from '../../../src/types/camera';
import type { HtmlDocument, TextFile } from '../../../src/types/fileSharer';
import { NOW, TEST_USER_ID } from '../builders';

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

function createTestPhotos() {
  const temporaryUris = new Set<string>();

  async function createTemporaryFile() {
    const uri = `data:image/jpeg;base64,${btoa(randomUUID())}`;
    temporaryUris.add(uri);
    return uri;
  }

  return {
    temporaryUris,
    createTemporaryFile,
    pickFromGallery: createTemporaryFile,
    compress: async () => ({ uri: await createTemporaryFile(), byteCount: 1000 }),
    async removeTemporaryFile(uri: string) {
      temporaryUris.delete(uri);
    },
  };
}

function createTestCamera(): Camera {
  const getStatus: Camera['getStatus'] = async () => ({ access: 'granted', hasTorch: true });
  return { getStatus, requestAccess: getStatus, Viewfinder: () => null };
}

/** `receiptObjects` is the bucket, which two phones can share; `localReceipts` is this phone's. */
export function createTestReceiptServices(receiptObjects = new Map<string, string>()) {
  const localReceipts = new Map<string, string>();
  const server = createFakeReceiptServer(receiptObjects, {
    createId: () => randomUUID(),
    getNow: () => NOW,
  });
  return {
    receiptObjects,
    localReceipts,
    camera: createTestCamera(),
    fileSharer: createTestFileSharer(),
    photos: createTestPhotos(),
    receiptFiles: createFakeReceiptFiles(localReceipts, server.fetchUrl),
    receiptStore: server.createStore(async () => TEST_USER_ID),
  };
}
