import type { Warranty } from '../../domain/items/warranty';
import { buildProofDocument } from '../../domain/proof/buildProofDocument';
import { selectLanguage } from '../settings/settingsSelectors';
import type { AppThunk } from '../types';
import { loadReceipt } from './loadReceipt';

/** Opens the share sheet with the warranty's PDF. Rejects when its receipt cannot be loaded. */
export function shareProof(warranty: Warranty): AppThunk<Promise<void>> {
  return async (dispatch, getState, { fileSharer, receiptFiles }) => {
    const receiptUri = warranty.receiptKey && (await dispatch(loadReceipt(warranty.receiptKey)));
    // The iOS web view that prints the page cannot read a local file, so the photo is inlined.
    const receiptDataUri = receiptUri && (await receiptFiles.readDataUri(receiptUri));
    const language = selectLanguage(getState());
    await fileSharer.sharePdf(buildProofDocument(warranty, receiptDataUri, language));
  };
}
