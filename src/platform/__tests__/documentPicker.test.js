import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { documentPicker } from '../documentPicker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

function createPickedFile() {
  const file = new File(Paths.cache, 'DocumentPicker', 'copy.csv');
  file.create({ intermediates: true, overwrite: true });
  file.write(Uint8Array.of(1, 2, 3, 4));
  getDocumentAsync.mockResolvedValue({
    canceled: false,
    assets: [{ name: 'Spanish.csv', uri: file.uri, size: null }],
  });
  return file;
}

test('the file has its original name and its actual size', async () => {
  createPickedFile();

  const file = await documentPicker.readPickedFile((pickedFile) => pickedFile);

  expect(file).toMatchObject({ name: 'Spanish.csv', size: 4 });
});

test('readBytes reads at an offset', async () => {
  createPickedFile();

  const bytes = await documentPicker.readPickedFile((file) => file.readBytes(1, 2));

  expect([...bytes]).toEqual([2, 3]);
});

test.each([
  ['succeeds', () => Promise.resolve()],
  ['fails', () => Promise.reject(new Error('Invalid file'))],
])('the copy is deleted when reading %s', async (_description, readFile) => {
  const file = createPickedFile();

  await Promise.allSettled([documentPicker.readPickedFile(readFile)]);

  expect(file.exists).toBe(false);
});

test('a cache copy is requested only on Android', async () => {
  createPickedFile();

  await documentPicker.readPickedFile(jest.fn());

  expect(getDocumentAsync.mock.lastCall[0].copyToCacheDirectory).toBe(Platform.OS === 'android');
});

test('closing the picker resolves with null', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await documentPicker.readPickedFile(jest.fn())).toBeNull();
});
