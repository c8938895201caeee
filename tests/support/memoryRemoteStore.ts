import unionBy from 'lodash/unionBy';
import { sortCompletions } from '../../src/domain/items/completion';
import {
  isCompletion,
  type SyncedRecord,
  syncedRecordSchema,
} from '../../src/domain/records/syncedRecord';
import type { RecordSubscription, RemoteStore } from '../../src/types/sync';
import { createMemoryServer } from './memoryServer';

interface MemoryRemoteStore extends RemoteStore {
  /** While unreachable, requests reject and subscriptions are silent. */
  setReachable(isReachable: boolean): void;
  /** Refuses every transaction that writes a matching record, as the rules would. */
  refuseWrites(predicate: (record: SyncedRecord) => boolean): void;
  /** Ends the current subscriptions with an error. */
  failSubscriptions(): void;
}

/** One phone's connection to `server`. The merge is the app's own, passed in as `getWrites`. */
export function createMemoryRemoteStore(server = createMemoryServer()): MemoryRemoteStore {
  const cursorsBySubscription = new Map<RecordSubscription, { userId: string; cursor: number }>();
  let isReachable = true;
  let isRefused = (_record: SyncedRecord) => false;

  function assertReachable() {
    if (!isReachable) {
      throw new Error('the server is unreachable');
    }
  }

  function deliverChanges() {
    if (!isReachable) {
      return;
    }
    cursorsBySubscription.forEach((position, subscription) => {
      const records = server.getRecords(position.userId, subscription.type, position.cursor);
      position.cursor = records.length > 0 ? server.getCommitCount() : position.cursor;
      subscription.onChanges({ records, cursor: position.cursor });
    });
  }

  async function fetchAllCompletions(userId: string) {
    assertReachable();
    return server.getRecords(userId, 'completion').filter(isCompletion);
  }

  server.commitListeners.add(deliverChanges);

  return {
    async runTransaction(userId, keys, getWrites) {
      assertReachable();
      const existingRecords = keys.flatMap(key => server.getRecord(userId, key) ?? []);
      const writes = getWrites(existingRecords);
      if (
        writes.some(record => isRefused(record) || !syncedRecordSchema.safeParse(record).success)
      ) {
        return { status: 'refused' };
      }
      server.writeRecords(writes);
      return { status: 'committed', records: unionBy(writes, existingRecords, 'id') };
    },
    subscribe(userId, subscription) {
      cursorsBySubscription.set(subscription, { userId, cursor: subscription.cursor });
      deliverChanges();
      return () => cursorsBySubscription.delete(subscription);
    },
    async fetchCompletionPage(userId, { reminderId, pageSize, after }) {
      return sortCompletions(await fetchAllCompletions(userId))
        .filter(completion => completion.reminderId === reminderId)
        .filter(
          ({ doneAt, id }) =>
            !after || doneAt < after.doneAt || (doneAt === after.doneAt && id < after.id),
        )
        .slice(0, pageSize);
    },
    fetchAllCompletions,
    setReachable(value) {
      isReachable = value;
      deliverChanges();
    },
    refuseWrites(predicate) {
      isRefused = predicate;
    },
    failSubscriptions() {
      const subscriptions = [...cursorsBySubscription.keys()];
      cursorsBySubscription.clear();
      subscriptions.forEach(({ onError }) => onError(new Error('the subscription failed')));
    },
  };
}
