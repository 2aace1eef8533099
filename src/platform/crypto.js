import { getRandomValues, randomUUID } from 'expo-crypto';
import * as sodium from 'react-native-libsodium';
import { scrypt } from 'react-native-quick-crypto';

// N = 2^15 with r = 8 needs slightly more than the default limit of 32 MiB.
const SCRYPT_MAX_MEMORY_BYTES = 64 * 1024 * 1024;

export const crypto = {
  sodium,
  generateUuid: randomUUID,
  // expo-crypto's own getRandomBytes can fall back to Math.random in development.
  getRandomBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),

  scrypt(password, salt, keyLength, kdfParams) {
    const options = { ...kdfParams, maxmem: SCRYPT_MAX_MEMORY_BYTES };
    return new Promise((resolve, reject) => {
      // The result is copied because react-native-libsodium misreads a Buffer.
      scrypt(password, salt, keyLength, options, (error, key) =>
        error ? reject(error) : resolve(new Uint8Array(key)),
      );
    });
  },
};
