import * as SecureStore from 'expo-secure-store';

import { secureStore } from '../secureStore';

jest.mock('expo-secure-store', () =>
  require('../../../test-support/jest/secureStoreModule').createSecureStoreModule(),
);

test('a written token is read back', async () => {
  await secureStore.writeToken('token');

  expect(await secureStore.readToken()).toBe('token');
});

test('a deleted token reads as null', async () => {
  await secureStore.writeToken('token');

  await secureStore.deleteToken();

  expect(await secureStore.readToken()).toBeNull();
});

test('the token stays on this device and is readable in the background', async () => {
  await secureStore.writeToken('token');

  expect(SecureStore.setItemAsync).toHaveBeenLastCalledWith('sessionToken', 'token', {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});
