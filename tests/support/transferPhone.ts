import { flushPendingOps } from '../../src/store/sync/flushPendingOps';
import { exportData, type ExportFormat } from '../../src/store/transfer/exportData';
import { previewImport, saveImport } from '../../src/store/transfer/importThunks';
import type { AppStore } from '../../src/store/types';
import type { TextFile } from '../../src/types/fileSharer';

interface ExportingPhone {
  store: AppStore;
  services: { fileSharer: { textFiles: TextFile[] } };
}

/** Exports the account of a test phone, and returns the text of the shared file. */
export async function exportText({ store, services }: ExportingPhone, format: ExportFormat) {
  await store.dispatch(exportData(format));
  return services.fileSharer.textFiles.at(-1)?.text ?? '';
}

/** Previews, confirms and syncs an import, and returns its plan. */
export async function importText(store: AppStore, text: string) {
  const plan = store.dispatch(previewImport(text));
  await store.dispatch(saveImport(plan));
  await store.dispatch(flushPendingOps());
  return plan;
}
