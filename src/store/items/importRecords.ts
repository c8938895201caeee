import type { Completion } from '../../domain/items/completion';
import type { Item } from '../../domain/items/item';
import { assertItemCount } from '../../domain/items/ItemLimitError';
import { isItem, syncedRecordSchema } from '../../domain/records/syncedRecord';
import { buildCreateOp } from '../../sync/pendingOp';
import { enqueueOps, type ProgressListener } from '../records/enqueueOps';
import { selectRecordById } from '../records/recordsSlice';
import type { AppThunk } from '../types';
import { selectItems } from './itemSelectors';

interface ImportedRecords {
  items: Item[];
  completions: Completion[];
}

/**
 * Saves whole records under the signed-in user, all or none, with their ids and `createdAt`. An id
 * that the account has or once had is skipped, so a deleted item needs a new id to come back.
 * Rejects with `ItemLimitError` when the items do not fit.
 */
export function importRecords(
  { items, completions }: ImportedRecords,
  onProgress?: ProgressListener,
): AppThunk<Promise<void>> {
  return enqueueOps(({ state, userId }) => {
    const newRecords = [...items, ...completions].filter(({ id }) => !selectRecordById(state, id));
    assertItemCount(selectItems(state).length + newRecords.filter(isItem).length);
    return newRecords.map(record => buildCreateOp(syncedRecordSchema.parse({ ...record, userId })));
  }, onProgress);
}
