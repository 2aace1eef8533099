import sodium from 'libsodium-wrappers';
import { scrypt } from 'scrypt-js';

export const crypto = {
  sodium,
  generateUuid: () => window.crypto.randomUUID(),
  getRandomBytes: (byteCount) => window.crypto.getRandomValues(new Uint8Array(byteCount)),
  scrypt: (password, salt, keyLength, { N, r, p }) => scrypt(password, salt, N, r, p, keyLength),
};
