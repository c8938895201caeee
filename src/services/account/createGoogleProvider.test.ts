import { NativeModules, Platform } from 'react-native';
import { createGoogleProvider } from './createGoogleProvider';

// Only the native module is replaced, so the library's own response handling runs.
jest.mock('@react-native-google-signin/google-signin', () => {
  require('react-native').NativeModules.RNGoogleSignin = {
    getConstants: () => ({ SIGN_IN_CANCELLED: '12501' }),
    configure: jest.fn(),
    playServicesAvailable: jest.fn(),
    signIn: jest.fn(),
    signOut: jest.fn(),
  };
  return jest.requireActual('@react-native-google-signin/google-signin');
});

const nativeModule = NativeModules.RNGoogleSignin;
const SETTINGS = { webClientId: 'web-client', iosClientId: 'ios-client' };

describe('createGoogleProvider', () => {
  const provider = createGoogleProvider(SETTINGS);

  beforeEach(() => {
    jest.clearAllMocks();
    jest.replaceProperty(Platform, 'OS', 'android');
    nativeModule.signIn.mockResolvedValue({ idToken: 'token' });
  });

  it('returns the ID token', async () => {
    expect(await provider.requestCredential()).toEqual({ idToken: 'token' });
  });

  it('configures the library with both client ids', async () => {
    await provider.requestCredential();

    expect(nativeModule.configure).toHaveBeenCalledWith(SETTINGS);
  });

  it('leaves no Google session on the phone', async () => {
    await provider.requestCredential();

    expect(nativeModule.signOut).toHaveBeenCalled();
  });

  it('returns null when the user cancels', async () => {
    nativeModule.signIn.mockRejectedValue({ code: '12501' });

    expect(await provider.requestCredential()).toBeNull();
  });

  it('reports missing Play services', async () => {
    nativeModule.playServicesAvailable.mockRejectedValueOnce({
      code: 'PLAY_SERVICES_NOT_AVAILABLE',
    });

    await expect(provider.requestCredential()).rejects.toMatchObject({
      reason: 'playServicesUnavailable',
    });
  });

  it('is unavailable on iOS with an empty iosClientId', async () => {
    jest.replaceProperty(Platform, 'OS', 'ios');

    const request = createGoogleProvider({ ...SETTINGS, iosClientId: '' }).requestCredential();

    await expect(request).rejects.toMatchObject({ reason: 'methodUnavailable' });
  });

  it('is unavailable without its settings', async () => {
    const request = createGoogleProvider({}).requestCredential();

    await expect(request).rejects.toMatchObject({ reason: 'methodUnavailable' });
  });
});
