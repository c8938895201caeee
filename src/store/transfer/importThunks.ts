import { deviceTimeZone } from '../../domain/dates/timeZone';
import { ImportError } from '../../domain/transfer/ImportError';
import { MAX_IMPORT_BYTES, MAX_IMPORT_MEGABYTES } from '../../domain/transfer/limits';
import type { Notation } from '../../domain/transfer/parsedFile';
import { decodeFile, parseFile } from '../../domain/transfer/parseFile';
import { type ImportPlan, planImport } from '../../domain/transfer/planImport';
import type { PickedDocument } from '../../types/transfer';
import { selectToday } from '../device/clockSlice';
import { importRecords } from '../items/importRecords';
import { selectItems } from '../items/itemSelectors';
import { selectDefaultCurrency } from '../items/selectDefaultCurrency';
import type { ProgressListener } from '../records/enqueueOps';
import { selectRecordById } from '../records/recordsSlice';
import { selectUserId } from '../session/sessionSlice';
import type { AppThunk } from '../types';

/** Returns the text of `document` and removes its copy. A file over the limit is never read. */
export async function readDocument(document: PickedDocument): Promise<string> {
  try {
    if (document.byteCount > MAX_IMPORT_BYTES) {
      throw new ImportError({ code: 'tooLarge', limit: MAX_IMPORT_MEGABYTES });
    }
    return decodeFile(await document.readBytes());
  } finally {
    document.removeCopy();
  }
}

/**
 * Returns what importing `text` would do, and saves nothing. `notation` holds the user's answers
 * about ambiguous dates and amounts. Throws `ImportError` when no part of `text` can be read.
 */
export function previewImport(text: string, notation: Notation = {}): AppThunk<ImportPlan> {
  return (_dispatch, getState, { device }) => {
    const state = getState();
    const userId = selectUserId(state);
    if (userId === null) {
      throw new Error('previewImport needs a signed-in user, received userId null');
    }
    const parsedFile = parseFile(text, {
      userId,
      now: device.getNow(),
      today: selectToday(state),
      timeZone: deviceTimeZone,
      defaultCurrency: selectDefaultCurrency(state),
      notation,
    });
    return planImport(parsedFile, {
      items: selectItems(state),
      getRecord: id => selectRecordById(state, id),
    });
  };
}

/** Saves the new rows of a plan with their history, all or none. */
export function saveImport(
  { newRows }: ImportPlan,
  onProgress?: ProgressListener,
): AppThunk<Promise<void>> {
  const items = newRows.map(row => row.item);
  const completions = newRows.flatMap(row => row.completions);
  return importRecords({ items, completions }, onProgress);
}
