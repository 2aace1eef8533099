/** The two cases in which a device must pull again from cursor 0. */
import { updateSyncState } from './syncState';
import { CARD_IMAGES, deleteUnreferencedImageRows } from '../../db/cardImages';
import { enqueueTable } from '../../db/syncQueue';
import { SYNCED_TABLES } from '../../db/tables';
import {
  confirmAllRows,
  deleteUnconfirmedRows,
  markAllRowsUnconfirmed,
} from '../../db/unconfirmedRows';

function restartPull(transaction, { purgeCursor, syncEpoch }, { isResyncing }) {
  return updateSyncState(transaction, {
    cursor: 0,
    purgeCursor,
    syncEpoch,
    isResyncing,
    isPullComplete: false,
  });
}

export function isServerRestored(syncState, page) {
  return syncState.syncEpoch !== null && page.syncEpoch !== syncState.syncEpoch;
}

/** Queues everything on the device, so that a restored server regains what its backup lacks. */
export async function startReupload(transaction, page) {
  for (const table of [...SYNCED_TABLES, CARD_IMAGES]) await enqueueTable(transaction, table);
  await confirmAllRows(transaction);
  await restartPull(transaction, page, { isResyncing: false });
}

/** Returns whether the server purged tombstones that this device had not pulled yet. */
export function hasMissedTombstones(syncState, page) {
  // Before its first pull, a device holds no row that the server could have purged.
  if (syncState.syncEpoch === null) return false;
  return page.purgeCursor !== syncState.purgeCursor && page.purgeCursor > syncState.cursor;
}

export async function startResync(transaction, page) {
  await markAllRowsUnconfirmed(transaction);
  await restartPull(transaction, page, { isResyncing: true });
}

/** After the last page, a row that is still unconfirmed was deleted and purged on the server. */
export async function finishResync(transaction) {
  await deleteUnconfirmedRows(transaction);
  // A card that outlived the purge may have lost its image on the server.
  await deleteUnreferencedImageRows(transaction);
  await enqueueTable(transaction, CARD_IMAGES);
  await updateSyncState(transaction, { isResyncing: false });
}
