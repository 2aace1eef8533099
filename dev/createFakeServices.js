import { createFakeBiometrics } from './fakeBiometrics';
import { createFakeNotifier } from './fakeNotifier';

const TOKEN_NAME = 'secure:sessionToken';

function createFakeBackgroundTask() {
  const backgroundTask = {
    isEnabled: false,
    operation: null,
    define(operation) {
      backgroundTask.operation = operation;
    },
    async setEnabled(isEnabled) {
      backgroundTask.isEnabled = isEnabled;
    },
  };
  return backgroundTask;
}

async function doNothing() {}

/**
 * The stand-ins that the browser preview and Node share.
 *
 * @param storage An object with the methods of Web Storage, which stands in for the keychain.
 */
export function createFakeServices(storage) {
  return {
    backgroundTask: createFakeBackgroundTask(),
    biometrics: createFakeBiometrics(storage),
    haptics: { playImpact: doNothing, playSelection: doNothing, playSuccess: doNothing },
    notifier: createFakeNotifier(),
    openSystemSettings: doNothing,
    screenProtection: { enable: doNothing },
    secureStore: {
      readToken: async () => storage.getItem(TOKEN_NAME),
      writeToken: async (token) => storage.setItem(TOKEN_NAME, token),
      deleteToken: async () => storage.removeItem(TOKEN_NAME),
    },
  };
}
