import { shuffle } from 'es-toolkit';

import { ATTEMPTS_BEFORE_ISSUE, recordFailedAttempt } from './attempts';
import { ApiError, hasStatus } from '../../api/errors';
import {
  CARD_IMAGES,
  dequeueFailedUnreferencedImages,
  getImageRow,
  isImageReferenced,
  listMissingImageIds,
} from '../../db/cardImages';
import { deleteQueueItems, listPendingRows, rejectQueueItem } from '../../db/syncQueue';
import { storeImageCiphertext } from '../cards/images';

// During an outage, a run must not send one request for each of thousands of images.
const MAX_FAILURES_PER_RUN = 5;

/** Returns the errors. The order is random, so that images that always fail cannot block others. */
async function transferImages(images, transferImage) {
  const errors = [];
  for (const image of shuffle(images)) {
    await transferImage(image).catch((error) => errors.push(error));
    if (errors.length === MAX_FAILURES_PER_RUN) break;
  }
  return errors;
}

async function uploadImage(runtime, { itemId, id, localPath }) {
  const { api, database, fileStore } = runtime;
  try {
    // Images are immutable, and edits and resyncs queue many that the server already has.
    if (!(await api.checkImage(id))) {
      await api.uploadImage(id, await fileStore.getUploadPart(localPath));
    }
  } catch (error) {
    if (hasStatus(error, 400, 413, 422)) {
      await database.runTransaction((transaction) =>
        rejectQueueItem(transaction, itemId, error.message),
      );
      return;
    }
    await recordFailedAttempt(runtime, [itemId]);
    throw error;
  }
  await database.runTransaction((transaction) => deleteQueueItems(transaction, [itemId]));
}

/** Uploads the queued images, then rejects with the first error if any must be retried. */
export async function uploadImages(runtime) {
  const images = await listPendingRows(runtime.database, CARD_IMAGES, 'upsert');
  const errors = await transferImages(images, (image) => uploadImage(runtime, image));
  // Removing an image from its card must resolve the sync issue that the image caused.
  await runtime.database.runTransaction((transaction) =>
    dequeueFailedUnreferencedImages(transaction, ATTEMPTS_BEFORE_ISSUE),
  );
  if (errors.length > 0) throw errors[0];
}

/** Returns false if the device that added the image has not uploaded it yet. */
export async function downloadImage(runtime, id) {
  const buffer = await runtime.api.downloadImage(id);
  if (!buffer) return false;
  await runtime.database.runTransaction(async (transaction) => {
    // A screen's request can end after the background download of the same image, or after a wipe.
    if ((await getImageRow(transaction, id)) || !(await isImageReferenced(transaction, id))) return;
    await storeImageCiphertext(runtime, transaction, id, new Uint8Array(buffer));
  });
  return true;
}

/** Downloads every available image, then rejects if any failed or is not on the server yet. */
export async function downloadImages(runtime) {
  let unavailableCount = 0;
  const errors = await transferImages(await listMissingImageIds(runtime.database), async (id) => {
    if (!(await downloadImage(runtime, id))) unavailableCount += 1;
  });
  if (errors.length > 0) throw errors[0];
  if (unavailableCount > 0) throw new ApiError(404, `${unavailableCount} images are not uploaded`);
}
