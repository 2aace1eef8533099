/**
 * Events of `runtime.events`:
 * - localChange: a write on this device finished; the payload is its subject (see commitChange)
 * - remoteChange: pulled rows committed
 * - studyEnd: a study session finished or was closed
 */

/** Returns a function that unsubscribes. */
export function subscribeToEvent(events, type, listener) {
  events.on(type, listener);
  return () => events.off(type, listener);
}

export function combineCleanups(cleanups) {
  return () => cleanups.forEach((cleanup) => cleanup());
}
