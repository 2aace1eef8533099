import { buildVault } from './vaultFormat';
import { hasStatus } from '../../api/errors';
import { readDeviceState, writeDeviceState } from '../../db/deviceState';
import { createCardStore } from '../cards/store';
import { isSupportedKdfParams, KEY_BYTES } from '../crypto/keyDerivation';
import { updateSyncState } from '../sync/syncState';

/** After a sign-out during the request, the next account would otherwise inherit this vault. */
async function writeVault(transaction, account, vault) {
  const storedAccount = await readDeviceState(transaction, 'account');
  if (storedAccount?.id !== account.id) throw new Error("The vault's account is signed out");
  await writeDeviceState(transaction, 'vault', vault);
}

/** Stores the account's vault on this device. Returns false if the account has none yet. */
export async function downloadVault({ api, database, session }) {
  const { account } = session.getState();
  const vault = await api.getVault();
  if (!vault) return false;
  if (!isSupportedKdfParams(vault.kdfParams)) {
    throw new RangeError(`Unsupported vault kdfParams: ${JSON.stringify(vault.kdfParams)}`);
  }
  await database.runTransaction((transaction) => writeVault(transaction, account, vault));
  session.dispatch({ type: 'vaultDownloaded' });
  return true;
}

/** The new key is used only after the server accepts it, so an account never has two keys. */
export async function createVault(runtime, password) {
  const { api, database, crypto, clock, session } = runtime;
  const { account } = session.getState();
  const masterKey = crypto.getRandomBytes(KEY_BYTES);
  const vault = await buildVault(crypto, { masterKey, password, version: 1 });
  try {
    await api.createVault(vault);
  } catch (error) {
    if (!hasStatus(error, 409)) throw error;
    await downloadVault(runtime);
    return;
  }
  await database.runTransaction(async (transaction) => {
    await writeVault(transaction, account, vault);
    // A new account has nothing to download.
    await updateSyncState(transaction, { lastSyncedAt: clock.now() });
  });
  session.dispatch({ type: 'vaultCreated', store: createCardStore(runtime, masterKey) });
}
