import type { Completion } from '../domain/items/completion';
import type { RecordKey, RecordType, SyncedRecord } from '../domain/records/syncedRecord';
import type { Unsubscribe } from './device';

/** The subset of AsyncStorage that the app uses. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: string[]): Promise<readonly (readonly [string, string | null])[]>;
  multiSet(entries: [string, string][]): Promise<void>;
  multiRemove(keys: string[]): Promise<void>;
}

export interface Network {
  /** Calls `listener` with the current state, and then with each change. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface RecordChanges {
  records: SyncedRecord[];
  /** The latest `syncedAt` received so far, in epoch microseconds. */
  cursor: number;
}

export interface RecordSubscription {
  type: RecordType;
  /** Only records with a later `syncedAt` are delivered. */
  cursor: number;
  /** Called only with answers of the server; the first one may be empty. */
  onChanges(changes: RecordChanges): void;
  /** Ends the subscription. A lost connection is not an error. */
  onError(error: Error): void;
}

export interface CompletionPageQuery {
  reminderId: string;
  pageSize: number;
  /** The last completion of the previous page. */
  after: Completion | null;
}

export type TransactionResult =
  /** `records` holds the state after the commit of every record that was read or written. */
  { status: 'committed'; records: SyncedRecord[] } | { status: 'refused' };

/** The account's records in Firestore. */
export interface RemoteStore {
  /**
   * Atomically reads the records of `keys` and writes the result of `getWrites`. The status is
   * `refused` only when the data is invalid; a network or session failure rejects.
   */
  runTransaction(
    userId: string,
    keys: RecordKey[],
    getWrites: (existingRecords: SyncedRecord[]) => SyncedRecord[],
  ): Promise<TransactionResult>;
  subscribe(userId: string, subscription: RecordSubscription): Unsubscribe;
  /** Returns one page, newest first. Rejects when the server is unreachable. */
  fetchCompletionPage(userId: string, pageQuery: CompletionPageQuery): Promise<Completion[]>;
  /** Rejects when the server is unreachable. */
  fetchAllCompletions(userId: string): Promise<Completion[]>;
}

export interface SyncServices {
  storage: KeyValueStorage;
  network: Network;
  remoteStore: RemoteStore;
}
