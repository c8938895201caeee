import { act, screen } from '@testing-library/react-native';
import times from 'lodash/times';
import { buildOneTimeReminder, NOW } from '../../../tests/support/builders';
import { renderScreen } from '../../../tests/support/renderScreen';
import { buildReminderDueIn } from '../../../tests/support/summaries';
import { enterText, pressButton } from '../../../tests/support/userActions';
import { HOUR_MS, MINUTE_MS } from '../../domain/dates/durations';
import { formatItemDetail } from './formatItemDetail';

// A row calls formatItemDetail once per render, so its calls count the renders.
jest.mock('./formatItemDetail', () => ({ formatItemDetail: jest.fn() }));

const items = [
  buildReminderDueIn(-3, 'Filter'),
  buildOneTimeReminder({ name: 'Oven', dueAt: NOW + 12 * MINUTE_MS }),
  buildOneTimeReminder({ name: 'Dentist', dueAt: NOW + 3 * HOUR_MS }),
  buildReminderDueIn(2, 'Tyres'),
  buildReminderDueIn(20, 'Boiler'),
];

async function renderList() {
  const context = await renderScreen('Home', { items });
  formatItemDetail.mockClear();
  return context;
}

function getRenderedNames() {
  return formatItemDetail.mock.calls.map(([summary]) => summary.item.name);
}

async function countMountedRows(itemCount) {
  const copies = times(itemCount, index => ({ ...items[0], id: `copy-${index}` }));
  await renderScreen('Home', { items: copies });
  const rowCount = screen.getAllByText('Filter').length;
  await screen.unmountAsync();
  return rowCount;
}

describe('ItemList rendering', () => {
  it('renders only the changed row after Done', async () => {
    await renderList();

    await pressButton('Mark done: Filter');

    expect(getRenderedNames()).toEqual(['Filter']);
  });

  it('renders no row while the user types in the free-text field', async () => {
    await renderList();

    await enterText('Describe a reminder or a purchase', 'bought a kettle');

    expect(getRenderedNames()).toEqual([]);
  });

  it('renders on a minute tick only the row whose label changes', async () => {
    const { setNow } = await renderList();

    await act(async () => setNow(NOW + MINUTE_MS));

    expect(getRenderedNames()).toEqual(['Oven']);
  });

  it('mounts the same number of rows for 100 and 1,000 items', async () => {
    const expectedRowCount = await countMountedRows(100);

    expect(await countMountedRows(1000)).toBe(expectedRowCount);
  });
});
