import AsyncStorage from '@react-native-async-storage/async-storage';

import { preferences } from '../preferences';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

beforeEach(() => AsyncStorage.clear());

test('a flag that was never set is false', async () => {
  expect(await preferences.getFlag('biometricEnabled')).toBe(false);
});

test.each([true, false])('a flag set to %s is read back', async (value) => {
  await preferences.setFlag('biometricEnabled', value);

  expect(await preferences.getFlag('biometricEnabled')).toBe(value);
});

test('clearFlags removes the flags and no other key', async () => {
  await preferences.setFlag('biometricEnabled', true);
  await AsyncStorage.setItem('otherKey', 'value');

  await preferences.clearFlags();

  expect(await AsyncStorage.getAllKeys()).toEqual(['otherKey']);
});
