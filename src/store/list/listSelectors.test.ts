import difference from 'lodash/difference';
import { buildWarranty, NOW } from '../../../tests/support/builders';
import { createTestStore } from '../../../tests/support/createTestStore';
import { buildReminderDueIn, getSummaryNames } from '../../../tests/support/summaries';
import { MINUTE_MS } from '../../domain/dates/durations';
import { isSectionHeader } from '../../domain/list/listRows';
import { markDone } from '../history/completionThunks';
import { createWarranty, deleteItem, updateReminder } from '../items/itemThunks';
import { endSession } from '../session/sessionThunks';
import { updateSettings } from '../settings/settingsThunks';
import { selectListRows, selectSummariesByUrgency } from './listSelectors';
import {
  filterChanged,
  searchQueryChanged,
  selectSearchQuery,
  sortOrderChanged,
} from './listSlice';

jest.useFakeTimers({ doNotFake: ['setImmediate'] });

const tyres = buildReminderDueIn(-1, 'Tyres');
const items = [buildReminderDueIn(12, 'Boiler'), tyres, buildReminderDueIn(3, 'Filter')];

function getRowNames(store) {
  return getSummaryNames(selectListRows(store.getState()).filter(row => !isSectionHeader(row)));
}

describe('selectListRows', () => {
  let store;
  let setNow;
  let initialRows;

  beforeEach(async () => {
    ({ store, setNow } = await createTestStore({ items }));
    initialRows = selectListRows(store.getState());
  });

  it('moves a reminder to its new position after Done', async () => {
    await store.dispatch(markDone(tyres.id));

    expect(getRowNames(store)).toEqual(['Filter', 'Boiler', 'Tyres']);
  });

  it('computes a new summary only for the changed item', async () => {
    await store.dispatch(markDone(tyres.id));

    const newSummaries = difference(selectSummariesByUrgency(store.getState()), initialRows);
    expect(getSummaryNames(newSummaries)).toEqual(['Tyres']);
  });

  it('removes a deleted item', async () => {
    await store.dispatch(deleteItem(tyres.id));

    expect(getRowNames(store)).toEqual(['Filter', 'Boiler']);
  });

  it('searches the new name of a renamed item', async () => {
    store.dispatch(searchQueryChanged('boiler'));
    selectListRows(store.getState());

    await store.dispatch(updateReminder(tyres.id, { name: 'Boiler valve' }));

    expect(getRowNames(store)).toEqual(['Boiler valve', 'Boiler']);
  });

  it('combines the filter and the search', () => {
    store.dispatch(filterChanged('urgent'));
    store.dispatch(searchQueryChanged('er'));

    expect(getRowNames(store)).toEqual(['Filter']);
  });

  it('has no section header in the name order', () => {
    store.dispatch(sortOrderChanged('name'));

    expect(getSummaryNames(selectListRows(store.getState()))).toEqual([
      'Boiler',
      'Filter',
      'Tyres',
    ]);
  });

  it('keeps its identity on a minute tick', () => {
    setNow(NOW + MINUTE_MS);

    expect(selectListRows(store.getState())).toBe(initialRows);
  });

  it('keeps its identity when an unrelated setting changes', async () => {
    await store.dispatch(updateSettings({ theme: 'dark' }));

    expect(selectListRows(store.getState())).toBe(initialRows);
  });

  it('shows a new item that the search and the filter would hide', async () => {
    store.dispatch(filterChanged('done'));
    store.dispatch(searchQueryChanged('boiler'));

    await store.dispatch(createWarranty(buildWarranty({ product: 'Kettle' })));

    expect(getRowNames(store)).toContain('Kettle');
  });

  it('clears the search query on sign-out', async () => {
    store.dispatch(searchQueryChanged('boiler'));

    await store.dispatch(endSession({ clearLocalData: true }));

    expect(selectSearchQuery(store.getState())).toBe('');
  });
});
