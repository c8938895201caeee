import { type OAuthCredential, OAuthProvider } from 'firebase/auth';
import type { ProviderCredential, ProviderName } from '../types/account';

export const PROVIDER_IDS = { apple: 'apple.com', google: 'google.com' } as const;

export function createOAuthCredential(
  providerName: ProviderName,
  { idToken, rawNonce }: ProviderCredential,
): OAuthCredential {
  return new OAuthProvider(PROVIDER_IDS[providerName]).credential({ idToken, rawNonce });
}
