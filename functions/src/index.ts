import { createAccountDependencies } from './account/accountDependencies';
import { createFunctions } from './createFunctions';
import { createDraftDependencies } from './drafts/draftDependencies';
import { createNotificationDependencies } from './notifications/notificationDependencies';
import { createReceiptDependencies } from './receipts/receiptDependencies';

module.exports = createFunctions({
  account: createAccountDependencies(),
  drafts: createDraftDependencies(),
  notifications: createNotificationDependencies(),
  receipts: createReceiptDependencies(),
});
