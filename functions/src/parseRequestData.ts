import { type CallableRequest, HttpsError } from 'firebase-functions/https';
import { z } from 'zod';

/** Returns `request.data` as `schema` reads it, or throws `invalid-argument` naming the field. */
export function parseRequestData<Data>(schema: z.ZodType<Data>, request: CallableRequest): Data {
  const result = schema.safeParse(request.data);
  if (!result.success) {
    throw new HttpsError('invalid-argument', z.prettifyError(result.error));
  }
  return result.data;
}
