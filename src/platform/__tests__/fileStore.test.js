import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { fileStore } from '../fileStore';

const BYTES = Uint8Array.of(1, 2, 3);

function createFile(...pathParts) {
  const file = new File(...pathParts);
  file.create({ intermediates: true, overwrite: true });
  return file;
}

beforeEach(() => fileStore.deleteAllImages());

test('readImage returns the written bytes', async () => {
  const localPath = await fileStore.writeImage('a', BYTES);

  expect([...(await fileStore.readImage(localPath))]).toEqual([...BYTES]);
});

test('a local path is relative to the document directory', async () => {
  expect(await fileStore.writeImage('a', BYTES)).toBe('images/a');
});

test('listImages is empty before the first image', async () => {
  expect(await fileStore.listImages()).toEqual([]);
});

test('deleteImage keeps the other images', async () => {
  const deletedPath = await fileStore.writeImage('a', BYTES);
  const keptPath = await fileStore.writeImage('b', BYTES);

  await fileStore.deleteImage(deletedPath);

  expect(await fileStore.listImages()).toEqual([keptPath]);
});

test.each(['exports', 'DocumentPicker', 'ImagePicker', 'ImageManipulator'])(
  'deleteTemporaryFiles empties the cache directory %s',
  async (directoryName) => {
    const file = createFile(Paths.cache, directoryName, 'file');

    await fileStore.deleteTemporaryFiles();

    expect(file.exists).toBe(false);
  },
);

test('deleteTemporaryFiles empties the inbox only on iOS', async () => {
  const file = createFile(Paths.document.parentDirectory, 'tmp', 'app.example-Inbox', 'deck.csv');

  await fileStore.deleteTemporaryFiles();

  expect(file.exists).toBe(Platform.OS !== 'ios');
});

test('deleteTemporaryFiles keeps card images', async () => {
  const localPath = await fileStore.writeImage('a', BYTES);

  await fileStore.deleteTemporaryFiles();

  expect(await fileStore.listImages()).toEqual([localPath]);
});
