import { z } from 'zod';

export const MIN_PASSWORD_LENGTH = 8;
const MAX_EMAIL_LENGTH = 254;

export const emailFormSchema = z.object({
  // A keyboard's suggestion adds a trailing space.
  email: z.string().trim().max(MAX_EMAIL_LENGTH).pipe(z.email()),
});

/** Any length is accepted, because Firebase's reset page can set a shorter password. */
export const signInSchema = emailFormSchema.extend({ password: z.string().min(1) });

export const signUpSchema = emailFormSchema.extend({
  password: z.string().min(MIN_PASSWORD_LENGTH),
});

export type Credentials = z.infer<typeof signInSchema>;
