import { compactDatabase, deleteAllRows } from '../../db/database';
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
  await deleteAllRows(runtime.database);
  // This needs free disk space, and its failure must not leave the key and the images behind.
  await compactDatabase(runtime.database).catch(logError);
  await clearPlatformData(runtime);
  runtime.session.dispatch({ type: 'signedOut' });
}
