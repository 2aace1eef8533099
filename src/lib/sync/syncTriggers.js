import { debounce } from 'es-toolkit';

import { combineCleanups, subscribeToEvent } from '../events';
import { logError } from '../logging';
import { recoverDecksIfUnlocked } from './deckRecovery';
import { connectLiveUpdates } from './liveUpdates';
import { canSync } from '../account/sessionState';

export const WRITE_DEBOUNCE_MS = 2000;

/** Holds a WebSocket while the engine is started, the device online and the app in the foreground. */
function startLiveUpdates(runtime) {
  const { session, syncEngine } = runtime;
  let closeSocket = null;

  function updateSocket() {
    const { isStarted, isOnline } = syncEngine.status.getState();
    if (isStarted && isOnline && !session.getState().isInBackground) {
      closeSocket ??= connectLiveUpdates(runtime, {
        onCursor: (cursor) => syncEngine.syncToCursor(cursor).catch(logError),
        // The 401 of this sync ends the session.
        onRejected: syncEngine.syncNow,
      });
    } else {
      closeSocket?.();
      closeSocket = null;
    }
  }

  return combineCleanups([
    session.subscribe(updateSocket),
    syncEngine.status.subscribe(updateSocket),
    () => closeSocket?.(),
  ]);
}

/** Starts the sync engine and connects it to its triggers. Returns a function that disconnects it. */
export function startSyncTriggers(runtime) {
  const { appState, connectivity, events, session, syncEngine } = runtime;
  const syncAfterWrite = debounce(
    () => syncEngine.syncPendingRows().catch(logError),
    WRITE_DEBOUNCE_MS,
  );

  function handleSessionChange(state, previousState) {
    if (canSync(state) && !canSync(previousState)) syncEngine.start();
    if (!canSync(state) && canSync(previousState)) syncEngine.stop();
    if (state.store && !previousState.store) recoverDecksIfUnlocked(runtime).catch(logError);
  }

  // Timers stop in the background, so a debounced write is pushed before that.
  function handleAppStateChange(isForeground) {
    if (isForeground) syncEngine.syncNow();
    else syncAfterWrite.flush();
  }

  const stopTriggers = combineCleanups([
    session.subscribe(handleSessionChange),
    connectivity.subscribe(syncEngine.setOnline),
    appState.subscribe(handleAppStateChange),
    subscribeToEvent(events, 'localChange', syncAfterWrite),
    subscribeToEvent(events, 'remoteChange', syncEngine.downloadImages),
    startLiveUpdates(runtime),
    syncAfterWrite.cancel,
  ]);
  syncEngine.start();
  return stopTriggers;
}
