import {
  finishResync,
  hasMissedTombstones,
  isServerRestored,
  startResync,
  startReupload,
} from './resync';
import { readSyncState, updateSyncState } from './syncState';
import { SETTINGS_ID } from '../../db/settings';
import { savePulledRows } from '../../db/syncedRows';
import { CARDS, DECKS, REVIEW_LOGS, SETTINGS } from '../../db/tables';
import { confirmRows } from '../../db/unconfirmedRows';
import { reconcileVault } from '../vault/vaultUpdates';

function listChangedTables({ decks, cards, reviewLogs, settings }) {
  return [
    { table: DECKS, rows: decks },
    { table: CARDS, rows: cards },
    { table: REVIEW_LOGS, rows: reviewLogs },
    { table: SETTINGS, rows: settings ? [{ ...settings, id: SETTINGS_ID }] : [] },
  ].filter(({ rows }) => rows.length > 0);
}

/** The rows and the cursor commit together, so an interrupted pull resumes without a gap. */
async function applyPage(transaction, page, { isResyncing }) {
  for (const { table, rows } of listChangedTables(page)) {
    await savePulledRows(transaction, table, rows);
    if (isResyncing) await confirmRows(transaction, table, rows);
  }
  const { cursor, purgeCursor, syncEpoch, hasMore } = page;
  await updateSyncState(transaction, { cursor, purgeCursor, syncEpoch, isPullComplete: !hasMore });
  if (isResyncing && !hasMore) await finishResync(transaction);
}

/** Returns whether another page follows. */
async function pullPage(runtime) {
  const { api, database, events } = runtime;
  const syncState = await readSyncState(database);
  const page = await api.pullChanges(syncState.cursor);

  if (isServerRestored(syncState, page)) {
    await database.runTransaction((transaction) => startReupload(transaction, page));
    return true;
  }
  if (hasMissedTombstones(syncState, page)) {
    await database.runTransaction((transaction) => startResync(transaction, page));
    return true;
  }

  // Before the cursor advances: afterwards a fast-forward could skip the pull that repeats this.
  await reconcileVault(runtime, page.vaultVersion);
  await database.runTransaction((transaction) => applyPage(transaction, page, syncState));
  if (syncState.isResyncing || listChangedTables(page).length > 0) events.emit('remoteChange');
  return page.hasMore;
}

export async function pullChanges(runtime) {
  let hasMore = true;
  while (hasMore) hasMore = await pullPage(runtime);
}
