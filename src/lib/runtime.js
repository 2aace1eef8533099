import mitt from 'mitt';

import { createApi } from '../api/client';
import { openDatabase } from '../db/database';
import { expireSession, restoreSession } from './account/authentication';
import { createSession } from './account/sessionState';
import { startTokenRefresh } from './account/tokenRefresh';
import { combineCleanups } from './events';
import { logError } from './logging';
import { startReminderTriggers } from './reminders/reminders';
import { purgeLocalData } from './sync/localPurge';
import { createSyncEngine } from './sync/syncEngine';
import { startSyncTriggers } from './sync/syncTriggers';
import { startAutoLock } from './vault/locking';

/**
 * Returns the runtime: the entry's services, plus the database, the session, the API client, the
 * event emitter and the sync engine. Nothing runs in the background until startRuntime.
 */
export async function createRuntime(services) {
  await services.crypto.sodium.ready;
  const runtime = {
    ...services,
    database: await openDatabase(await services.openConnection()),
    session: createSession(),
    events: mitt(),
    /** Aborting `signal` fails every current and later request of the returned client. */
    createApi: (signal) =>
      createApi({
        apiUrl: services.apiUrl,
        fetch: services.fetch,
        signal,
        getToken: () => runtime.session.getState().token,
        onUnauthorized: () => expireSession(runtime),
      }),
  };
  runtime.api = runtime.createApi();
  runtime.syncEngine = createSyncEngine(runtime);
  await restoreSession(runtime);
  return runtime;
}

/** Starts all background work. Returns a function that stops it. */
export function startRuntime(runtime) {
  purgeLocalData(runtime).catch(logError);
  runtime.fileStore.deleteTemporaryFiles().catch(logError);
  runtime.screenProtection.enable().catch(logError);
  return combineCleanups([
    startAutoLock(runtime),
    startSyncTriggers(runtime),
    startReminderTriggers(runtime),
    startTokenRefresh(runtime),
    runtime.syncEngine.stop,
  ]);
}
