import { getFirestore } from 'firebase-admin/firestore';
import { type CallableRequest, HttpsError } from 'firebase-functions/https';
import { getDeletionMarkerPath } from '../../../src/domain/account/deletion';

export async function hasDeletionMarker(userId: string): Promise<boolean> {
  const marker = await getFirestore().doc(getDeletionMarkerPath(userId)).get();
  return marker.exists;
}

/** Returns the caller's uid, or throws `unauthenticated`. */
export function requireSignedInUser(request: CallableRequest): string {
  if (!request.auth) {
    throw new HttpsError('unauthenticated', 'request.auth is required');
  }
  return request.auth.uid;
}

/**
 * Returns the caller's uid, or throws when the caller is signed out or has a deletion marker.
 * The marker is checked because an ID token stays valid for up to an hour after `deleteUser`.
 */
export async function requireActiveUser(request: CallableRequest): Promise<string> {
  const userId = requireSignedInUser(request);
  if (await hasDeletionMarker(userId)) {
    throw new HttpsError('permission-denied', `user ${userId} is deleted`);
  }
  return userId;
}
