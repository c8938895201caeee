import { z } from 'zod';
import { timestampSchema } from '../items/recordMetadata';
import { receiptKeySchema } from './receiptKey';

export const signedUrlSchema = z.object({ url: z.string(), expiresAt: timestampSchema });
export const signedUploadSchema = signedUrlSchema.extend({ key: receiptKeySchema });

export type SignedUrl = z.infer<typeof signedUrlSchema>;
export type SignedUpload = z.infer<typeof signedUploadSchema>;
