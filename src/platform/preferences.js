import AsyncStorage from '@react-native-async-storage/async-storage';

/** Device-only flags. They are never synced and hold nothing private. */
export const preferences = {
  getFlag: async (name) => (await AsyncStorage.getItem(`flag:${name}`)) === 'true',
  setFlag: (name, value) => AsyncStorage.setItem(`flag:${name}`, String(value)),

  // AsyncStorage.clear() rejects on iOS when nothing has been stored yet.
  async clearFlags() {
    const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith('flag:'));
    for (const key of keys) await AsyncStorage.removeItem(key);
  },
};
