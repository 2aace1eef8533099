import { clearLockout, getBlockedUntil, recordWrongPassword } from './lockout';
import { buildVault, isKeyOfVault, unwrapMasterKey } from './vaultFormat';
import { adoptNewerVault, downloadNewerVault } from './vaultUpdates';
import { ignoreRequestError, isRequestError } from '../../api/errors';
import { commitDeviceState, readDeviceState } from '../../db/deviceState';

// Short, because every mistyped password waits for this request.
const VAULT_CHECK_TIMEOUT_MS = 4000;

export class WrongPasswordError extends Error {
  name = 'WrongPasswordError';
}

export class LockoutError extends Error {
  name = 'LockoutError';
}

/** Returns the master key if `password` decrypts the newest authentic vault, otherwise null. */
async function findMasterKey(runtime, password) {
  const { database, crypto } = runtime;
  const storedVault = await readDeviceState(database, 'vault');
  const masterKey = await unwrapMasterKey(crypto, storedVault, password);
  if (!masterKey) {
    await downloadNewerVault(runtime, { timeoutMs: VAULT_CHECK_TIMEOUT_MS }).catch(
      ignoreRequestError,
    );
  }

  const newerVault = await readDeviceState(database, 'unverifiedVault');
  if (!newerVault) return masterKey;
  // A forged vault must not lock the learner out of the stored one.
  if (masterKey && !isKeyOfVault(crypto, newerVault, masterKey)) return masterKey;

  const newerKey = await unwrapMasterKey(crypto, newerVault, password);
  const knownKey = masterKey ?? newerKey;
  const isAdopted = knownKey !== null && (await adoptNewerVault(runtime, knownKey));
  return isAdopted ? newerKey : null;
}

/** Returns the master key. Every wrong password counts towards the lockout. */
export async function verifyEncryptionPassword(runtime, password) {
  if ((await getBlockedUntil(runtime)) > runtime.clock.now()) {
    throw new LockoutError('Password entry is blocked');
  }
  const masterKey = await findMasterKey(runtime, password);
  if (!masterKey) {
    await recordWrongPassword(runtime);
    throw new WrongPasswordError('The password does not decrypt the vault');
  }
  await clearLockout(runtime);
  return masterKey;
}

async function replaceVault(runtime, { currentPassword, newPassword }) {
  const { api, database, crypto } = runtime;
  const masterKey = await verifyEncryptionPassword(runtime, currentPassword);
  const { version } = await readDeviceState(database, 'vault');
  const vault = await buildVault(crypto, {
    masterKey,
    password: newPassword,
    version: version + 1,
  });
  await api.replaceVault(vault);
  await commitDeviceState(database, 'vault', vault);
}

/** Wraps the same master key under `newPassword`. Rejects with a 409 after a concurrent change. */
export async function changeEncryptionPassword(runtime, { currentPassword, newPassword }) {
  try {
    await replaceVault(runtime, { currentPassword, newPassword });
  } catch (error) {
    if (!isRequestError(error) && !(error instanceof WrongPasswordError)) throw error;
    // The server may have stored this attempt or an earlier one, whose response was lost. Reporting
    // a failure then would make the learner keep a password that no longer works.
    if (!(await findMasterKey(runtime, newPassword))) throw error;
    await clearLockout(runtime);
  }
}
