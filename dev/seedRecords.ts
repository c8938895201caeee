import { FieldValue } from 'firebase-admin/firestore';
import chunk from 'lodash/chunk';
import { getIanaTimeZone } from '../src/domain/dates/ianaTimeZone';
import { deviceTimeZone } from '../src/domain/dates/timeZone';
import type { Completion } from '../src/domain/items/completion';
import type { Item } from '../src/domain/items/item';
import { createDocumentData, getDocumentPath } from '../src/domain/records/documents';
import { createSettingsRecord } from '../src/domain/records/syncedRecord';
import type { Settings } from '../src/domain/settings/settings';
import { adminFirestore } from './emulatorAdmin';

const WRITES_PER_BATCH = 500;

export interface SeedData {
  items?: Item[];
  completions?: Completion[];
  settings?: Settings;
}

/** Writes the records to the emulator under `userId`, as the documents that a phone would write. */
export async function seedRecords(
  userId: string,
  { items = [], completions = [], settings }: SeedData,
): Promise<void> {
  const timeZone = settings ? getIanaTimeZone(settings.timezone) : deviceTimeZone;
  const settingsRecords = settings ? [createSettingsRecord(settings, userId, Date.now())] : [];

  for (const records of chunk([...settingsRecords, ...completions, ...items], WRITES_PER_BATCH)) {
    const batch = adminFirestore.batch();
    for (const record of records) {
      batch.set(
        adminFirestore.doc(getDocumentPath(userId, record)),
        createDocumentData({ ...record, userId }, timeZone, FieldValue.serverTimestamp()),
      );
    }
    await batch.commit();
  }
}
