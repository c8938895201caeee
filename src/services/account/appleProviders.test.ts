import { NativeModules } from 'react-native';
import { createAndroidAppleProvider } from './createAndroidAppleProvider';
import { iosAppleProvider } from './iosAppleProvider';

// Only the native modules are replaced, so the library's own argument checks run.
jest.mock('@invertase/react-native-apple-authentication', () => {
  Object.assign(require('react-native').NativeModules, {
    RNAppleAuthModule: {
      isSupported: true,
      performRequest: jest.fn(),
      addListener: jest.fn(),
      removeListeners: jest.fn(),
    },
    RNAppleAuthModuleAndroid: {
      configure: jest.fn(),
      signIn: jest.fn(),
      E_SIGNIN_CANCELLED_ERROR: 'E_SIGNIN_CANCELLED_ERROR',
      Scope: { EMAIL: 'EMAIL' },
      ResponseType: { ALL: 'ALL' },
    },
  });
  return jest.requireActual('@invertase/react-native-apple-authentication');
});

describe('iosAppleProvider', () => {
  const { performRequest } = NativeModules.RNAppleAuthModule;

  it('returns the token, the raw nonce and the authorization code', async () => {
    performRequest.mockResolvedValue({
      identityToken: 'token',
      nonce: 'raw',
      authorizationCode: 'code',
    });

    expect(await iosAppleProvider.requestCredential()).toEqual({
      idToken: 'token',
      rawNonce: 'raw',
      authorization: { code: 'code', clientId: 'app.navreme', redirectUri: null },
    });
  });

  it('enables the nonce and requests only the email scope', async () => {
    performRequest.mockRejectedValue({ code: '1001' });

    await iosAppleProvider.requestCredential();

    expect(performRequest).toHaveBeenLastCalledWith({
      nonceEnabled: true,
      requestedOperation: 1,
      requestedScopes: [0],
    });
  });

  it('returns null when the user cancels', async () => {
    performRequest.mockRejectedValue({ code: '1001' });

    expect(await iosAppleProvider.requestCredential()).toBeNull();
  });

  it('rejects on any other error', async () => {
    performRequest.mockRejectedValue({ code: '1004' });

    await expect(iosAppleProvider.requestCredential()).rejects.toEqual({ code: '1004' });
  });
});

describe('createAndroidAppleProvider', () => {
  const { configure, signIn } = NativeModules.RNAppleAuthModuleAndroid;
  const client = { clientId: 'app.navreme.web', redirectUri: 'https://auth.example.com/handler' };
  const provider = createAndroidAppleProvider({
    serviceId: client.clientId,
    redirectUri: client.redirectUri,
  });

  beforeEach(() => {
    signIn.mockResolvedValue({ id_token: 'token', nonce: 'raw', code: 'code' });
  });

  it('returns the token, the raw nonce and the authorization code', async () => {
    expect(await provider.requestCredential()).toEqual({
      idToken: 'token',
      rawNonce: 'raw',
      authorization: { code: 'code', ...client },
    });
  });

  it('configures the web flow from the settings', async () => {
    await provider.requestCredential();

    expect(configure).toHaveBeenLastCalledWith({ ...client, responseType: 'ALL', scope: 'EMAIL' });
  });

  it('returns null when the user cancels', async () => {
    signIn.mockRejectedValue({ code: 'EUNSPECIFIED', message: 'E_SIGNIN_CANCELLED_ERROR' });

    expect(await provider.requestCredential()).toBeNull();
  });

  it('is unavailable without its settings', async () => {
    const request = createAndroidAppleProvider({}).requestCredential();

    await expect(request).rejects.toMatchObject({ reason: 'methodUnavailable' });
  });
});
