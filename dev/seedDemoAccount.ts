import { DEMO_ACCOUNT, DEMO_RECEIPT_KEY } from './demoAccount';
import { buildDemoRecords } from './demoRecords';
import { adminAuth, adminFirestore } from './emulatorAdmin';
import { seedRecords } from './seedRecords';

/** Creates the demo account unless an earlier run did, so that its changes survive a restart. */
export async function seedDemoAccount(): Promise<void> {
  const { users } = await adminAuth.getUsers([{ email: DEMO_ACCOUNT.email }]);
  if (users.length > 0) {
    return;
  }
  // Deleting the demo account in the app leaves a marker that would block its uid.
  await adminFirestore.doc(`deletedUsers/${DEMO_ACCOUNT.uid}`).delete();
  const { items, completions } = buildDemoRecords('en');
  await seedRecords(DEMO_ACCOUNT.uid, {
    items: items.map(item =>
      item.id === 'washing-machine' ? { ...item, receiptKey: DEMO_RECEIPT_KEY } : item,
    ),
    completions,
  });
  await adminAuth.createUser({ ...DEMO_ACCOUNT, emailVerified: true });
}
