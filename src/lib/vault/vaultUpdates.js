/**
 * Follows a password change made on another device.
 *
 * A downloaded vault can be verified only with the master key, which a locked device lacks. It is
 * therefore stored as `unverifiedVault` and adopted when the key is next available.
 */
import { isKeyOfVault } from './vaultFormat';
import { hasStatus } from '../../api/errors';
import { commitDeviceState, readDeviceState, writeDeviceState } from '../../db/deviceState';
import { isSupportedKdfParams } from '../crypto/keyDerivation';

export async function downloadNewerVault({ api, database }, requestOptions) {
  const storedVault = await readDeviceState(database, 'vault');
  const incomingVault = await api.getVault(requestOptions);
  if (
    incomingVault?.version > storedVault.version &&
    isSupportedKdfParams(incomingVault.kdfParams)
  ) {
    await commitDeviceState(database, 'unverifiedVault', incomingVault);
  }
}

/** Adopts the downloaded vault if `masterKey` belongs to it and to the stored vault. */
export function adoptNewerVault({ database, crypto }, masterKey) {
  return database.runTransaction(async (transaction) => {
    const storedVault = await readDeviceState(transaction, 'vault');
    const incomingVault = await readDeviceState(transaction, 'unverifiedVault');
    const isAuthentic =
      incomingVault?.version > storedVault.version &&
      isKeyOfVault(crypto, storedVault, masterKey) &&
      isKeyOfVault(crypto, incomingVault, masterKey);
    if (isAuthentic) {
      await writeDeviceState(transaction, 'vault', incomingVault);
      await writeDeviceState(transaction, 'unverifiedVault', null);
    }
    return isAuthentic;
  });
}

/** Uploads the stored vault to a server that was restored from an older backup. */
async function uploadStoredVault({ api }, storedVault, serverVersion) {
  try {
    if (serverVersion === null) await api.createVault(storedVault);
    else await api.replaceVault(storedVault);
  } catch (error) {
    // 409: the server already has this version or a later one.
    if (!hasStatus(error, 409)) throw error;
  }
}

/** Brings the stored vault and the server's, which has `serverVersion`, to the same version. */
export async function reconcileVault(runtime, serverVersion) {
  const storedVault = await readDeviceState(runtime.database, 'vault');
  if (serverVersion > storedVault.version) {
    await downloadNewerVault(runtime);
    const { store } = runtime.session.getState();
    if (store) await adoptNewerVault(runtime, store.masterKey);
  } else if (serverVersion !== storedVault.version) {
    await uploadStoredVault(runtime, storedVault, serverVersion);
  }
}
