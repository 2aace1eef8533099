import { AuthenticationType, supportedAuthenticationTypesAsync } from 'expo-local-authentication';
import * as SecureStore from 'expo-secure-store';
import { Platform } from 'react-native';

import { biometrics } from '../biometrics';

jest.mock('expo-secure-store', () =>
  require('../../../test-support/jest/secureStoreModule').createSecureStoreModule(),
);
jest.mock('expo-local-authentication', () => ({
  AuthenticationType: { FINGERPRINT: 1, FACIAL_RECOGNITION: 2 },
  supportedAuthenticationTypesAsync: jest.fn(),
}));

// The messages of expo-secure-store's Swift and Kotlin exceptions.
const { cancellationMessage, failureMessages } = Platform.select({
  ios: {
    cancellationMessage: 'User canceled the operation.',
    failureMessages: ['Authentication failed.', 'User interaction is not allowed.'],
  },
  android: {
    cancellationMessage: 'Could not Authenticate the user: User canceled the authentication.',
    failureMessages: [
      'Could not Authenticate the user: Lockout.',
      'Cannot display biometric prompt when the app is not in the foreground',
    ],
  },
});

test.each([
  ['FINGERPRINT', Platform.select({ ios: 'touchId', android: 'fingerprint' })],
  ['FACIAL_RECOGNITION', Platform.select({ ios: 'faceId', android: 'face' })],
])('the kind of a %s sensor is %s', async (typeName, expectedKind) => {
  supportedAuthenticationTypesAsync.mockResolvedValueOnce([AuthenticationType[typeName]]);

  expect(await biometrics.getKind()).toBe(expectedKind);
});

test('the kind is null without biometrics that can protect a key', async () => {
  SecureStore.canUseBiometricAuthentication.mockReturnValueOnce(false);

  expect(await biometrics.getKind()).toBeNull();
});

test('the key requires authentication and stays on this device', async () => {
  await biometrics.storeKey('key');

  expect(SecureStore.setItemAsync.mock.lastCall[2]).toMatchObject({
    requireAuthentication: true,
    keychainAccessible: SecureStore.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
  });
});

test('a stored key is read back', async () => {
  await biometrics.storeKey('key');

  expect(await biometrics.readKey()).toEqual({ key: 'key', isCancelled: false });
});

test('a deleted key reads as null', async () => {
  await biometrics.storeKey('key');

  await biometrics.deleteKey();

  expect(await biometrics.readKey()).toEqual({ key: null, isCancelled: false });
});

test('storeKey returns false after a cancelled prompt', async () => {
  SecureStore.setItemAsync.mockRejectedValueOnce(new Error(cancellationMessage));

  expect(await biometrics.storeKey('key')).toBe(false);
});

test('readKey reports a cancelled prompt', async () => {
  SecureStore.getItemAsync.mockRejectedValueOnce(new Error(cancellationMessage));

  expect(await biometrics.readKey()).toEqual({ key: null, isCancelled: true });
});

test.each(failureMessages)('readKey does not report a missing key after "%s"', async (message) => {
  SecureStore.getItemAsync.mockRejectedValueOnce(new Error(message));

  await expect(biometrics.readKey()).rejects.toThrow(message);
});
