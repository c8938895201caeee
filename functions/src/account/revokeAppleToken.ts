import * as logger from 'firebase-functions/logger';
import { importPKCS8, SignJWT } from 'jose';
import { z } from 'zod';
import type { AppleAuthorization } from '../../../src/domain/account/deletion';

const REQUEST_TIMEOUT_MS = 10_000;

const appleSettingsSchema = z.object({
  APPLE_AUTH_URL: z.url(),
  APPLE_TEAM_ID: z.string().min(1),
  APPLE_KEY_ID: z.string().min(1),
  APPLE_PRIVATE_KEY: z.string().min(1),
});

const tokenResponseSchema = z.object({ refresh_token: z.string() });

type AppleSettings = z.infer<typeof appleSettingsSchema>;

async function createClientSecret(settings: AppleSettings, clientId: string): Promise<string> {
  return new SignJWT()
    .setProtectedHeader({ alg: 'ES256', kid: settings.APPLE_KEY_ID })
    .setIssuer(settings.APPLE_TEAM_ID)
    .setSubject(clientId)
    .setAudience(new URL(settings.APPLE_AUTH_URL).origin)
    .setIssuedAt()
    .setExpirationTime('5m')
    .sign(await importPKCS8(settings.APPLE_PRIVATE_KEY, 'ES256'));
}

async function postForm(url: URL, fields: Record<string, string>): Promise<Response> {
  const response = await fetch(url, {
    method: 'POST',
    body: new URLSearchParams(fields),
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  });
  if (!response.ok) {
    throw new Error(`POST ${url} returned status ${response.status}: ${await response.text()}`);
  }
  return response;
}

/** Exchanges the authorization code for a refresh token and revokes that token. */
export async function revokeAppleToken(
  environment: Partial<NodeJS.ProcessEnv>,
  { code, clientId, redirectUri }: AppleAuthorization,
): Promise<void> {
  const { data: settings, error } = appleSettingsSchema.safeParse(environment);
  if (error) {
    // No retry could succeed, and Apple requires the deletion even without a revocation.
    logger.error(`the Apple token was not revoked: ${z.prettifyError(error)}`);
    return;
  }
  const client = {
    client_id: clientId,
    client_secret: await createClientSecret(settings, clientId),
  };
  const tokenResponse = await postForm(new URL('/auth/token', settings.APPLE_AUTH_URL), {
    ...client,
    grant_type: 'authorization_code',
    code,
    ...(redirectUri && { redirect_uri: redirectUri }),
  });
  await postForm(new URL('/auth/revoke', settings.APPLE_AUTH_URL), {
    ...client,
    token: tokenResponseSchema.parse(await tokenResponse.json()).refresh_token,
    token_type_hint: 'refresh_token',
  });
}
