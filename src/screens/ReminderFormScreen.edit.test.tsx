import { act, screen } from '@testing-library/react-native';
import { buildOneTimeReminder, buildReminder, NOW } from '../../tests/support/builders';
import { renderItemDetail } from '../../tests/support/renderItemDetail';
import { enterText, pressButton } from '../../tests/support/userActions';
import { DAY_MS } from '../domain/dates/durations';
import { createRecordMetadata } from '../domain/records/syncedRecord';
import { selectItems } from '../store/items/itemSelectors';

async function openEditForm(reminder) {
  const context = await renderItemDetail(reminder);
  await pressButton('Edit');
  await enterText('Name', 'Renamed');
  return context;
}

describe('ReminderFormScreen in edit mode', () => {
  const reminder = buildReminder();
  const tombstone = {
    ...createRecordMetadata(reminder.id, reminder.userId, NOW),
    type: 'reminder',
    deleted: true,
  };

  it('returns to the detail, which shows the change', async () => {
    await openEditForm(reminder);

    await pressButton('Save');

    expect(screen.getByRole('heading', { name: 'Renamed' })).toBeOnTheScreen();
  });

  it('keeps what another phone changed while the form was open', async () => {
    const { server, store } = await openEditForm(reminder);
    const remoteChanges = { notes: 'From the other phone', intervalDays: 90 };
    await act(async () => server.writeRecords([{ ...reminder, ...remoteChanges, updatedAt: NOW }]));

    await pressButton('Save');

    expect(selectItems(store.getState())).toMatchObject([{ name: 'Renamed', ...remoteChanges }]);
  });

  it('renames an overdue one-time reminder without moving its date', async () => {
    const dueAt = NOW - DAY_MS;
    const { store } = await openEditForm(buildOneTimeReminder({ dueAt }));

    await pressButton('Save');

    expect(selectItems(store.getState())).toMatchObject([{ name: 'Renamed', dueAt }]);
  });

  it('clears the last done date', async () => {
    const { store } = await openEditForm(reminder);

    await pressButton('Clear: Last done');
    await pressButton('Save');

    expect(selectItems(store.getState())).toMatchObject([{ lastDoneAt: null }]);
  });

  it('reports that another phone deleted the reminder', async () => {
    const { server } = await openEditForm(reminder);

    await act(async () => server.writeRecords([tombstone]));

    expect(screen.getByRole('alert', { name: /deleted on another phone/ })).toBeOnTheScreen();
  });

  it('saves the input of a deleted reminder as a new one', async () => {
    const { server, store, navigation } = await openEditForm(reminder);
    await act(async () => server.writeRecords([tombstone]));

    await pressButton('Save as new');

    expect(selectItems(store.getState())).toMatchObject([{ name: 'Renamed', intervalDays: 30 }]);
    expect(navigation.getCurrentRoute().name).toBe('Home');
  });
});
