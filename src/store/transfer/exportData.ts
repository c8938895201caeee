import sortBy from 'lodash/sortBy';
import { deviceTimeZone } from '../../domain/dates/timeZone';
import { formatCsv } from '../../domain/transfer/csv/formatCsv';
import { formatJson } from '../../domain/transfer/json/formatJson';
import { selectToday } from '../device/clockSlice';
import { fetchAllCompletions } from '../history/historyThunks';
import { selectItems } from '../items/itemSelectors';
import { selectLanguage, selectSettings } from '../settings/settingsSelectors';
import type { AppThunk } from '../types';

const MIME_TYPES = { json: 'application/json', csv: 'text/csv' };

export type ExportFormat = keyof typeof MIME_TYPES;

/**
 * Opens the share sheet with every item. JSON includes the history, which only the server has in
 * full, so it rejects offline.
 */
export function exportData(format: ExportFormat): AppThunk<Promise<void>> {
  return async (dispatch, getState, { device, fileSharer }) => {
    const completions = format === 'json' ? await dispatch(fetchAllCompletions()) : [];
    const state = getState();
    const items = sortBy(selectItems(state), ['type', 'createdAt']);
    const settings = selectSettings(state);
    await fileSharer.shareText({
      fileName: `navreme-${selectToday(state)}.${format}`,
      mimeType: MIME_TYPES[format],
      text:
        format === 'json'
          ? formatJson({ items, completions, settings }, device.getNow())
          : formatCsv(items, selectLanguage(state), deviceTimeZone),
    });
  };
}
