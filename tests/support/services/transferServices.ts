import type { PickedDocument } from '../../../src/types/transfer';

export function buildDocument(content: string | Uint8Array, name = 'warranties.csv') {
  const bytes = Buffer.from(content);
  return { name, byteCount: bytes.length, readBytes: async () => bytes, removeCopy() {} };
}

export function createTestTransferServices() {
  const documentPicker = {
    /** What the user picks next; null cancels. */
    document: null as PickedDocument | null,
    pickDocument: async (): Promise<PickedDocument | null> => documentPicker.document,
  };
  return { documentPicker };
}
