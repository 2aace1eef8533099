import { readDeviceState, writeDeviceState } from '../../db/deviceState';

const INITIAL_SYNC_STATE = {
  cursor: 0,
  // The values of the last pulled page. syncEpoch is null before the first pull.
  purgeCursor: 0,
  syncEpoch: null,
  // False between the pages of a pull, when a card's deck may not have arrived yet.
  isPullComplete: false,
  isResyncing: false,
  // Device time of the last complete sync.
  lastSyncedAt: null,
};

export async function readSyncState(database) {
  return { ...INITIAL_SYNC_STATE, ...(await readDeviceState(database, 'sync')) };
}

export async function updateSyncState(transaction, changes) {
  await writeDeviceState(transaction, 'sync', {
    ...(await readSyncState(transaction)),
    ...changes,
  });
}
