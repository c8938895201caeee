import type { DocumentReference } from 'firebase-admin/firestore';

/** Resolves as soon as `document` does not exist. */
export function waitForRemoval(document: DocumentReference) {
  return new Promise<void>((resolve, reject) => {
    const unsubscribe = document.onSnapshot(snapshot => {
      if (!snapshot.exists) {
        unsubscribe();
        resolve();
      }
    }, reject);
  });
}
