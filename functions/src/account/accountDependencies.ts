import { defineSecret } from 'firebase-functions/params';
import type { AccountDependencies } from './accountFunctions';
import { revokeAppleToken } from './revokeAppleToken';

export function createAccountDependencies(): AccountDependencies {
  return {
    secrets: [defineSecret('APPLE_PRIVATE_KEY')],
    revokeAppleToken: authorization => revokeAppleToken(process.env, authorization),
  };
}
