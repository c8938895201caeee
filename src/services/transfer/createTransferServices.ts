import type { TransferServices } from '../../types/transfer';
import { documentPicker } from './documentPicker';

export function createTransferServices(): TransferServices {
  return { documentPicker };
}
