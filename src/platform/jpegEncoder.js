import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import { MAX_IMAGE_BYTES, MAX_IMAGE_WIDTH } from '../lib/cards/schemas';

const SAVE_OPTIONS = { format: SaveFormat.JPEG, compress: 0.8, base64: true };
const MAX_BASE64_LENGTH = Math.floor(MAX_IMAGE_BYTES / 3) * 4;
const SHRINK_FACTOR = 0.75;

async function readWidth(context) {
  const image = await context.renderAsync();
  const { width } = image;
  image.release();
  return width;
}

async function saveJpeg(context) {
  const image = await context.renderAsync();
  try {
    return await image.saveAsync(SAVE_OPTIONS);
  } finally {
    image.release();
  }
}

/**
 * Returns the image at `uri` as a base64 JPEG within the size limits. Encoding from pixels drops
 * all metadata. The manipulator always writes a file, whose URI is passed to `deleteFile`.
 */
export async function encodeJpeg(uri, deleteFile) {
  const context = ImageManipulator.manipulate(uri);
  try {
    let width = Math.min(await readWidth(context), MAX_IMAGE_WIDTH);
    while (true) {
      // Each resize scales the previous result. On iOS, reset() would drop the EXIF rotation.
      const result = await saveJpeg(context.resize({ width }));
      deleteFile(result.uri);
      if (result.base64.length <= MAX_BASE64_LENGTH) return result.base64;
      width = Math.floor(width * SHRINK_FACTOR);
    }
  } finally {
    context.release();
  }
}
