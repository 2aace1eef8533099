import { nodeCrypto as crypto } from '../../../../test-support/node/crypto';
import vectors from '../../../../test-support/vectors/crypto.json';
import { decodeBase64 } from '../../crypto/encoding';
import { buildVault, isKeyOfVault, unwrapMasterKey } from '../vaultFormat';

const { vault, encryptionPassword: password } = vectors;

let masterKey;

beforeAll(async () => {
  await crypto.sodium.ready;
  masterKey = decodeBase64(crypto, vectors.masterKey);
});

test('the password unwraps the master key of the vector', async () => {
  expect(await unwrapMasterKey(crypto, vault, password)).toEqual(masterKey);
});

test('a password typed with a combining tilde unwraps the master key', async () => {
  expect(await unwrapMasterKey(crypto, vault, 'man\u0303ana-flashcards')).toEqual(masterKey);
});

test('a wrong password unwraps nothing', async () => {
  expect(await unwrapMasterKey(crypto, vault, 'manana-flashcards')).toBeNull();
});

test.each([
  ['version', 2],
  ['kdfSalt', vectors.export.file.salt],
  ['wrappedMasterKey', vectors.fields[0].ciphertext],
])('the key check fails after a change to %s', (field, value) => {
  expect(isKeyOfVault(crypto, { ...vault, [field]: value }, masterKey)).toBe(false);
});

test('each vault gets a new salt', async () => {
  const firstVault = await buildVault(crypto, { masterKey, password, version: 1 });

  const secondVault = await buildVault(crypto, { masterKey, password, version: 1 });

  expect(secondVault.kdfSalt).not.toBe(firstVault.kdfSalt);
});
