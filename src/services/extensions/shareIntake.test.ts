import { clearSharedPayloads, getSharedPayloads } from 'expo-sharing';
import { AppState, Linking } from 'react-native';
import { shareIntake } from './shareIntake';

jest.mock('expo-sharing', () => ({ getSharedPayloads: jest.fn(), clearSharedPayloads: jest.fn() }));

const TEXT_PAYLOAD = { shareType: 'text', value: 'bought a kettle', mimeType: 'text/plain' };

function emitShareLink() {
  const [, listener] = Linking.addEventListener.mock.lastCall;
  listener({ url: 'navreme://expo-sharing' });
}

function emitForeground() {
  const [, listener] = AppState.addEventListener.mock.lastCall;
  listener('active');
}

describe('shareIntake', () => {
  const listener = jest.fn();

  beforeEach(() => {
    listener.mockClear();
    getSharedPayloads.mockReturnValue([]);
    clearSharedPayloads.mockImplementation(() => getSharedPayloads.mockReturnValue([]));
  });

  it('reports the text that launched the app on subscription', () => {
    getSharedPayloads.mockReturnValue([TEXT_PAYLOAD]);

    shareIntake.onSharedText(listener);

    expect(listener.mock.calls).toEqual([['bought a kettle']]);
  });

  it.each([
    ['its link', [emitShareLink]],
    ['the foreground event', [emitForeground]],
    ['both events', [emitShareLink, emitForeground]],
  ])('reports a later text once after %s', (_, emitters) => {
    shareIntake.onSharedText(listener);
    getSharedPayloads.mockReturnValue([TEXT_PAYLOAD]);

    emitters.forEach(emitEvent => emitEvent());

    expect(listener.mock.calls).toEqual([['bought a kettle']]);
  });

  it('reports a text that Android classifies as a URL', () => {
    getSharedPayloads.mockReturnValue([{ shareType: 'url', value: 'shop.example' }]);

    shareIntake.onSharedText(listener);

    expect(listener.mock.calls).toEqual([['shop.example']]);
  });

  it.each([
    ['white space', { shareType: 'text', value: ' \n' }],
    ['a file', { shareType: 'file', value: 'content://documents/1' }],
  ])('ignores %s', (_, payload) => {
    getSharedPayloads.mockReturnValue([payload]);

    shareIntake.onSharedText(listener);

    expect(listener).not.toHaveBeenCalled();
  });
});
