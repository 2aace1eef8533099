import { millisecondsInDay } from 'date-fns/constants';
import { difference } from 'es-toolkit';

import { deleteUnreferencedImageRows, listImagePaths } from '../../db/cardImages';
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
    const orphanPaths = difference(await fileStore.listImages(), await listImagePaths(transaction));
    for (const localPath of orphanPaths) await fileStore.deleteImage(localPath);
  });
}
