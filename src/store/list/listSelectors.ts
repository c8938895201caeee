import { createSelector } from '@reduxjs/toolkit';
import { deviceTimeZone } from '../../domain/dates/timeZone';
import type { ItemSummary, StatusContext } from '../../domain/items/status';
import { createSummarizer } from '../../domain/list/createSummarizer';
import { filterSummaries } from '../../domain/list/filterSummaries';
import { insertSectionHeaders, type ListRow } from '../../domain/list/listRows';
import { searchSummaries } from '../../domain/list/searchSummaries';
import type { SortOrder } from '../../domain/list/sortSummaries';
import { formatStatusLabel } from '../../i18n/formatStatusLabel';
import { selectNow, selectToday } from '../device/clockSlice';
import { selectItems } from '../items/itemSelectors';
import { selectLanguage, selectSettings } from '../settings/settingsSelectors';
import type { RootState } from '../types';
import { createLatestSelector } from './createLatestSelector';
import { selectFilter, selectSearchQuery, selectSortOrder } from './listSlice';

type SummarySelector = (state: RootState) => ItemSummary[];

export function selectUrgentDays(state: RootState): number {
  return selectSettings(state).urgentDays;
}

/** Changes at midnight, with the urgent window and with the device's time zone. */
export const selectStatusContext = createLatestSelector(
  [selectToday, selectUrgentDays, (state: RootState) => state.deviceLocale.timezone],
  (today, urgentDays): StatusContext => ({ today, urgentDays, timeZone: deviceTimeZone }),
);

function createSummarySelector(sortOrder: SortOrder): SummarySelector {
  const selectSummarizer = createLatestSelector([selectStatusContext], context =>
    createSummarizer(context, sortOrder),
  );
  return createLatestSelector([selectSummarizer, selectItems], (summarizeItems, items) =>
    summarizeItems(items),
  );
}

/** The summary of every item. An unchanged item's summary keeps its identity. */
export const selectSummariesByUrgency = createSummarySelector('urgency');

const SUMMARY_SELECTORS: Record<SortOrder, SummarySelector> = {
  urgency: selectSummariesByUrgency,
  name: createSummarySelector('name'),
  dateAdded: createSummarySelector('dateAdded'),
};

function selectSortedSummaries(state: RootState): ItemSummary[] {
  return SUMMARY_SELECTORS[selectSortOrder(state)](state);
}

const selectFilteredSummaries = createLatestSelector(
  [selectSortedSummaries, selectFilter],
  filterSummaries,
);

/** The rows of Home: sorted, filtered and searched, with section headers in the urgency order. */
export const selectListRows = createLatestSelector(
  [selectFilteredSummaries, selectSearchQuery, selectFilter, selectSortOrder, selectUrgentDays],
  (summaries, searchQuery, filter, sortOrder, urgentDays): ListRow[] => {
    const matches = searchSummaries(summaries, searchQuery);
    const hasSections = sortOrder === 'urgency' && filter !== 'done';
    return hasSections ? insertSectionHeaders(matches, urgentDays) : matches;
  },
);

/** The number of urgent items and overdue reminders. */
export const selectUrgentCount = createLatestSelector(
  [selectSortedSummaries],
  summaries => filterSummaries(summaries, 'urgent').length,
);

export function selectHasItems(state: RootState): boolean {
  return selectItems(state).length > 0;
}

/** A string, so that a clock tick renders only the rows whose label it changes. */
export const selectStatusLabel = createSelector(
  [(_state: RootState, summary: ItemSummary) => summary, selectLanguage, selectNow],
  (summary, language, now) =>
    formatStatusLabel(summary, { language, now, timeZone: deviceTimeZone }),
);
