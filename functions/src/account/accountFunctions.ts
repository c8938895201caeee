import { getAuth, type UserRecord } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { type CallableFunction, type CallableOptions, onCall } from 'firebase-functions/https';
import { type CloudFunction, region } from 'firebase-functions/v1';
import { z } from 'zod';
import { FUNCTIONS_REGION } from '../../../src/constants/firebase';
import {
  type AppleAuthorization,
  deletionRequestSchema,
} from '../../../src/domain/account/deletion';
import { parseRequestData } from '../parseRequestData';
import type { ReceiptDependencies } from '../receipts/receiptFunctions';
import { type AccountStores, removeAccount, removeOrphanedData } from './removeAccount';
import { hasDeletionMarker, requireSignedInUser } from './requireActiveUser';

const DELETION_TIMEOUT_SECONDS = 540;

const deletionQuerySchema = z.object({ userId: z.string().regex(/^[A-Za-z0-9][\w-]{0,127}$/) });

export interface AccountDependencies {
  secrets: CallableOptions['secrets'];
  revokeAppleToken(authorization: AppleAuthorization): Promise<void>;
}

interface AccountFunctions {
  deleteAccount: CallableFunction<unknown, Promise<void>>;
  isAccountDeleted: CallableFunction<unknown, Promise<boolean>>;
  cleanUpDeletedUser: CloudFunction<UserRecord>;
}

export function createAccountFunctions(
  { secrets = [], revokeAppleToken }: AccountDependencies,
  { secrets: receiptSecrets, getBucket }: ReceiptDependencies,
): AccountFunctions {
  function getStores(): AccountStores {
    return { auth: getAuth(), firestore: getFirestore(), bucket: getBucket() };
  }

  // It accepts a user who has a deletion marker, so that a failed deletion can be retried.
  const deleteAccount = onCall(
    { secrets: [...secrets, ...receiptSecrets], timeoutSeconds: DELETION_TIMEOUT_SECONDS },
    async request => {
      const userId = requireSignedInUser(request);
      const authorization = parseRequestData(deletionRequestSchema, request).appleAuthorization;
      await removeAccount(
        getStores(),
        userId,
        authorization && (() => revokeAppleToken(authorization)),
      );
    },
  );

  // It needs no sign-in, because a deleted user has no token. The caller must know the random uid.
  const isAccountDeleted = onCall({ maxInstances: 1 }, request =>
    hasDeletionMarker(parseRequestData(deletionQuerySchema, request).userId),
  );

  // Covers a user deleted in the Firebase console. The v2 form of this trigger is in beta.
  const cleanUpDeletedUser = region(FUNCTIONS_REGION)
    .runWith({
      secrets: receiptSecrets,
      timeoutSeconds: DELETION_TIMEOUT_SECONDS,
      failurePolicy: true,
    })
    .auth.user()
    .onDelete(({ uid }) => removeOrphanedData(getStores(), uid));

  return { deleteAccount, isAccountDeleted, cleanUpDeletedUser };
}
