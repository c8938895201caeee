import { randomUUID } from 'node:crypto';
import { adminAuth, adminFirestore } from '../../dev/emulatorAdmin';
import { seedRecords } from '../../dev/seedRecords';
import {
  findPushDevices,
  savePushRegistration,
} from '../../functions/src/notifications/pushRegistrations';
import { getDeletionMarkerPath } from '../../src/domain/account/deletion';
import { buildCompletion, buildReminder, buildSettings, buildWarranty } from '../support/builders';

/** What `readAccountData` returns when only the marker remains. */
export const DELETED_ACCOUNT_DATA = {
  hasAuthUser: false,
  hasUserDocument: false,
  collectionCount: 0,
  pushDeviceCount: 0,
  markerStatus: 'complete',
};

/** Writes one document of every kind that an account has. */
export async function seedAccountData(userId: string) {
  const reminder = buildReminder();
  await Promise.all([
    adminFirestore.doc(`users/${userId}`).set({ id: userId }),
    seedRecords(userId, {
      items: [reminder, buildWarranty()],
      completions: [buildCompletion({ reminderId: reminder.id })],
      settings: buildSettings(),
    }),
    adminFirestore.collection(`users/${userId}/notificationLog`).add({ itemId: reminder.id }),
    savePushRegistration(adminFirestore, userId, { token: randomUUID(), platform: 'ios' }),
  ]);
}

export async function readAccountData(userId: string) {
  const userDocument = adminFirestore.doc(`users/${userId}`);
  return {
    hasAuthUser: (await adminAuth.getUsers([{ uid: userId }])).users.length > 0,
    hasUserDocument: (await userDocument.get()).exists,
    collectionCount: (await userDocument.listCollections()).length,
    pushDeviceCount: (await findPushDevices(adminFirestore, userId)).length,
    markerStatus: (await adminFirestore.doc(getDeletionMarkerPath(userId)).get()).get('status'),
  };
}
