import { buildIsQueuedCondition } from './syncQueue';

export const CARD_IMAGES = {
  name: 'card_images',
  entity: 'image',
  columns: ['id', 'localPath', 'byteSize'],
};

export function getImageRow(database, id) {
  return database.queryRow('SELECT * FROM card_images WHERE id = ?', [id]);
}

export function insertImageRow(transaction, { id, localPath, byteSize }) {
  return transaction.runStatement('REPLACE INTO card_images VALUES (?, ?, ?)', [
    id,
    localPath,
    byteSize,
  ]);
}

export async function listImagePaths(database) {
  const rows = await database.queryRows('SELECT localPath FROM card_images');
  return rows.map((row) => row.localPath);
}

/** Returns the ids of the images that a card references and this device does not have. */
export async function listMissingImageIds(database) {
  const rows = await database.queryRows(
    `SELECT DISTINCT imageId FROM cards
     WHERE imageId IS NOT NULL AND imageId NOT IN (SELECT id FROM card_images)`,
  );
  return rows.map((row) => row.imageId);
}

export async function isImageReferenced(database, id) {
  return (await database.queryRow('SELECT 1 FROM cards WHERE imageId = ? LIMIT 1', [id])) !== null;
}

/** Dequeues the images that no card references, if rejected or attempted `minAttemptCount` times. */
export function dequeueFailedUnreferencedImages(transaction, minAttemptCount) {
  return transaction.runStatement(
    `DELETE FROM sync_queue
     WHERE entity = ? AND (lastError IS NOT NULL OR attempts >= ?)
       AND NOT EXISTS (SELECT 1 FROM cards WHERE imageId = entityId)`,
    [CARD_IMAGES.entity, minAttemptCount],
  );
}

/** Keeps queued images, because another device's version of a card may reference them. */
export function deleteUnreferencedImageRows(transaction) {
  return transaction.runStatement(
    `DELETE FROM card_images
     WHERE NOT EXISTS (SELECT 1 FROM cards WHERE imageId = card_images.id)
       AND NOT ${buildIsQueuedCondition(CARD_IMAGES)}`,
  );
}

/** Deletes the rows at `localPaths`, except those of images that are not uploaded yet. */
export function deleteUploadedImageRows(transaction, localPaths) {
  return transaction.runStatement(
    `DELETE FROM card_images
     WHERE localPath IN (SELECT value FROM json_each(?))
       AND NOT ${buildIsQueuedCondition(CARD_IMAGES)}`,
    [JSON.stringify(localPaths)],
  );
}
