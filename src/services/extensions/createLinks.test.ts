import { Linking } from 'react-native';
import { createLinks } from './createLinks';

function emitUrl(url) {
  const [, listener] = Linking.addEventListener.mock.lastCall;
  listener({ url });
}

describe('createLinks', () => {
  it('returns the URL that launched the app', async () => {
    Linking.getInitialURL.mockResolvedValueOnce('navreme://add');

    await expect(createLinks().getInitialUrl()).resolves.toBe('navreme://add');
  });

  it('keeps an app link when the emailed sign-in link follows it', () => {
    const links = createLinks();
    const listener = jest.fn();
    emitUrl('navreme://add');
    emitUrl('https://auth.example/__/auth/links?link=1');

    links.onUrl(listener);

    expect(listener.mock.calls).toEqual([['navreme://add']]);
  });
});
