import {
  collection,
  collectionGroup,
  deleteDoc,
  doc,
  getDocFromServer,
  getDocsFromServer,
  setDoc,
} from 'firebase/firestore';
import { createTombstone } from '../../src/sync/mergeRecord';
import { NOW, TEST_USER_ID } from '../support/builders';
import {
  getReference,
  PERMISSION_DENIED,
  setUpRulesEnvironment,
  VALID_RECORDS,
  writeRecord,
} from './rulesEnvironment';

const { databases, writeAsServer } = setUpRulesEnvironment();
const { reminder, warranty, completion, settings } = VALID_RECORDS;
const MARKER_PATH = `deletedUsers/${TEST_USER_ID}`;
const NON_OWNERS = ['otherUser', 'signedOut'] as const;

describe.each(Object.values(VALID_RECORDS))('a $type document', record => {
  it('is written and read by its owner', async () => {
    await writeRecord(databases.owner, record);

    const snapshot = await getDocFromServer(getReference(databases.owner, record));

    expect(snapshot.data()).toMatchObject(record);
  });

  it.each(NON_OWNERS)('cannot be created by %s', async client => {
    await expect(writeRecord(databases[client], record)).rejects.toMatchObject(PERMISSION_DENIED);
  });

  it.each(NON_OWNERS)('cannot be updated by %s', async client => {
    await writeRecord(databases.owner, record);

    await expect(writeRecord(databases[client], record)).rejects.toMatchObject(PERMISSION_DENIED);
  });

  it.each(NON_OWNERS)('cannot be read by %s', async client => {
    const read = getDocFromServer(getReference(databases[client], record));

    await expect(read).rejects.toMatchObject(PERMISSION_DENIED);
  });

  it.each(NON_OWNERS)('cannot be listed by %s', async client => {
    const read = getDocsFromServer(getReference(databases[client], record).parent);

    await expect(read).rejects.toMatchObject(PERMISSION_DENIED);
  });

  it.each(['owner', ...NON_OWNERS] as const)('cannot be removed by %s', async client => {
    await writeRecord(databases.owner, record);

    const removal = deleteDoc(getReference(databases[client], record));

    await expect(removal).rejects.toMatchObject(PERMISSION_DENIED);
  });

  it('cannot be written by an account with a deletion marker', async () => {
    await writeAsServer(MARKER_PATH, { deletedAt: NOW });

    await expect(writeRecord(databases.owner, record)).rejects.toMatchObject(PERMISSION_DENIED);
  });

  it('cannot be read by an account with a deletion marker', async () => {
    await writeAsServer(MARKER_PATH, { deletedAt: NOW });

    const read = getDocFromServer(getReference(databases.owner, record));

    await expect(read).rejects.toMatchObject(PERMISSION_DENIED);
  });
});

describe.each([reminder, warranty, completion])('the tombstone of a $type', record => {
  const tombstone = createTombstone(record, NOW);

  it('replaces the record', async () => {
    await writeRecord(databases.owner, record);

    await expect(writeRecord(databases.owner, tombstone)).resolves.toBeUndefined();
  });

  it('cannot keep content', async () => {
    const write = writeRecord(databases.owner, record, { deleted: true });

    await expect(write).rejects.toMatchObject(PERMISSION_DENIED);
  });

  it('is final', async () => {
    await writeRecord(databases.owner, tombstone);

    await expect(writeRecord(databases.owner, record)).rejects.toMatchObject(PERMISSION_DENIED);
  });
});

describe('the settings', () => {
  it('cannot be replaced by a tombstone', async () => {
    const write = writeRecord(databases.owner, createTombstone(settings, NOW));

    await expect(write).rejects.toMatchObject(PERMISSION_DENIED);
  });

  it('cannot have a second document', async () => {
    const write = writeRecord(databases.owner, { ...settings, id: 'second' });

    await expect(write).rejects.toMatchObject(PERMISSION_DENIED);
  });
});

describe.each([
  `users/${TEST_USER_ID}/notificationLog/entry`,
  `users/${TEST_USER_ID}/entitlements/plan`,
  'pushRegistrations/token-hash',
])('the server-only document %s', path => {
  it('cannot be written by the user', async () => {
    const write = setDoc(doc(databases.owner, path), { userId: TEST_USER_ID });

    await expect(write).rejects.toMatchObject(PERMISSION_DENIED);
  });

  it('cannot be read by the user', async () => {
    await writeAsServer(path, { userId: TEST_USER_ID });

    const read = getDocFromServer(doc(databases.owner, path));

    await expect(read).rejects.toMatchObject(PERMISSION_DENIED);
  });
});

describe('a deletion marker', () => {
  it('is read by its user', async () => {
    await writeAsServer(MARKER_PATH, { deletedAt: NOW });

    const snapshot = await getDocFromServer(doc(databases.owner, MARKER_PATH));

    expect(snapshot.exists()).toBe(true);
  });

  it.each(NON_OWNERS)('cannot be read by %s', async client => {
    const read = getDocFromServer(doc(databases[client], MARKER_PATH));

    await expect(read).rejects.toMatchObject(PERMISSION_DENIED);
  });

  it('cannot be listed', async () => {
    const read = getDocsFromServer(collection(databases.owner, 'deletedUsers'));

    await expect(read).rejects.toMatchObject(PERMISSION_DENIED);
  });

  it('cannot be created by its user', async () => {
    const write = setDoc(doc(databases.owner, MARKER_PATH), { deletedAt: NOW });

    await expect(write).rejects.toMatchObject(PERMISSION_DENIED);
  });

  it('cannot be removed by its user', async () => {
    await writeAsServer(MARKER_PATH, { deletedAt: NOW });

    const removal = deleteDoc(doc(databases.owner, MARKER_PATH));

    await expect(removal).rejects.toMatchObject(PERMISSION_DENIED);
  });
});

it.each(['reminders', 'warranties', 'completions', 'settings'])(
  'refuses a query of %s across users',
  async collectionId => {
    const read = getDocsFromServer(collectionGroup(databases.owner, collectionId));

    await expect(read).rejects.toMatchObject(PERMISSION_DENIED);
  },
);
