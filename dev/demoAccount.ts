/** The test login. It exists only in the Auth emulator. */
export const DEMO_ACCOUNT = {
  uid: 'demo-user',
  email: 'demo@example.com',
  password: 'navreme-demo',
};

/** The receipt of the demo washing machine. The fake receipt store holds its image. */
export const DEMO_RECEIPT_KEY = `${DEMO_ACCOUNT.uid}/washing-machine/00000000-0000-4000-8000-000000000000.jpg`;
