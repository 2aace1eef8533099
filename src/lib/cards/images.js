import { generateRowId } from './rowIds';
import { MAX_IMAGE_BYTES } from './schemas';
import { CARD_IMAGES, getImageRow, insertImageRow } from '../../db/cardImages';
import { enqueueRows } from '../../db/syncQueue';
import { decodeBase64, encodeBase64 } from '../crypto/encoding';

/** The file is written before its row commits. A file without a row is deleted at the next start. */
export async function storeImageCiphertext({ fileStore }, transaction, id, ciphertext) {
  const localPath = await fileStore.writeImage(id, ciphertext);
  await insertImageRow(transaction, { id, localPath, byteSize: ciphertext.length });
}

async function insertImage(store, transaction, base64) {
  const jpegBytes = decodeBase64(store.crypto, base64);
  if (jpegBytes.length > MAX_IMAGE_BYTES) {
    throw new RangeError(`Image has ${jpegBytes.length} bytes; the limit is ${MAX_IMAGE_BYTES}`);
  }
  const id = generateRowId(store.crypto, store.clock.now());
  const ciphertext = store.cipher.encryptBytes(jpegBytes, `image:${id}`);
  await storeImageCiphertext(store, transaction, id, ciphertext);
  return id;
}

/**
 * Returns the `imageId` for a card that is being saved, and queues the upload. An existing image is
 * queued too, because the server may have purged it while this device was offline.
 *
 * @param {{base64: string} | {id: string} | null} [image] A new JPEG, an existing image, or none.
 */
export async function attachImage(store, transaction, image) {
  if (!image) return null;
  const id = image.id ?? (await insertImage(store, transaction, image.base64));
  if (await getImageRow(transaction, id)) {
    await enqueueRows(transaction, CARD_IMAGES.entity, [{ id }]);
  }
  return id;
}

/** Returns the JPEG as base64, or null if it has not been downloaded yet. */
export async function readImage(store, id) {
  const row = await getImageRow(store.database, id);
  if (!row) return null;
  const ciphertext = await store.fileStore.readImage(row.localPath);
  return encodeBase64(store.crypto, store.cipher.decryptBytes(ciphertext, `image:${id}`));
}
