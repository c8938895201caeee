import { getDocumentAsync } from 'expo-document-picker';
import type { PickedDocument, TransferServices } from '../../src/types/transfer';

/** In a browser, the picker opens a file input and makes no copy. */
async function pickDocument(): Promise<PickedDocument | null> {
  const { assets } = await getDocumentAsync({ base64: false });
  const file = assets?.[0]?.file;
  if (!file) {
    return null;
  }
  return {
    name: file.name,
    byteCount: file.size,
    readBytes: async () => new Uint8Array(await file.arrayBuffer()),
    removeCopy() {},
  };
}

export function createDevTransferServices(): TransferServices {
  return { documentPicker: { pickDocument } };
}
