import { signIn } from './authentication';
import { wipeDevice } from './deviceWipe';
import { ignoreRequestError } from '../../api/errors';
import { summarizeQueue } from '../../db/syncQueue';

/** Syncs once and returns the number of changes that signing out would lose. */
export async function syncBeforeSignOut({ syncEngine, database }) {
  await syncEngine.syncNow();
  return (await summarizeQueue(database)).pendingCount;
}

/** Sync pauses first, so that it does not report the revoked token as an expired session. */
async function revokeAndWipe(runtime, revokeSession) {
  await runtime.syncEngine.stop();
  try {
    await revokeSession();
    await wipeDevice(runtime);
  } catch (error) {
    runtime.syncEngine.start();
    throw error;
  }
}

/** Also works offline; the server's session then stays until it expires. */
export function signOut(runtime) {
  return revokeAndWipe(runtime, () => runtime.api.signOut().catch(ignoreRequestError));
}

/** If the server call fails, nothing on the device is deleted. */
export function deleteAccount(runtime) {
  return revokeAndWipe(runtime, runtime.api.deleteAccount);
}

/** For a locked device, whose holder has not proved to be the account's owner. */
export async function deleteAccountWithPassword(runtime, password) {
  await signIn(runtime, { email: runtime.session.getState().account.email, password });
  await deleteAccount(runtime);
}
