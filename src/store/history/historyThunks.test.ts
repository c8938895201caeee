import times from 'lodash/times';
import { buildCompletion, buildReminder, TODAY } from '../../../tests/support/builders';
import { createTestStore } from '../../../tests/support/createTestStore';
import {
  createTwoPhones,
  flushMicrotasks,
  reconnectPhones,
  relaunchOffline,
  type TestPhone,
} from '../../../tests/support/testPhones';
import { addDays } from '../../domain/dates/calendarDate';
import { deleteItem } from '../items/itemThunks';
import { markDone, removeCompletion, updateCompletionNote } from './completionThunks';
import { selectHistory } from './historySelectors';
import { fetchAllCompletions, loadCompletions, loadMoreCompletions } from './historyThunks';

jest.useFakeTimers({ doNotFake: ['setImmediate'] });

const reminder = buildReminder();
const { id } = reminder;

function buildAccount(completionCount: number) {
  const completions = times(completionCount, index =>
    buildCompletion({ reminderId: id, doneDate: addDays(TODAY, -1 - index) }),
  );
  return { items: [reminder], completions };
}

function getHistory({ store }: TestPhone) {
  return selectHistory(store.getState(), id);
}

describe('loading a history', () => {
  it.each([
    [0, false],
    [20, false],
    [21, true],
  ])('loads the first page of %i completions, with hasMore %s', async (count, hasMore) => {
    const account = buildAccount(count);
    const phone = await createTestStore(account);

    await phone.store.dispatch(loadCompletions(id));

    expect(getHistory(phone)).toEqual({
      completions: account.completions.slice(0, 20),
      status: 'ready',
      hasMore,
    });
  });

  it('appends the next page, and keeps it on a reload', async () => {
    const account = buildAccount(25);
    const phone = await createTestStore(account);
    await phone.store.dispatch(loadCompletions(id));

    await phone.store.dispatch(loadMoreCompletions(id));
    await phone.store.dispatch(loadCompletions(id));

    expect(getHistory(phone)).toEqual({
      completions: account.completions,
      status: 'ready',
      hasMore: false,
    });
  });

  it('shows the cached history offline', async () => {
    const account = buildAccount(2);
    const phone = await createTestStore(account);
    await phone.store.dispatch(loadCompletions(id));
    const relaunched = await relaunchOffline(phone);

    await relaunched.store.dispatch(loadCompletions(id));

    expect(getHistory(relaunched)).toMatchObject({
      completions: account.completions,
      status: 'ready',
    });
  });

  it('is ready offline for a reminder that was never done', async () => {
    const phone = await createTestStore({ items: [reminder], isOnline: false });

    await phone.store.dispatch(loadCompletions(id));

    expect(getHistory(phone).status).toBe('ready');
  });

  it('is error offline when a history exists and none of it is cached', async () => {
    const { phoneA, phoneB } = await createTwoPhones({ items: [reminder] });
    await phoneB.store.dispatch(markDone(id));
    await flushMicrotasks();
    phoneA.setOnline(false);

    await phoneA.store.dispatch(loadCompletions(id));

    expect(getHistory(phoneA).status).toBe('error');
  });

  it('is error when the server is unreachable', async () => {
    const phone = await createTestStore(buildAccount(2));
    phone.services.remoteStore.setReachable(false);

    await phone.store.dispatch(loadCompletions(id));

    expect(getHistory(phone).status).toBe('error');
  });

  it('repeats a failed load on reconnect', async () => {
    const phone = await createTestStore({ ...buildAccount(2), isOnline: false });
    await phone.store.dispatch(loadCompletions(id));

    await reconnectPhones(phone);

    expect(getHistory(phone).completions).toHaveLength(2);
  });
});

describe('a viewed history', () => {
  const account = buildAccount(1);
  const completionId = account.completions[0].id;

  it.each([
    ['Done', markDone(id, { note: 'New' }), ['New', null]],
    ['note edit', updateCompletionNote(id, completionId, 'Edited'), ['Edited']],
    ['removal', removeCompletion(id, completionId), []],
  ])('follows a %s on another phone', async (_name, change, expectedNotes) => {
    const { phoneA, phoneB } = await createTwoPhones(account);
    await phoneA.store.dispatch(loadCompletions(id));
    await phoneB.store.dispatch(loadCompletions(id));

    await phoneB.store.dispatch(change);
    await flushMicrotasks();

    expect(getHistory(phoneA).completions.map(({ note }) => note)).toEqual(expectedNotes);
  });
});

describe('fetchAllCompletions', () => {
  async function createPhoneWithStalledWrites(account: ReturnType<typeof buildAccount>) {
    const phone = await createTestStore(account);
    await phone.store.dispatch(loadCompletions(id));
    jest.spyOn(phone.services.remoteStore, 'runTransaction').mockReturnValue(new Promise(() => {}));
    return phone;
  }

  it('returns every page, with the pending changes applied', async () => {
    const account = buildAccount(25);
    const [removed, ...remaining] = account.completions;
    const { store } = await createPhoneWithStalledWrites(account);
    const pendingId = await store.dispatch(markDone(id));
    await store.dispatch(removeCompletion(id, removed.id));

    expect(await store.dispatch(fetchAllCompletions())).toMatchObject([
      { id: pendingId },
      ...remaining,
    ]);
  });

  it('omits the history of a deleted reminder', async () => {
    const { store } = await createPhoneWithStalledWrites(buildAccount(2));
    await store.dispatch(deleteItem(id));

    expect(await store.dispatch(fetchAllCompletions())).toEqual([]);
  });

  it('rejects offline', async () => {
    const { store } = await createTestStore({ isOnline: false });

    await expect(store.dispatch(fetchAllCompletions())).rejects.toThrow('isOnline false');
  });
});
