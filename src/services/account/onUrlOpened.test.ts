import { Linking } from 'react-native';
import { TEST_EMAIL_LINK } from '../../../tests/support/services/accountServices';
import { onUrlOpened } from './onUrlOpened';

describe('onUrlOpened', () => {
  it('reports the URL that launched the app', async () => {
    jest.mocked(Linking.getInitialURL).mockResolvedValue(TEST_EMAIL_LINK);

    expect(await new Promise(onUrlOpened)).toBe(TEST_EMAIL_LINK);
  });

  it('reports a URL that is opened later', async () => {
    jest.mocked(Linking.getInitialURL).mockResolvedValue(null);
    const openedUrl = new Promise(onUrlOpened);

    jest.mocked(Linking.addEventListener).mock.lastCall?.[1]({ url: TEST_EMAIL_LINK });

    expect(await openedUrl).toBe(TEST_EMAIL_LINK);
  });
});
