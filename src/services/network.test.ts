import { waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter, NativeModules } from 'react-native';
import { createNetwork } from './network';

// The Jest preset mocks only the native module, so NetInfo's own JavaScript runs.
NativeModules.RNCNetInfo.getCurrentState.mockResolvedValue({ type: 'wifi', isConnected: true });

async function subscribeUntilFirstState() {
  const listener = jest.fn();
  createNetwork().subscribe(listener);
  await waitFor(() => expect(listener).toHaveBeenCalledWith(true));
  return listener.mockClear();
}

it.each([
  [true, true],
  [false, false],
  [null, true],
])('reports a change to isConnected %s as online %s', async (isConnected, expected) => {
  const listener = await subscribeUntilFirstState();

  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', { type: 'unknown', isConnected });

  expect(listener).toHaveBeenLastCalledWith(expected);
});

it('polls no outside host', async () => {
  const fetch = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error('unexpected request'));

  await subscribeUntilFirstState();

  expect(fetch).not.toHaveBeenCalled();
});
