import { initializeApp } from 'firebase-admin/app';
import { setGlobalOptions } from 'firebase-functions/options';
import { FUNCTIONS_REGION } from '../../src/constants/firebase';
import { type AccountDependencies, createAccountFunctions } from './account/accountFunctions';
import { createDraftFunctions, type DraftDependencies } from './drafts/draftFunctions';
import { createItemFunctions } from './items/itemFunctions';
import {
  createNotificationFunctions,
  type NotificationDependencies,
} from './notifications/notificationFunctions';
import { createReceiptFunctions, type ReceiptDependencies } from './receipts/receiptFunctions';

interface FunctionDependencies {
  account: AccountDependencies;
  drafts: DraftDependencies;
  notifications: NotificationDependencies;
  receipts: ReceiptDependencies;
}

/** Returns every Cloud Function by its deployed name. */
export function createFunctions(dependencies: FunctionDependencies): Record<string, unknown> {
  initializeApp();
  setGlobalOptions({ region: FUNCTIONS_REGION });
  return {
    ...createAccountFunctions(dependencies.account, dependencies.receipts),
    ...createDraftFunctions(dependencies.drafts),
    ...createItemFunctions(),
    ...createNotificationFunctions(dependencies.notifications),
    ...createReceiptFunctions(dependencies.receipts),
  };
}
