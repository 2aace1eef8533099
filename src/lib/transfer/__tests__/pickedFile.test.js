import { nodeCrypto } from '../../../../test-support/node/crypto';
import vectors from '../../../../test-support/vectors/crypto.json';
import { readImportFile } from '../pickedFile';
import { createByteSource, SLICE_BYTES } from '../slices';

function buildFile(name, content) {
  return { name, ...createByteSource(new Uint8Array(Buffer.from(content))) };
}

beforeAll(() => nodeCrypto.sodium.ready);

test.each([
  ['UTF-16', 'utf16', 'deck.txt', Buffer.from('\uFEFFa\tb', 'utf16le')],
  ['UTF-16 without a byte order mark', 'notUtf8', 'deck.txt', Buffer.from('a\tb', 'utf16le')],
  ['Latin-1', 'notUtf8', 'deck.csv', Buffer.from('coffee,café', 'latin1')],
  ['a workbook', 'spreadsheet', 'deck.XLSX', 'PK'],
  ['an Anki package', 'ankiPackage', 'deck.apkg', 'PK'],
  ['a blank file', 'empty', 'deck.csv', ' \n'],
  ['other JSON', 'damaged', 'deck.json', '[["a", "b"]]'],
])('%s is rejected as %s', async (_description, reason, name, content) => {
  const reading = readImportFile(nodeCrypto, buildFile(name, content));

  await expect(reading).rejects.toMatchObject({ reason });
});

test('a file of 101 MB is rejected unread', async () => {
  const file = { name: 'export.json', size: 101_000_000, readBytes: jest.fn() };

  const reading = readImportFile(nodeCrypto, file);

  await expect(reading).rejects.toMatchObject({ reason: 'fileTooLarge' });
  expect(file.readBytes).not.toHaveBeenCalled();
});

test('a text file of 21 MB is rejected', async () => {
  const file = { ...buildFile('deck.csv', 'a,b'), size: 21_000_000 };

  await expect(readImportFile(nodeCrypto, file)).rejects.toMatchObject({ reason: 'textTooLarge' });
});

test('an export of 90 MB is read in slices', async () => {
  const content = JSON.stringify({ ...vectors.export.file, ciphertext: 'A'.repeat(90_000_000) });
  const file = buildFile('export.json', content);
  const readBytes = jest.spyOn(file, 'readBytes');

  await readImportFile(nodeCrypto, file);

  expect(Math.max(...readBytes.mock.calls.map(([, length]) => length))).toBe(SLICE_BYTES);
});

test('JSON escapes in the ciphertext are decoded across slices', async () => {
  const content = JSON.stringify({ ...vectors.export.file, ciphertext: 'A+/+'.repeat(40_000) });
  const escapedContent = content.replaceAll('/', '\\/').replaceAll('+', '\\u002B');
  const expected = await readImportFile(nodeCrypto, buildFile('export.json', content));

  const { envelope } = await readImportFile(nodeCrypto, buildFile('export.json', escapedContent));

  expect(Buffer.compare(envelope.ciphertext, expected.envelope.ciphertext)).toBe(0);
});

test('a character is decoded across slices', async () => {
  const content = `a${'🦙'.repeat(SLICE_BYTES / 4)}`;

  const { text } = await readImportFile(nodeCrypto, buildFile('deck.csv', content));

  expect(text).toBe(content);
});

test('a renamed export is recognised by its content', async () => {
  const file = buildFile('attachment.bin', JSON.stringify(vectors.export.file));

  expect(await readImportFile(nodeCrypto, file)).toHaveProperty('envelope');
});

test('a file that starts with a cloze deletion is text', async () => {
  const file = buildFile('deck.txt', '{{c1::Lima}} is in Peru');

  expect(await readImportFile(nodeCrypto, file)).toHaveProperty('text');
});
