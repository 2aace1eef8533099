import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { EXPORT_DIRECTORY_NAME, fileStore } from '../fileStore';
import { sharing } from '../sharing';

jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

/** Returns the file that the share sheet received. */
async function shareTestFile() {
  await sharing.shareJsonFile('export.json', async (writeBytes) => {
    await writeBytes(Uint8Array.of(1, 2));
    await writeBytes(Uint8Array.of(3));
  });
  return new File(shareAsync.mock.lastCall[0]);
}

beforeEach(async () => {
  jest.useFakeTimers();
  shareAsync.mockReset();
  await fileStore.deleteTemporaryFiles();
});

afterEach(() => jest.useRealTimers());

test('the share sheet receives the complete file', async () => {
  shareAsync.mockImplementation((uri) => [...new File(uri).bytesSync()]);

  await shareTestFile();

  expect(shareAsync).toHaveReturnedWith([1, 2, 3]);
});

test('the file outlives the share sheet only on Android', async () => {
  const file = await shareTestFile();

  expect(file.exists).toBe(Platform.OS === 'android');
});

test('the file is deleted within 30 minutes', async () => {
  const file = await shareTestFile();

  await jest.advanceTimersByTimeAsync(30 * 60_000);

  expect(file.exists).toBe(false);
});

test('two files of the same name have different paths', async () => {
  const firstFile = await shareTestFile();

  const secondFile = await shareTestFile();

  expect(secondFile.uri).not.toBe(firstFile.uri);
});

test('a failed write leaves no file', async () => {
  const writeContent = () => Promise.reject(new Error('ENOSPC'));

  await expect(sharing.shareJsonFile('export.json', writeContent)).rejects.toThrow('ENOSPC');

  expect(new Directory(Paths.cache, EXPORT_DIRECTORY_NAME).list()).toEqual([]);
});
