import { createCardStore } from '../cards/store';
import { logError } from '../logging';
import { verifyEncryptionPassword } from './encryptionPassword';
import { discardUnsavedInput, persistUnsavedInput } from './unsavedInput';

export const AUTO_LOCK_MS = 5 * 60_000;

export async function unlockWithPassword(runtime, password) {
  const masterKey = await verifyEncryptionPassword(runtime, password);
  runtime.session.dispatch({ type: 'unlocked', store: createCardStore(runtime, masterKey) });
}

/** Drops the master key synchronously. The promise resolves once unsaved input is stored. */
export async function lockVault({ session }, { isManual = false } = {}) {
  const { store } = session.getState();
  if (!store) return;
  const persistence = persistUnsavedInput(store).catch(logError);
  session.dispatch({ type: 'locked', isManual });
  await persistence;
}

/** Locks after AUTO_LOCK_MS in the background. Returns a function that stops watching. */
export function startAutoLock(runtime) {
  const { appState, clock, session } = runtime;
  let backgroundedAt = clock.now();

  function handleBackground() {
    backgroundedAt = clock.now();
    session.dispatch({ type: 'backgrounded' });
    // The system can end a background process without notice.
    const { store } = session.getState();
    if (store) persistUnsavedInput(store).catch(logError);
  }

  function handleForeground() {
    const elapsedMs = clock.now() - backgroundedAt;
    const { store } = session.getState();
    // A negative duration means that the clock was set backwards.
    if (elapsedMs < 0 || elapsedMs >= AUTO_LOCK_MS) lockVault(runtime);
    else if (store) discardUnsavedInput(store).catch(logError);
    // Dispatched last: the privacy cover must stay until the lock has been decided.
    session.dispatch({ type: 'foregrounded' });
  }

  return appState.subscribe((isForeground) => {
    if (isForeground) handleForeground();
    else handleBackground();
  });
}
