/**
 * Defines the functions that react-native-libsodium's C++ module installs, with the same argument
 * checks, so that its JavaScript wrapper runs as it does on a phone. Import this before the wrapper.
 */
import { types } from 'node:util';

import { NativeModules } from 'react-native';

import { nodeCrypto } from '../node/crypto';

const { sodium } = nodeCrypto;

// Native code reads the whole ArrayBuffer and knows nothing of a view's offset or length.
function readBytes(arrayBuffer) {
  if (!types.isArrayBuffer(arrayBuffer)) throw new TypeError('Argument must be an ArrayBuffer');
  return new Uint8Array(arrayBuffer);
}

const BINDINGS = {
  jsi_to_base64: (value, variant) => sodium.to_base64(readBytes(value), variant),
  jsi_from_base64_to_arraybuffer: (text, variant) => sodium.from_base64(text, variant).buffer,
  jsi_crypto_aead_xchacha20poly1305_ietf_encrypt: (message, associatedData, nonce, key) =>
    sodium.crypto_aead_xchacha20poly1305_ietf_encrypt(
      readBytes(message),
      associatedData,
      null,
      readBytes(nonce),
      readBytes(key),
    ).buffer,
  jsi_crypto_aead_xchacha20poly1305_ietf_decrypt: (ciphertext, associatedData, nonce, key) =>
    sodium.crypto_aead_xchacha20poly1305_ietf_decrypt(
      null,
      readBytes(ciphertext),
      associatedData,
      readBytes(nonce),
      readBytes(key),
    ).buffer,
};

NativeModules.Libsodium = { install: () => Object.assign(globalThis, BINDINGS) };
