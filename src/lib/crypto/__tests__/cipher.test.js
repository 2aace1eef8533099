import * as fc from 'fast-check';

import { nodeCrypto } from '../../../../test-support/node/crypto';
import vectors from '../../../../test-support/vectors/crypto.json';
import { createCipher, DecryptionError, NONCE_BYTES } from '../cipher';
import { decodeBase64, encodeBase64, encodeUtf8 } from '../encoding';
import { KEY_BYTES } from '../keyDerivation';

const PROPERTY_OPTIONS = { seed: 20270108, numRuns: 300 };
const ASSOCIATED_DATA = 'card:1:front';

const textArbitrary = fc.string({ unit: 'binary', maxLength: 200, size: 'max' });

let masterKey;
let cipher;

beforeAll(async () => {
  await nodeCrypto.sodium.ready;
  masterKey = decodeBase64(nodeCrypto, vectors.masterKey);
  cipher = createCipher(nodeCrypto, masterKey);
});

function encryptAndDecrypt(text) {
  return cipher.decryptText(cipher.encryptText(text, ASSOCIATED_DATA), ASSOCIATED_DATA);
}

describe.each(vectors.fields)('reference field $text', ({ text, associatedData, ciphertext }) => {
  test('decryptText returns the text', () => {
    expect(cipher.decryptText(ciphertext, associatedData)).toBe(text);
  });

  test('encryptText with the same nonce returns the ciphertext', () => {
    const nonce = decodeBase64(nodeCrypto, ciphertext).slice(0, NONCE_BYTES);
    const fixedNonceCipher = createCipher(
      { ...nodeCrypto, getRandomBytes: () => nonce },
      masterKey,
    );

    expect(fixedNonceCipher.encryptText(text, associatedData)).toBe(ciphertext);
  });
});

test('any text survives encryption', () => {
  const property = fc.property(textArbitrary, (text) => {
    expect(encryptAndDecrypt(text)).toBe(text);
  });

  fc.assert(property, PROPERTY_OPTIONS);
});

test.each([
  ['a leading byte order mark', '\ufeffLima'],
  ['trailing zero bytes', 'Lima\0\0'],
  ['a last byte equal to the padding marker', 'À'],
])('text with %s survives encryption', (_description, text) => {
  expect(encryptAndDecrypt(text)).toBe(text);
});

test('a ciphertext with any bit flipped is rejected', () => {
  const property = fc.property(textArbitrary, fc.nat(), fc.nat(7), (text, byteIndex, bitIndex) => {
    const bytes = decodeBase64(nodeCrypto, cipher.encryptText(text, ASSOCIATED_DATA));

    bytes[byteIndex % bytes.length] ^= 1 << bitIndex;

    const ciphertext = encodeBase64(nodeCrypto, bytes);
    expect(() => cipher.decryptText(ciphertext, ASSOCIATED_DATA)).toThrow(DecryptionError);
  });

  fc.assert(property, PROPERTY_OPTIONS);
});

test('a ciphertext truncated to any length is rejected', () => {
  const property = fc.property(textArbitrary, fc.nat(), (text, length) => {
    const bytes = cipher.encryptBytes(encodeUtf8(text), ASSOCIATED_DATA);

    const truncatedBytes = bytes.slice(0, length % bytes.length);

    expect(() => cipher.decryptBytes(truncatedBytes, ASSOCIATED_DATA)).toThrow(DecryptionError);
  });

  fc.assert(property, PROPERTY_OPTIONS);
});

test('a ciphertext moved to any other row or field is rejected', () => {
  const locationArbitrary = fc
    .tuple(fc.constantFrom('card', 'deck'), fc.nat(2), fc.constantFrom('front', 'back', 'name'))
    .map((parts) => parts.join(':'));
  const pairArbitrary = fc.uniqueArray(locationArbitrary, { minLength: 2, maxLength: 2 });
  const property = fc.property(textArbitrary, pairArbitrary, (text, [source, destination]) => {
    const ciphertext = cipher.encryptText(text, source);

    expect(() => cipher.decryptText(ciphertext, destination)).toThrow(DecryptionError);
  });

  fc.assert(property, PROPERTY_OPTIONS);
});

test('another key cannot decrypt', () => {
  const otherCipher = createCipher(nodeCrypto, nodeCrypto.getRandomBytes(KEY_BYTES));

  const ciphertext = cipher.encryptText('Lima', ASSOCIATED_DATA);

  expect(() => otherCipher.decryptText(ciphertext, ASSOCIATED_DATA)).toThrow(DecryptionError);
});

test('a ciphertext that is not base64 is rejected', () => {
  expect(() => cipher.decryptText('not base64!', ASSOCIATED_DATA)).toThrow(DecryptionError);
});

test('text without padding is rejected', () => {
  const ciphertext = cipher.encryptToBase64(encodeUtf8('Lima'), ASSOCIATED_DATA);

  expect(() => cipher.decryptText(ciphertext, ASSOCIATED_DATA)).toThrow('Invalid padding');
});

test('each encryption of one text gives a different ciphertext', () => {
  const ciphertexts = Array.from({ length: 100 }, () =>
    cipher.encryptText('Lima', ASSOCIATED_DATA),
  );

  expect(new Set(ciphertexts).size).toBe(100);
});

test('short texts have ciphertexts of equal length', () => {
  const { length } = cipher.encryptText('x', ASSOCIATED_DATA);

  expect(cipher.encryptText('x'.repeat(31), ASSOCIATED_DATA)).toHaveLength(length);
});
