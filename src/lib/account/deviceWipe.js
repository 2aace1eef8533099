import { eraseDatabase } from '../../db/database';
import { logError } from '../logging';
import { refreshReminders } from '../reminders/reminders';

/** Deletes everything outside SQLite. A step that fails is repeated at the next signed-out start. */
export async function clearPlatformData(runtime) {
  const steps = [
    runtime.secureStore.deleteToken(),
    runtime.biometrics.deleteKey(),
    runtime.preferences.clearFlags(),
    runtime.fileStore.deleteAllImages(),
    runtime.fileStore.deleteTemporaryFiles(),
    refreshReminders(runtime),
  ];
  await Promise.all(steps.map((step) => step.catch(logError)));
}

export async function wipeDevice(runtime) {
  // A sync that is still running would write the old account's rows into the empty database.
  await runtime.syncEngine.stop();
  await eraseDatabase(runtime.database);
  await clearPlatformData(runtime);
  runtime.session.dispatch({ type: 'signedOut' });
}
