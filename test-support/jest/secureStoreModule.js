/** A stand-in for expo-secure-store. As on a phone, each `keychainService` has its own entries. */
export function createSecureStoreModule() {
  const values = new Map();
  const buildEntryName = (key, options) => `${options?.keychainService}:${key}`;
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
    WHEN_PASSCODE_SET_THIS_DEVICE_ONLY: 3,
    canUseBiometricAuthentication: jest.fn(() => true),
    getItemAsync: jest.fn(async (key, options) => values.get(buildEntryName(key, options)) ?? null),
    setItemAsync: jest.fn(async (key, value, options) => {
      values.set(buildEntryName(key, options), value);
    }),
    deleteItemAsync: jest.fn(async (key, options) => {
      values.delete(buildEntryName(key, options));
    }),
  };
}
