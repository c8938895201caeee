import NetInfo from '@react-native-community/netinfo';
import { createNetwork } from './network';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

beforeEach(() => jest.clearAllMocks());

it.each([
  [true, true],
  [false, false],
  [null, true],
])('reports isConnected %s as online %s', (isConnected, expected) => {
  const listener = jest.fn();
  createNetwork().subscribe(listener);
  const [emitState] = jest.mocked(NetInfo.addEventListener).mock.calls[0];

  emitState({ isConnected, isInternetReachable: false });

  expect(listener).toHaveBeenCalledWith(expected);
});

it('turns off the polling of an outside host', () => {
  createNetwork();

  const [configuration] = jest.mocked(NetInfo.configure).mock.calls[0];
  expect(configuration.reachabilityShouldRun?.()).toBe(false);
});
