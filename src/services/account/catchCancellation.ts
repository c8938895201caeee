import get from 'lodash/get';

/**
 * Resolves with null when `request` rejects with `cancellationCode`. Apple's library reports the
 * code in `error.code` on iOS and in `error.message` on Android.
 */
export async function catchCancellation<Response>(
  request: Promise<Response>,
  cancellationCode: string,
): Promise<Response | null> {
  try {
    return await request;
  } catch (error) {
    if (get(error, 'code') === cancellationCode || get(error, 'message') === cancellationCode) {
      return null;
    }
    throw error;
  }
}
