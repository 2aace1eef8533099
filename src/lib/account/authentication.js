import { commitDeviceState, readDeviceState } from '../../db/deviceState';
import { deriveCredentials } from '../crypto/keyDerivation';
import { logError } from '../logging';
import { clearPlatformData, wipeDevice } from './deviceWipe';
import { lockVault } from '../vault/locking';

/** The device holds another account's data. Pass `newSession` to switchAccount to replace it. */
export class AccountMismatchError extends Error {
  name = 'AccountMismatchError';

  constructor(newSession) {
    super('The stored account id differs from the signed-in account id');
    this.newSession = newSession;
  }
}

async function startSession({ database, secureStore, session }, { account, token }) {
  const { account: storedAccount, hasVault } = session.getState();
  if (hasVault && storedAccount.id !== account.id) {
    throw new AccountMismatchError({ account, token });
  }
  await commitDeviceState(database, 'account', account);
  // With a failing secure store the session lasts until the app closes, and the cards stay usable.
  await secureStore.writeToken(token).catch(logError);
  session.dispatch({ type: 'signedIn', account, token });
}

export async function signUp(runtime, login) {
  const credentials = await deriveCredentials(runtime.crypto, login);
  await startSession(runtime, await runtime.api.signUp(credentials));
}

export async function signIn(runtime, login) {
  const credentials = await deriveCredentials(runtime.crypto, login);
  await startSession(runtime, await runtime.api.signIn(credentials));
}

export async function resetAccountPassword(runtime, { code, ...login }) {
  const credentials = await deriveCredentials(runtime.crypto, login);
  await startSession(runtime, await runtime.api.confirmReset({ ...credentials, code }));
}

export async function switchAccount(runtime, newSession) {
  await wipeDevice(runtime);
  await startSession(runtime, newSession);
}

export async function restoreSession(runtime) {
  const { database, secureStore, session } = runtime;
  const account = await readDeviceState(database, 'account');
  if (!account) {
    // The iOS keychain outlives an uninstall, and a wipe can be interrupted.
    await clearPlatformData(runtime);
    return;
  }
  // An unreadable secure store counts as an expired session, which keeps all data.
  const token = (await secureStore.readToken().catch(logError)) ?? null;
  const hasVault = (await readDeviceState(database, 'vault')) !== null;
  session.dispatch({ type: 'restored', account, token, hasVault });
}

/** Handles a 401. All local data and the sync queue stay. */
export async function expireSession(runtime) {
  const locking = lockVault(runtime);
  runtime.session.dispatch({ type: 'expired' });
  await Promise.all([locking, runtime.secureStore.deleteToken().catch(logError)]);
}
