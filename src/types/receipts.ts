import type { FileSharer } from './fileSharer';

export interface ReceiptServices {
  fileSharer: FileSharer;
}
