import once from 'lodash/once';
import { buildReminder, TEST_USER_ID } from '../../../tests/support/builders';
import { createTestStore, TEST_USER } from '../../../tests/support/createTestStore';
import { TEST_EMAIL_LINK } from '../../../tests/support/services/accountServices';
import { findKeys, getUserPrefix } from '../../sync/storedValues';
import { selectPendingOpCount } from '../records/recordsSlice';
import { selectUserId } from '../session/sessionSlice';
import { updateSettings } from '../settings/settingsThunks';
import { selectAccountState } from './accountSlice';
import { deleteAccount } from './deletionThunks';
import { signOut } from './signOutThunks';
import { watchAuth } from './watchAuth';

jest.useFakeTimers({ doNotFake: ['setImmediate'] });

async function createWatchedStore({ isSignedIn = true, isOnline = true } = {}) {
  const { store, services } = await createTestStore({
    items: [buildReminder()],
    isSignedIn,
    isOnline,
  });
  store.dispatch(watchAuth());
  await services.emitUser(isSignedIn ? TEST_USER : null);
  return {
    store,
    services,
    getUserId: () => selectUserId(store.getState()),
    getAccountState: () => selectAccountState(store.getState()),
    findUserKeys: () => findKeys(services.storage, getUserPrefix(TEST_USER_ID)),
  };
}

describe('sign-in', () => {
  it('starts a session for the reported user', async () => {
    const { services, getUserId } = await createWatchedStore({ isSignedIn: false });

    await services.emitUser(TEST_USER);

    expect(getUserId()).toBe(TEST_USER_ID);
  });

  it('reports a session that storage refused', async () => {
    const { services, getAccountState } = await createWatchedStore({ isSignedIn: false });
    services.storage.isFull = true;

    await services.emitUser(TEST_USER);

    expect(getAccountState().notice).toBe('storageFailed');
  });

  it.each([
    ['an emailed link during a session', TEST_EMAIL_LINK, true],
    ['a URL that is not an emailed link', 'navreme://add', false],
  ])('ignores %s', async (_description, url, isSignedIn) => {
    const { services, getAccountState } = await createWatchedStore({ isSignedIn });

    await services.emitUrl(url);

    expect(getAccountState().emailLink).toBeNull();
  });
});

describe('sign-out', () => {
  it('is not reported as an expiry when Firebase Auth resolves its stored user late', async () => {
    const { store, services } = await createTestStore();
    store.dispatch(watchAuth());
    const resolveStoredUser = once(() => services.emitUser(TEST_USER));
    services.auth.waitUntilReady = resolveStoredUser;
    services.auth.signOut = () => resolveStoredUser().then(() => services.emitUser(null));

    await store.dispatch(signOut());

    expect(selectAccountState(store.getState()).notice).toBeNull();
  });

  it('removes the stored data of the account', async () => {
    const { store, findUserKeys } = await createWatchedStore();

    await store.dispatch(signOut());

    expect(await findUserKeys()).toEqual([]);
  });

  it('is not reported as an expiry', async () => {
    const { store, getAccountState } = await createWatchedStore();

    await store.dispatch(signOut());

    expect(getAccountState().notice).toBeNull();
  });

  it('removes the push registration before Firebase Auth signs out', async () => {
    const { store, services } = await createWatchedStore();
    const calls: string[] = [];
    services.push.unregister = async () => {
      calls.push('unregister');
    };
    services.auth.signOut = async () => {
      calls.push('signOut');
    };

    await store.dispatch(signOut());

    expect(calls.slice(0, 2)).toEqual(['unregister', 'signOut']);
  });
});

describe('session expiry', () => {
  it('keeps the PendingOps for the next sign-in', async () => {
    const { store, services } = await createWatchedStore({ isOnline: false });
    await store.dispatch(updateSettings({ urgentDays: 14 }));

    await services.emitUser(null);
    await services.emitUser(TEST_USER);

    expect(selectPendingOpCount(store.getState())).toBe(1);
  });

  it('removes the stored data when the account was deleted', async () => {
    const { services, findUserKeys } = await createWatchedStore();
    services.accountDeletion.isAccountDeleted = async () => true;

    await services.emitUser(null);

    expect(await findUserKeys()).toEqual([]);
  });

  it('keeps the stored data when the deletion check fails', async () => {
    const { services, findUserKeys } = await createWatchedStore();
    services.accountDeletion.isAccountDeleted = () => Promise.reject(new Error('unreachable'));

    await services.emitUser(null);

    expect(await findUserKeys()).not.toEqual([]);
  });

  it('repeats the deletion check on the next signed-out launch', async () => {
    const { services, findUserKeys } = await createWatchedStore();
    await services.emitUser(null);
    services.accountDeletion.isAccountDeleted = async () => true;

    await services.emitUser(null);

    expect(await findUserKeys()).toEqual([]);
  });
});

describe('deletion marker', () => {
  it.each(['pending', 'complete'] as const)('removes the stored data when %s', async status => {
    const { services, findUserKeys } = await createWatchedStore();

    await services.emitDeletionStatus(status);

    expect(await findUserKeys()).toEqual([]);
  });

  it('keeps Firebase Auth signed in while pending', async () => {
    const { services } = await createWatchedStore();
    jest.spyOn(services.auth, 'signOut');

    await services.emitDeletionStatus('pending');

    expect(services.auth.signOut).not.toHaveBeenCalled();
  });

  it('stays pending when it arrives before the cache has loaded', async () => {
    const { services, getAccountState } = await createWatchedStore({ isSignedIn: false });

    await Promise.all([services.emitUser(TEST_USER), services.emitDeletionStatus('pending')]);

    expect(getAccountState().isDeletionPending).toBe(true);
  });

  it('keeps the next account signed in when the deletion reply arrives late', async () => {
    const { store, services, getUserId } = await createWatchedStore();
    services.accountDeletion.deleteAccount = async () => {
      await services.emitDeletionStatus('complete');
      await services.emitUser({ ...TEST_USER, id: 'next-user' });
      return 'deleted';
    };

    await store.dispatch(deleteAccount());

    expect(getUserId()).toBe('next-user');
  });
});
