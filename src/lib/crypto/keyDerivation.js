import { encodeBase64, encodeUtf8 } from './encoding';

export const KDF_PARAMS = { N: 2 ** 15, r: 8, p: 1 };
export const KEY_BYTES = 32;
export const SALT_BYTES = 16;

export function isSupportedKdfParams(kdfParams) {
  return Object.entries(KDF_PARAMS).every(([name, value]) => kdfParams?.[name] === value);
}

/**
 * `kdfParams` can come from a server or a file. Lower values would weaken the key and higher ones
 * would exhaust memory, so only KDF_PARAMS is accepted.
 */
export async function deriveKey(crypto, password, salt, kdfParams = KDF_PARAMS) {
  if (!isSupportedKdfParams(kdfParams)) {
    throw new RangeError(`Unsupported kdfParams: ${JSON.stringify(kdfParams)}`);
  }
  return crypto.scrypt(encodeUtf8(password.normalize('NFKC')), salt, KEY_BYTES, KDF_PARAMS);
}

/** Returns the API's credentials, whose `password` is a secret derived from the account password. */
export async function deriveCredentials(crypto, { email, password }) {
  const normalizedEmail = email.trim().toLowerCase();
  const secret = await deriveKey(crypto, password, encodeUtf8(`hushcards:auth:${normalizedEmail}`));
  return { email: normalizedEmail, password: encodeBase64(crypto, secret) };
}
