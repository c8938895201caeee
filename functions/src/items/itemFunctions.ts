import { getFirestore } from 'firebase-admin/firestore';
import { onDocumentUpdated } from 'firebase-functions/firestore';
import { removeItemHistory } from './removeItemHistory';

function createCleanupTrigger(collectionId: 'reminders' | 'warranties'): unknown {
  const document = `users/{userId}/${collectionId}/{itemId}` as const;
  // The cleanup is idempotent, so a failed run can be retried.
  return onDocumentUpdated({ document, retry: true }, async ({ data, params }) => {
    if (data?.after.get('deleted') === true) {
      await removeItemHistory(getFirestore(), params.userId, params.itemId);
    }
  });
}

export function createItemFunctions(): object {
  return {
    cleanUpDeletedReminder: createCleanupTrigger('reminders'),
    cleanUpDeletedWarranty: createCleanupTrigger('warranties'),
  };
}
