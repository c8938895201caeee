import 'react-native-gesture-handler/jestSetup';
import { Dimensions } from 'react-native';
import { NOW } from './builders';

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// The preset mocks React Native's version, so the stack navigator would read this deprecated export.
Object.defineProperty(require('react-native'), 'InteractionManager', { value: undefined });

// Metro resolves this entry to its source. Jest would take the CommonJS build, whose gesture
// callbacks the worklets plugin does not recognize.
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () =>
  require('react-native-gesture-handler/src/components/ReanimatedSwipeable'),
);

// The preset's window has a font scale of 2, which would select the large-text layouts.
Dimensions.set({ window: { width: 390, height: 800, scale: 2, fontScale: 1 } });

// Jest has no layout. FlashList's own jestSetup.js mocks an export that no longer exists.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 800 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 800 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 80 }),
}));

// Fake timers keep animations and toasts from updating the tree between a test's steps.
beforeEach(() => {
  jest.useFakeTimers({ now: NOW });
});

afterEach(() => {
  jest.clearAllTimers();
});

// A warning from React or a library fails the test that caused it.
beforeEach(() => {
  jest.spyOn(console, 'warn').mockClear();
  jest.spyOn(console, 'error').mockClear();
});

afterEach(() => {
  expect(console.warn).not.toHaveBeenCalled();
  expect(console.error).not.toHaveBeenCalled();
});
