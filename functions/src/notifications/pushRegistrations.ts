import type { DocumentReference, Firestore, Query } from 'firebase-admin/firestore';
import { type PushDevice, pushDeviceSchema } from '../../../src/domain/notifications/pushDevice';
import { hashText } from './hashText';

const COLLECTION_ID = 'pushRegistrations';
/** The gateway accepts 100 notifications in one request. */
const MAX_DEVICE_COUNT = 100;

/** The id derives from `token`, so a token belongs to one account at a time. */
function getRegistrationReference(firestore: Firestore, token: string): DocumentReference {
  return firestore.collection(COLLECTION_ID).doc(hashText(token));
}

function queryRegistrations(firestore: Firestore, userId: string): Query {
  return firestore.collection(COLLECTION_ID).where('userId', '==', userId);
}

export async function savePushRegistration(
  firestore: Firestore,
  userId: string,
  device: PushDevice,
): Promise<void> {
  await getRegistrationReference(firestore, device.token).set({ userId, ...device });
}

export async function findPushDevices(firestore: Firestore, userId: string): Promise<PushDevice[]> {
  const { docs } = await queryRegistrations(firestore, userId).limit(MAX_DEVICE_COUNT).get();
  return docs.map(document => pushDeviceSchema.parse(document.data()));
}

/** Deletes the registration of `token`, unless it has moved to another account. */
export function deletePushRegistration(
  firestore: Firestore,
  userId: string,
  token: string,
): Promise<void> {
  return firestore.runTransaction(async transaction => {
    const registration = await transaction.get(getRegistrationReference(firestore, token));
    if (registration.get('userId') === userId) {
      transaction.delete(registration.ref);
    }
  });
}

/** Deletes every registration of `userId`. It is idempotent. */
export async function deleteUserPushRegistrations(
  firestore: Firestore,
  userId: string,
): Promise<void> {
  const { docs } = await queryRegistrations(firestore, userId).get();
  await Promise.all(docs.map(document => document.ref.delete()));
}
