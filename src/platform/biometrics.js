import { AuthenticationType, supportedAuthenticationTypesAsync } from 'expo-local-authentication';
import * as SecureStore from 'expo-secure-store';
import { Platform } from 'react-native';

const KEY_NAME = 'masterKey';

// The secure store shows the prompt itself, so an unlock needs exactly one.
const OPTIONS = {
  keychainService: 'biometric-unlock',
  keychainAccessible: SecureStore.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
  requireAuthentication: true,
  authenticationPrompt: 'Unlock Hushcards',
};

// Neither platform gives a cancelled prompt an error code of its own.
function isCancellation(error) {
  return /cancel/i.test(error.message);
}

export const biometrics = {
  /** @returns {Promise<'faceId' | 'touchId' | 'fingerprint' | 'face' | null>} */
  async getKind() {
    if (!SecureStore.canUseBiometricAuthentication()) return null;
    const types = await supportedAuthenticationTypesAsync();
    const hasFingerprint = types.includes(AuthenticationType.FINGERPRINT);
    if (Platform.OS === 'ios') return hasFingerprint ? 'touchId' : 'faceId';
    return hasFingerprint ? 'fingerprint' : 'face';
  },

  /** Returns false if the prompt is cancelled. */
  async storeKey(key) {
    // iOS would update an existing entry in place, still bound to the biometrics enrolled earlier.
    await biometrics.deleteKey();
    try {
      await SecureStore.setItemAsync(KEY_NAME, key, OPTIONS);
      return true;
    } catch (error) {
      if (isCancellation(error)) return false;
      throw error;
    }
  },

  /**
   * `key` is null after a change to the enrolled biometrics. Rejects if the prompt fails, as after a
   * lockout or a failed match; the entry is then still valid.
   */
  async readKey() {
    try {
      return { key: await SecureStore.getItemAsync(KEY_NAME, OPTIONS), isCancelled: false };
    } catch (error) {
      if (isCancellation(error)) return { key: null, isCancelled: true };
      throw error;
    }
  },

  deleteKey: () => SecureStore.deleteItemAsync(KEY_NAME, OPTIONS),
};
