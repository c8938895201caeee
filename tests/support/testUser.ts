import { randomUUID } from 'node:crypto';
import { adminAuth } from '../../dev/emulatorAdmin';

export interface TestUser {
  uid: string;
  email: string;
  password: string;
}

/** Creates a unique account, so that tests can share the emulators without clearing them. */
export async function createTestUser(): Promise<TestUser> {
  const email = `${randomUUID().slice(0, 8)}@example.com`;
  const password = randomUUID();
  const { uid } = await adminAuth.createUser({ email, password });
  return { uid, email, password };
}
