import * as SecureStore from 'expo-secure-store';

const TOKEN_NAME = 'sessionToken';

// Readable while the phone is locked, because iOS can launch the app in the background then.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureStore = {
  readToken: () => SecureStore.getItemAsync(TOKEN_NAME, OPTIONS),
  writeToken: (token) => SecureStore.setItemAsync(TOKEN_NAME, token, OPTIONS),
  deleteToken: () => SecureStore.deleteItemAsync(TOKEN_NAME, OPTIONS),
};
