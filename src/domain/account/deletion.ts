import { z } from 'zod';

/** A single-use Apple authorization code, with the client values that it was issued for. */
const appleAuthorizationSchema = z.object({
  code: z.string().min(1).max(1024),
  clientId: z.string().min(1).max(255),
  /** Null on iOS, whose native flow has no redirect. */
  redirectUri: z.url().max(2048).nullable(),
});

export const deletionRequestSchema = z.object({
  appleAuthorization: appleAuthorizationSchema.optional(),
});

export type AppleAuthorization = z.infer<typeof appleAuthorizationSchema>;
export type DeletionRequest = z.infer<typeof deletionRequestSchema>;

/** The `status` field of a deletion marker. It is `pending` until the auth user is removed. */
export type DeletionStatus = 'pending' | 'complete';

export function getDeletionMarkerPath(userId: string): string {
  return `deletedUsers/${userId}`;
}
