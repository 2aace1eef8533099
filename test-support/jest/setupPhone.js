import { runInThisContext } from 'node:vm';

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { expoConfig: require('../../app.json').expo, executionEnvironment: 'bare' },
}));

// The preset replaces these with mocks of native modules, but screen tests call the real server.
for (const name of ['fetch', 'FormData']) {
  Object.defineProperty(globalThis, name, { value: runInThisContext(name), writable: true });
}
