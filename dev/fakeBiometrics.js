const KEY_NAME = 'secure:masterKey';

/** @param storage An object with the methods of Web Storage. */
export function createFakeBiometrics(storage) {
  const biometrics = {
    kind: 'fingerprint',
    isPromptCancelled: false,
    promptError: null,
    promptCount: 0,

    getKind: async () => biometrics.kind,
    async storeKey(key) {
      if (biometrics.promptError) throw biometrics.promptError;
      if (biometrics.isPromptCancelled) return false;
      storage.setItem(KEY_NAME, key);
      return true;
    },
    async readKey() {
      biometrics.promptCount += 1;
      if (biometrics.promptError) throw biometrics.promptError;
      const isCancelled = biometrics.isPromptCancelled;
      return { key: isCancelled ? null : storage.getItem(KEY_NAME), isCancelled };
    },
    deleteKey: async () => storage.removeItem(KEY_NAME),
    // The system invalidates the entry when a new fingerprint or face is enrolled.
    simulateEnrollment: () => storage.removeItem(KEY_NAME),
  };
  return biometrics;
}
