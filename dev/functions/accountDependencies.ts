import type { AccountDependencies } from '../../functions/src/account/accountFunctions';

/** The fake Apple provider issues no token, so there is none to revoke. */
export function createDevAccountDependencies(): AccountDependencies {
  return { secrets: [], revokeAppleToken: async () => {} };
}
