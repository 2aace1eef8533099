import { ImageManipulator } from 'expo-image-manipulator';

import { MAX_IMAGE_BYTES } from '../../lib/cards/schemas';
import { encodeJpeg } from '../jpegEncoder';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const SOURCE_URI = 'file:///cache/ImagePicker/photo.heic';

/** Simulates a square image. Returns the saved files and the native objects not yet released. */
function simulateImage({ width, bytesPerPixel = 0.1, saveError }) {
  const savedFiles = [];
  const retainedObjects = new Set();
  let currentWidth = width;

  function createSharedObject(members) {
    retainedObjects.add(members);
    return { ...members, release: () => retainedObjects.delete(members) };
  }

  async function saveAsync({ format }) {
    if (saveError) throw saveError;
    const file = { uri: `file:///cache/${savedFiles.length}`, width: currentWidth, format };
    savedFiles.push(file);
    const byteCount = Math.round(currentWidth ** 2 * bytesPerPixel);
    return { ...file, base64: Buffer.alloc(byteCount).toString('base64') };
  }

  const context = createSharedObject({
    renderAsync: async () => createSharedObject({ width: currentWidth, saveAsync }),
    resize(size) {
      currentWidth = size.width;
      return context;
    },
  });
  ImageManipulator.manipulate.mockReturnValue(context);
  return { savedFiles, retainedObjects };
}

test.each([
  [4032, 1600],
  [800, 800],
])('an image %i pixels wide becomes a JPEG %i pixels wide', async (width, expectedWidth) => {
  const { savedFiles } = simulateImage({ width });

  await encodeJpeg(SOURCE_URI, jest.fn());

  expect(savedFiles).toMatchObject([{ width: expectedWidth, format: 'jpeg' }]);
});

test('an image shrinks until it is within the byte limit', async () => {
  simulateImage({ width: 4032, bytesPerPixel: 2 });

  const base64 = await encodeJpeg(SOURCE_URI, jest.fn());

  expect(Buffer.byteLength(base64, 'base64')).toBeLessThanOrEqual(MAX_IMAGE_BYTES);
});

test('the file of every attempt is deleted', async () => {
  const { savedFiles } = simulateImage({ width: 4032, bytesPerPixel: 2 });
  const deletedUris = [];

  await encodeJpeg(SOURCE_URI, (uri) => deletedUris.push(uri));

  expect(savedFiles).toHaveLength(3);
  expect(deletedUris).toEqual(savedFiles.map((file) => file.uri));
});

test('native bitmaps are released after a failed save', async () => {
  const saveError = new Error('No space left on device');
  const { retainedObjects } = simulateImage({ width: 4032, saveError });

  await expect(encodeJpeg(SOURCE_URI, jest.fn())).rejects.toBe(saveError);

  expect(retainedObjects.size).toBe(0);
});
