import '../../../test-support/jest/libsodiumBindings';

import { scrypt as referenceScrypt } from 'scrypt-js';

import { nodeCrypto } from '../../../test-support/node/crypto';
import vectors from '../../../test-support/vectors/crypto.json';
import { createCipher, DecryptionError } from '../../lib/crypto/cipher';
import { decodeBase64, encodeBase64, encodeUtf8 } from '../../lib/crypto/encoding';
import { deriveCredentials, deriveKey, KEY_BYTES } from '../../lib/crypto/keyDerivation';
import { buildVault, unwrapMasterKey } from '../../lib/vault/vaultFormat';
import { crypto } from '../crypto';

// Both modules mirror Node's API; scrypt also has its 32 MiB default limit and returns a Buffer.
jest.mock('react-native-quick-crypto', () => ({ scrypt: require('node:crypto').scrypt }));
jest.mock('expo-crypto', () => ({ getRandomValues: require('node:crypto').randomFillSync }));

beforeAll(() => nodeCrypto.sodium.ready);

function createVectorCipher(cryptoService) {
  return createCipher(cryptoService, decodeBase64(cryptoService, vectors.masterKey));
}

test.each(vectors.fields)('decrypts the vector for "$text"', (vector) => {
  const text = createVectorCipher(crypto).decryptText(vector.ciphertext, vector.associatedData);

  expect(text).toBe(vector.text);
});

test.each(vectors.fields)('encrypts "$text" to its vector, given the same nonce', (vector) => {
  const getRandomBytes = (byteCount) => decodeBase64(crypto, vector.ciphertext).slice(0, byteCount);
  const cipher = createVectorCipher({ ...crypto, getRandomBytes });

  const ciphertext = cipher.encryptText(vector.text, vector.associatedData);

  expect(ciphertext).toBe(vector.ciphertext);
});

test('encrypts only the bytes inside a subarray', () => {
  const bytes = Uint8Array.of(1, 2, 3, 4, 5).subarray(1, 4);

  const ciphertext = createVectorCipher(crypto).encryptBytes(bytes, 'image:1');

  expect([...createVectorCipher(nodeCrypto).decryptBytes(ciphertext, 'image:1')]).toEqual([
    2, 3, 4,
  ]);
});

test('rejects a ciphertext with other associated data', () => {
  const [front, back] = vectors.fields;
  const cipher = createVectorCipher(crypto);

  expect(() => cipher.decryptText(front.ciphertext, back.associatedData)).toThrow(DecryptionError);
});

test('unwraps the master key of the vault vector', async () => {
  const masterKey = await unwrapMasterKey(crypto, vectors.vault, vectors.encryptionPassword);

  expect(encodeBase64(crypto, masterKey)).toBe(vectors.masterKey);
});

test('builds a vault that the reference libsodium decrypts', async () => {
  const masterKey = crypto.getRandomBytes(KEY_BYTES);
  const password = vectors.encryptionPassword;

  const vault = await buildVault(crypto, { masterKey, password, version: 1 });

  expect(await unwrapMasterKey(nodeCrypto, vault, password)).toEqual(masterKey);
});

test('derives the sign-in secret of the vector', async () => {
  const credentials = await deriveCredentials(crypto, vectors.authSecret);

  expect(credentials.password).toBe(vectors.authSecret.expected);
});

test('derives the same plain Uint8Array as scrypt-js', async () => {
  const salt = encodeUtf8('sixteen byte salt').subarray(1);
  const expectedKey = await referenceScrypt(encodeUtf8('pass-1234'), salt, 2 ** 15, 8, 1, 32);

  const key = await deriveKey(crypto, 'pass-1234', salt);

  expect(key).toStrictEqual(expectedKey);
});
