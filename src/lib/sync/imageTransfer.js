import { ApiError, hasStatus } from '../../api/errors';
import { CARD_IMAGES, getImageRow, listMissingImageIds } from '../../db/cardImages';
import {
  deleteQueueItems,
  listPendingRows,
  recordFailedAttempt,
  rejectQueueItem,
} from '../../db/syncQueue';
import { storeImageCiphertext } from '../cards/images';

async function uploadImage({ api, database, fileStore }, { itemId, id, localPath }) {
  try {
    // Images are immutable, and edits and resyncs queue many that the server already has.
    if (!(await api.checkImage(id)))
      await api.uploadImage(id, await fileStore.getUploadPart(localPath));
  } catch (error) {
    if (hasStatus(error, 400, 413, 422)) {
      await database.runTransaction((transaction) =>
        rejectQueueItem(transaction, itemId, error.message),
      );
      return;
    }
    await database.runTransaction((transaction) => recordFailedAttempt(transaction, [itemId]));
    throw error;
  }
  await database.runTransaction((transaction) => deleteQueueItems(transaction, [itemId]));
}

export async function uploadImages(runtime) {
  while (true) {
    const [image] = await listPendingRows(runtime.database, CARD_IMAGES, 'upsert', 1);
    if (!image) return;
    await uploadImage(runtime, image);
  }
}

/** Returns false if the device that added the image has not uploaded it yet. */
export async function downloadImage(runtime, id) {
  const buffer = await runtime.api.downloadImage(id);
  if (!buffer) return false;
  await runtime.database.runTransaction(async (transaction) => {
    // The background download and a screen can request the same image.
    if (await getImageRow(transaction, id)) return;
    await storeImageCiphertext(runtime, transaction, id, new Uint8Array(buffer));
  });
  return true;
}

/** Downloads every available image, then rejects with a 404 if any is not on the server yet. */
export async function downloadImages(runtime) {
  let unavailableCount = 0;
  for (const id of await listMissingImageIds(runtime.database)) {
    if (!(await downloadImage(runtime, id))) unavailableCount += 1;
  }
  if (unavailableCount > 0) throw new ApiError(404, `${unavailableCount} images are not uploaded`);
}
