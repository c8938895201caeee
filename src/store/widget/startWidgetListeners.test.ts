import {
  buildOneTimeReminder,
  buildReminder,
  buildWarranty,
  NOW,
} from '../../../tests/support/builders';
import { createTestStore, TEST_USER } from '../../../tests/support/createTestStore';
import { DAY_MS, MINUTE_MS } from '../../domain/dates/durations';
import { markDone } from '../history/completionThunks';
import { deleteItem } from '../items/itemThunks';
import { endSession, startSession } from '../session/sessionThunks';
import { updateSettings } from '../settings/settingsThunks';

const OVERDUE_REMINDER = buildReminder({ intervalDays: 30, lastDoneAt: '2027-02-05' });

async function getCurrentEntry(services) {
  await jest.runOnlyPendingTimersAsync();
  return services.widget.timeline[0];
}

describe('startWidgetListeners', () => {
  beforeEach(() =>
    jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick', 'queueMicrotask'] }),
  );

  it.each([
    ['sign-in', () => {}, { statusLabel: '3 days overdue', color: 'red' }],
    [
      'Done',
      ({ store }) => store.dispatch(markDone(OVERDUE_REMINDER.id)),
      { statusLabel: 'due in 30 days' },
    ],
    ['midnight', ({ setNow }) => setNow(NOW + DAY_MS), { statusLabel: '4 days overdue' }],
    [
      'a language change',
      ({ store }) => store.dispatch(updateSettings({ language: 'sr', isLanguageChosen: true })),
      { statusLabel: 'kasni 3 dana' },
    ],
    [
      'a change from another phone',
      ({ server }) => server.writeRecords([buildWarranty({ purchaseDate: '2025-03-01' })]),
      { name: 'Washing machine' },
    ],
  ])('updates the widget after %s', async (_, applyChange, expectedRow) => {
    const context = await createTestStore({ items: [OVERDUE_REMINDER] });
    await getCurrentEntry(context.services);

    await applyChange(context);

    expect((await getCurrentEntry(context.services)).rows[0]).toMatchObject(expectedRow);
  });

  it('labels a reminder that is due within the hour with its time', async () => {
    const items = [buildOneTimeReminder({ dueAt: NOW + 5 * MINUTE_MS })];
    const { services } = await createTestStore({ items });

    expect((await getCurrentEntry(services)).rows[0].statusLabel).toBe('due at 14:35');
  });

  it('shows the empty message after the last item is deleted', async () => {
    const { store, services } = await createTestStore({ items: [OVERDUE_REMINDER] });

    await store.dispatch(deleteItem(OVERDUE_REMINDER.id));

    expect(await getCurrentEntry(services)).toMatchObject({ rows: [], message: 'Nothing is due.' });
  });

  it('does not show the empty message before the list has loaded', async () => {
    const { store, services } = await createTestStore({ isSignedIn: false, isOnline: false });

    await store.dispatch(startSession(TEST_USER));

    expect((await getCurrentEntry(services)).message).toBe('Open Navreme to see what’s due.');
  });

  it('replaces the items with the signed-out message on sign-out', async () => {
    const { store, services } = await createTestStore({ items: [OVERDUE_REMINDER] });
    await getCurrentEntry(services);

    await store.dispatch(endSession({ clearLocalData: true }));

    expect((await getCurrentEntry(services)).message).toBe('Sign in to see what’s due.');
    expect(services.widget.timeline.flatMap(entry => entry.rows)).toEqual([]);
  });

  it('does not update the widget when the clock advances within a day', async () => {
    const { services, setNow } = await createTestStore({ items: [OVERDUE_REMINDER] });
    const previousEntry = await getCurrentEntry(services);

    setNow(NOW + MINUTE_MS);

    expect(await getCurrentEntry(services)).toBe(previousEntry);
  });
});
