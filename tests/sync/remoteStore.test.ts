import { collection, disableNetwork, enableNetwork, getDocsFromCache } from 'firebase/firestore';
import times from 'lodash/times';
import { adminFirestore } from '../../dev/emulatorAdmin';
import { seedRecords } from '../../dev/seedRecords';
import { createRemoteStore } from '../../src/api/createRemoteStore';
import type { FirebaseClient } from '../../src/api/firebaseClient';
import { sortCompletions } from '../../src/domain/items/completion';
import { commitOps } from '../../src/sync/commitOps';
import { buildCreateOp } from '../../src/sync/pendingOp';
import type { RecordChanges } from '../../src/types/sync';
import { buildCompletion, buildReminder } from '../support/builders';
import {
  createSignedInClient,
  createSignedOutClient,
  deleteClients,
} from '../support/emulatorClient';
import { createTestUser, type TestUser } from '../support/testUser';

let user: TestUser;
let client: FirebaseClient;

function getFirstChanges(cursor: number) {
  return new Promise<RecordChanges>((resolve, onError) => {
    const unsubscribe = createRemoteStore(client).subscribe(user.uid, {
      type: 'reminder',
      cursor,
      onChanges(changes) {
        unsubscribe();
        resolve(changes);
      },
      onError,
    });
  });
}

function commitReminder(sender: FirebaseClient, overrides = {}) {
  const op = buildCreateOp(buildReminder({ userId: user.uid, ...overrides }));
  return commitOps(createRemoteStore(sender), user.uid, [op]);
}

beforeEach(async () => {
  user = await createTestUser();
  client = await createSignedInClient(user);
});

afterEach(async () => {
  jest.useRealTimers();
  jest.restoreAllMocks();
  await deleteClients();
});

describe('subscribe', () => {
  it('delivers only the records that were written after the cursor', async () => {
    await seedRecords(user.uid, { items: [buildReminder(), buildReminder()] });
    const { cursor } = await getFirstChanges(0);
    await seedRecords(user.uid, { items: [buildReminder({ name: 'Later' })] });

    expect((await getFirstChanges(cursor)).records).toMatchObject([{ name: 'Later' }]);
  });

  it('does not deliver the empty fromCache snapshot of an offline client', async () => {
    await seedRecords(user.uid, { items: times(3, () => buildReminder()) });
    await disableNetwork(client.firestore);

    const firstChanges = getFirstChanges(0);
    // The SDK works in order, so this read ends after the listener's offline snapshot.
    await getDocsFromCache(collection(client.firestore, 'users'));
    await enableNetwork(client.firestore);

    expect((await firstChanges).records).toHaveLength(3);
  });

  it('logs and omits an invalid document', async () => {
    const warn = jest.spyOn(console, 'warn').mockImplementation();
    await seedRecords(user.uid, {
      items: [buildReminder({ name: '' }), buildReminder({ name: 'Valid' })],
    });

    expect((await getFirstChanges(0)).records).toMatchObject([{ name: 'Valid' }]);
    expect(warn).toHaveBeenCalledTimes(1);
  });
});

describe('runTransaction', () => {
  const PERMISSION_DENIED = { code: 'permission-denied' };

  it('reports a refusal of invalid data', async () => {
    expect(await commitReminder(client, { intervalDays: 0 })).toEqual({ status: 'refused' });
  });

  it('reports a refusal of a value that Firestore cannot store', async () => {
    expect(await commitReminder(client, { notes: undefined })).toEqual({ status: 'refused' });
  });

  it('reports a refusal when the stored document is invalid', async () => {
    await seedRecords(user.uid, { items: [buildReminder({ id: 'invalid', name: '' })] });

    expect(await commitReminder(client, { id: 'invalid' })).toEqual({ status: 'refused' });
  });

  it('reports no refusal without a session', async () => {
    await expect(commitReminder(createSignedOutClient())).rejects.toMatchObject(PERMISSION_DENIED);
  });

  it('reports no refusal under another uid', async () => {
    const otherClient = await createSignedInClient(await createTestUser());

    await expect(commitReminder(otherClient)).rejects.toMatchObject(PERMISSION_DENIED);
  });

  it('reports no refusal for an account with a deletion marker', async () => {
    await adminFirestore.doc(`deletedUsers/${user.uid}`).set({});

    await expect(commitReminder(client)).rejects.toMatchObject(PERMISSION_DENIED);
  });

  it('times out when the connection stalls', async () => {
    jest.useFakeTimers();
    jest.spyOn(client.auth, 'authStateReady').mockReturnValue(new Promise(() => {}));

    const commit = commitReminder(client);
    jest.runOnlyPendingTimers();

    await expect(commit).rejects.toThrow('timed out');
  });
});

it('pages through completions with the same doneAt without a gap or a repeat', async () => {
  const reminderId = 'reminder-id';
  const completions = sortCompletions(
    ['2027-03-01', '2027-03-05', '2027-03-05', '2027-03-09'].map(doneDate =>
      buildCompletion({ reminderId, doneDate, userId: user.uid }),
    ),
  );
  await seedRecords(user.uid, {
    completions: [...completions, buildCompletion({ reminderId: 'other-id' })],
  });
  const { fetchCompletionPage } = createRemoteStore(client);

  const firstPage = await fetchCompletionPage(user.uid, { reminderId, pageSize: 2, after: null });
  const secondPage = await fetchCompletionPage(user.uid, {
    reminderId,
    pageSize: 5,
    after: firstPage[1],
  });

  expect([...firstPage, ...secondPage]).toEqual(completions);
});
