import { z } from 'zod';

const MAX_TOKEN_LENGTH = 4096;

export const pushDeviceSchema = z.object({
  /** The native APNs or FCM token. */
  token: z.string().min(1).max(MAX_TOKEN_LENGTH),
  platform: z.enum(['ios', 'android']),
});

export type PushDevice = z.infer<typeof pushDeviceSchema>;
