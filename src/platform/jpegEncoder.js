import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import { MAX_IMAGE_BYTES, MAX_IMAGE_WIDTH } from '../lib/cards/schemas';

const SAVE_OPTIONS = { format: SaveFormat.JPEG, compress: 0.8, base64: true };
const MAX_BASE64_LENGTH = Math.floor(MAX_IMAGE_BYTES / 3) * 4;
const SHRINK_FACTOR = 0.75;

/**
 * Returns the image at `uri` as a base64 JPEG within the size limits. Encoding from pixels drops
 * all metadata. The manipulator always writes a file, whose URI is passed to `deleteFile`.
 */
export async function encodeJpeg(uri, deleteFile) {
  const context = ImageManipulator.manipulate(uri);
  const original = await context.renderAsync();
  let width = Math.min(original.width, MAX_IMAGE_WIDTH);
  try {
    while (true) {
      const resized = await context.resize({ width }).renderAsync();
      const result = await resized.saveAsync(SAVE_OPTIONS);
      resized.release();
      deleteFile(result.uri);
      if (result.base64.length <= MAX_BASE64_LENGTH) return result.base64;
      width = Math.floor(width * SHRINK_FACTOR);
    }
  } finally {
    original.release();
    context.release();
  }
}
