import { decodeBase64, decodeUtf8, encodeBase64, encodeUtf8 } from './encoding';

export const NONCE_BYTES = 24;
const TAG_BYTES = 16;
const PADDING_BLOCK_BYTES = 32;
const PADDING_MARKER = 0x80;

export class DecryptionError extends Error {
  name = 'DecryptionError';
}

/** Returns the result of `decrypt`, or null if it throws a DecryptionError. */
export function tryDecrypt(decrypt) {
  try {
    return decrypt();
  } catch (error) {
    if (error instanceof DecryptionError) return null;
    throw error;
  }
}

// Text is padded so that the length of a ciphertext does not identify a short answer.
function addPadding(bytes) {
  const blockCount = Math.floor(bytes.length / PADDING_BLOCK_BYTES) + 1;
  const paddedBytes = new Uint8Array(blockCount * PADDING_BLOCK_BYTES);
  paddedBytes.set(bytes);
  paddedBytes[bytes.length] = PADDING_MARKER;
  return paddedBytes;
}

function removePadding(paddedBytes) {
  const markerIndex = paddedBytes.findLastIndex((byte) => byte !== 0);
  if (paddedBytes[markerIndex] !== PADDING_MARKER) throw new DecryptionError('Invalid padding');
  return paddedBytes.subarray(0, markerIndex);
}

/**
 * XChaCha20-Poly1305 under `key`. A ciphertext is nonce + encrypted bytes + tag. `associatedData`
 * is a string that binds a ciphertext to one field of one row, so that it cannot be moved.
 */
export function createCipher(crypto, key) {
  const { sodium } = crypto;

  function encryptBytes(plaintext, associatedData) {
    const nonce = crypto.getRandomBytes(NONCE_BYTES);
    const body = sodium.crypto_aead_xchacha20poly1305_ietf_encrypt(
      plaintext,
      associatedData,
      null,
      nonce,
      key,
    );
    const ciphertext = new Uint8Array(NONCE_BYTES + body.length);
    ciphertext.set(nonce);
    ciphertext.set(body, NONCE_BYTES);
    return ciphertext;
  }

  function decryptBytes(ciphertext, associatedData) {
    // Native decrypt does not validate length; reject ciphertext under 40 bytes.
    if (ciphertext.length < NONCE_BYTES + TAG_BYTES) {
      throw new DecryptionError(`Ciphertext of ${associatedData} has ${ciphertext.length} bytes`);
    }
    const nonce = ciphertext.subarray(0, NONCE_BYTES);
    const body = ciphertext.subarray(NONCE_BYTES);
    try {
      return sodium.crypto_aead_xchacha20poly1305_ietf_decrypt(
        null,
        body,
        associatedData,
        nonce,
        key,
      );
    } catch (cause) {
      throw new DecryptionError(`Ciphertext of ${associatedData} is not authentic`, { cause });
    }
  }

  function encryptToBase64(plaintext, associatedData) {
    return encodeBase64(crypto, encryptBytes(plaintext, associatedData));
  }

  function decryptFromBase64(encodedCiphertext, associatedData) {
    let ciphertext;
    try {
      ciphertext = decodeBase64(crypto, encodedCiphertext);
    } catch (cause) {
      throw new DecryptionError(`Ciphertext of ${associatedData} is not base64`, { cause });
    }
    return decryptBytes(ciphertext, associatedData);
  }

  function encryptText(text, associatedData) {
    return encryptToBase64(addPadding(encodeUtf8(text)), associatedData);
  }

  function decryptText(encodedCiphertext, associatedData) {
    return decodeUtf8(removePadding(decryptFromBase64(encodedCiphertext, associatedData)));
  }

  return {
    encryptBytes,
    decryptBytes,
    encryptToBase64,
    decryptFromBase64,
    encryptText,
    decryptText,
  };
}
