import { createCipher, tryDecrypt } from '../crypto/cipher';
import { decodeBase64, encodeBase64, encodeUtf8 } from '../crypto/encoding';
import { deriveKey, KDF_PARAMS, SALT_BYTES } from '../crypto/keyDerivation';

const MASTER_KEY_ASSOCIATED_DATA = 'vault:masterKey';
const KEY_CHECK_TEXT = 'hushcards';

// Authenticates the other fields, so that a server cannot present an old vault as a newer one.
function buildKeyCheckAssociatedData({ version, kdfSalt, wrappedMasterKey }) {
  return `vault:keyCheck:${version}:${kdfSalt}:${wrappedMasterKey}`;
}

/** Returns a vault that holds `masterKey` under `password`, with a new salt. */
export async function buildVault(crypto, { masterKey, password, version }) {
  const salt = crypto.getRandomBytes(SALT_BYTES);
  const passwordCipher = createCipher(crypto, await deriveKey(crypto, password, salt));
  const fields = {
    kdfSalt: encodeBase64(crypto, salt),
    kdfParams: KDF_PARAMS,
    wrappedMasterKey: passwordCipher.encryptToBase64(masterKey, MASTER_KEY_ASSOCIATED_DATA),
    version,
  };
  const keyCheck = createCipher(crypto, masterKey).encryptToBase64(
    encodeUtf8(KEY_CHECK_TEXT),
    buildKeyCheckAssociatedData(fields),
  );
  return { ...fields, keyCheck };
}

export function isKeyOfVault(crypto, vault, masterKey) {
  const cipher = createCipher(crypto, masterKey);
  const associatedData = buildKeyCheckAssociatedData(vault);
  return tryDecrypt(() => cipher.decryptFromBase64(vault.keyCheck, associatedData)) !== null;
}

/** Returns the master key, or null if `password` is wrong. */
export async function unwrapMasterKey(crypto, vault, password) {
  const salt = decodeBase64(crypto, vault.kdfSalt);
  const cipher = createCipher(crypto, await deriveKey(crypto, password, salt, vault.kdfParams));
  const masterKey = tryDecrypt(() =>
    cipher.decryptFromBase64(vault.wrappedMasterKey, MASTER_KEY_ASSOCIATED_DATA),
  );
  return masterKey && isKeyOfVault(crypto, vault, masterKey) ? masterKey : null;
}
