import { millisecondsInDay } from 'date-fns/constants';
import { difference } from 'es-toolkit';

import {
  deleteUnreferencedImageRows,
  deleteUploadedImageRows,
  listImagePaths,
} from '../../db/cardImages';
import { deleteSyncedTombstones } from '../../db/syncedRows';

const TOMBSTONE_RETENTION_MS = 30 * millisecondsInDay;

/** Deletes old synced tombstones, and the images that no card references. */
export async function purgeLocalData({ database, fileStore, clock }) {
  await database.runTransaction(async (transaction) => {
    await deleteSyncedTombstones(transaction, clock.now() - TOMBSTONE_RETENTION_MS);
    await deleteUnreferencedImageRows(transaction);
  });
  // Image files are written inside transactions, so none is between file and row during this one.
  await database.runTransaction(async (transaction) => {
    const filePaths = await fileStore.listImages();
    const rowPaths = await listImagePaths(transaction);
    for (const localPath of difference(filePaths, rowPaths)) await fileStore.deleteImage(localPath);
    // Without its row, an image whose file is lost is downloaded again.
    await deleteUploadedImageRows(transaction, difference(rowPaths, filePaths));
  });
}
