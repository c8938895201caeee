import { randomUUID } from 'node:crypto';
import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getFirestore, Timestamp } from 'firebase-admin/firestore';
// Points the Admin SDK at the emulators.
import '../../dev/emulatorAdmin';
import { createFirestoreRepository } from '../../functions/src/notifications/createFirestoreRepository';
import { savePushRegistration } from '../../functions/src/notifications/pushRegistrations';
import { runHourlyJob } from '../../functions/src/notifications/runHourlyJob';
import { deviceTimeZone } from '../../src/domain/dates/timeZone';
import type { Item } from '../../src/domain/items/item';
import { createDocumentData, getDocumentPath } from '../../src/domain/records/documents';
import { createSettingsRecord, type SyncedRecord } from '../../src/domain/records/syncedRecord';
import type { Settings } from '../../src/domain/settings/settings';
import { buildSettings, NOW } from './builders';
import { createRecordingGateway } from './recordingGateway';

export type HourlyJobProject = ReturnType<typeof createHourlyJobProject>;

/**
 * Returns a project on the Firestore emulator, as the Admin SDK's default app. The job scans
 * all users, so it cannot share a project with other tests.
 */
export function createHourlyJobProject(projectId = `demo-job-${randomUUID().slice(0, 8)}`) {
  const app = initializeApp({ projectId });
  const firestore = getFirestore(app);
  const repository = createFirestoreRepository(firestore);
  const gateway = createRecordingGateway();

  /** Writes `records` as a phone does at `now`. */
  async function writeRecords(userId: string, records: SyncedRecord[], now = NOW) {
    const batch = firestore.batch();
    for (const record of records) {
      const data = createDocumentData(record, deviceTimeZone, Timestamp.fromMillis(now));
      batch.set(firestore.doc(getDocumentPath(userId, record)), data);
    }
    await batch.commit();
  }

  /** Writes the default settings with `changes`, as an edit on a phone at `now`. */
  function writeSettings(userId: string, changes: Partial<Settings>, now = NOW) {
    const fieldUpdatedAt = Object.fromEntries(Object.keys(changes).map(name => [name, now]));
    const record = createSettingsRecord(buildSettings(changes), userId, now);
    return writeRecords(userId, [{ ...record, fieldUpdatedAt }], now);
  }

  async function clearDocuments() {
    const documentsPath = `projects/${projectId}/databases/(default)/documents`;
    const url = `http://${process.env.FIRESTORE_EMULATOR_HOST}/emulator/v1/${documentsPath}`;
    await fetch(url, { method: 'DELETE' });
  }

  return {
    firestore,
    repository,
    gateway,
    writeRecords,
    writeSettings,
    clearDocuments,
    /** Adds a user with one device, whose token is `token-{userId}`. */
    async seedUser(userId: string, items: Item[], settings: Partial<Settings> = {}, now = NOW) {
      await Promise.all([
        writeRecords(userId, items, now),
        writeSettings(userId, settings, now),
        savePushRegistration(firestore, userId, { token: `token-${userId}`, platform: 'android' }),
      ]);
    },
    /** Runs the job at `now`, and returns the notifications sent since the previous call. */
    async runJob(now: number) {
      await runHourlyJob({ repository, gateway, now });
      return gateway.sentNotifications.splice(0);
    },
    async deleteProject() {
      await clearDocuments();
      await firestore.terminate();
      await deleteApp(app);
    },
  };
}
