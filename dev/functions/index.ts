import { createFunctions } from '../../functions/src/createFunctions';
import { createDevAccountDependencies } from './accountDependencies';
import { createDevDraftDependencies } from './draftDependencies';
import { createDevNotificationDependencies } from './notificationDependencies';
import { createDevReceiptDependencies } from './receiptDependencies';

module.exports = createFunctions({
  account: createDevAccountDependencies(),
  drafts: createDevDraftDependencies(),
  notifications: createDevNotificationDependencies(),
  receipts: createDevReceiptDependencies(),
});
