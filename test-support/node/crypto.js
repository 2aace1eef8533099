import { randomFillSync, randomUUID, scrypt } from 'node:crypto';
import { promisify } from 'node:util';

import sodium from 'libsodium-wrappers';

const scryptAsync = promisify(scrypt);

export const nodeCrypto = {
  sodium,
  generateUuid: () => randomUUID(),
  getRandomBytes: (byteCount) => randomFillSync(new Uint8Array(byteCount)),
  async scrypt(password, salt, keyLength, kdfParams) {
    const options = { ...kdfParams, maxmem: 64 * 1024 * 1024 };
    return new Uint8Array(await scryptAsync(password, salt, keyLength, options));
  },
};
