import {
  type DocumentReference,
  type Firestore,
  GrpcStatus,
  type QueryDocumentSnapshot,
  Timestamp,
} from 'firebase-admin/firestore';
import get from 'lodash/get';
import { getCycleKey } from '../../../src/domain/notifications/cycle';
import type { NotificationEvent } from '../../../src/domain/notifications/notificationEvent';
import { getNotificationLogPath } from '../../../src/domain/records/documents';
import { findNearItems } from './findNearItems';
import type { DueUser, NotificationRepository } from './NotificationRepository';
import { deletePushRegistration, findPushDevices } from './pushRegistrations';

const USER_PAGE_SIZE = 200;
const CONFLICT_CODES: unknown[] = [
  GrpcStatus.ALREADY_EXISTS,
  GrpcStatus.FAILED_PRECONDITION,
  GrpcStatus.NOT_FOUND,
];

/** Resolves to false when the precondition of `write` does not hold. */
async function attemptWrite(write: Promise<unknown>): Promise<boolean> {
  try {
    await write;
    return true;
  } catch (error) {
    if (CONFLICT_CODES.includes(get(error, 'code'))) {
      return false;
    }
    throw error;
  }
}

function createDueUser(userId: string, document: QueryDocumentSnapshot): DueUser {
  const { ref, updateTime: lastUpdateTime } = document;
  const nextNotificationAt: number = document.get('nextNotificationAt').toMillis();
  return {
    userId,
    settingsData: document.data(),
    nextNotificationAt,
    async scheduleNextRun(timestamp) {
      const changes = { nextNotificationAt: Timestamp.fromMillis(timestamp) };
      await attemptWrite(ref.update(changes, { lastUpdateTime }));
    },
    async scheduleRetry() {
      // Only a changed value gives a new `updateTime`, which fails a concurrent run's precondition.
      const changes = { nextNotificationAt: Timestamp.fromMillis(nextNotificationAt - 1) };
      await attemptWrite(ref.update(changes));
    },
  };
}

async function* findDueUsers(firestore: Firestore, now: number): AsyncIterable<DueUser> {
  let query = firestore
    .collectionGroup('settings')
    .where('nextNotificationAt', '<=', Timestamp.fromMillis(now))
    .orderBy('nextNotificationAt')
    .limit(USER_PAGE_SIZE);
  while (true) {
    const { docs } = await query.get();
    for (const document of docs) {
      const user = document.ref.parent.parent;
      if (user) {
        yield createDueUser(user.id, document);
      }
    }
    if (docs.length < USER_PAGE_SIZE) {
      return;
    }
    query = query.startAfter(docs.at(-1));
  }
}

function createLogEntry(event: NotificationEvent, now: number): object {
  const summary = event.kind === 'overdueSummary' ? null : event.summary;
  return {
    itemId: summary && summary.item.id,
    cycleKey: summary && getCycleKey(summary),
    stage: event.kind,
    sentAt: Timestamp.fromMillis(now),
  };
}

export function createFirestoreRepository(firestore: Firestore): NotificationRepository {
  const getLogReference = (userId: string, eventId: string): DocumentReference =>
    firestore.collection(getNotificationLogPath(userId)).doc(eventId);
  return {
    findDueUsers: now => findDueUsers(firestore, now),
    findDevices: userId => findPushDevices(firestore, userId),
    deleteDevice: (userId, token) => deletePushRegistration(firestore, userId, token),
    findNearItems: (userId, date, settings) => findNearItems(firestore, userId, date, settings),
    claimEvent: (userId, event, now) =>
      attemptWrite(getLogReference(userId, event.id).create(createLogEntry(event, now))),
    async releaseEvent(userId, eventId) {
      await getLogReference(userId, eventId).delete();
    },
  };
}
