import { z } from 'zod';

export const userSchema = z.object({
  /** The Firebase Auth uid. */
  id: z.string().min(1),
  email: z.string().nullable(),
  authProvider: z.enum(['apple', 'google', 'email']),
});

export type User = z.infer<typeof userSchema>;
