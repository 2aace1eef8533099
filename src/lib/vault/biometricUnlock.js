import { clearLockout } from './lockout';
import { isKeyOfVault } from './vaultFormat';
import { adoptNewerVault } from './vaultUpdates';
import { readDeviceState } from '../../db/deviceState';
import { createCardStore } from '../cards/store';
import { decodeBase64, encodeBase64 } from '../crypto/encoding';

/** The prompt failed, as after a lockout or a failed match. Biometric unlock keeps its setting. */
export class BiometricError extends Error {
  name = 'BiometricError';
}

function throwBiometricError(cause) {
  throw new BiometricError('The secure store refused access to the master key', { cause });
}

/** `kind` is null if the device has no enrolled biometrics that can protect a key. */
export async function getBiometricStatus({ biometrics, preferences }) {
  return {
    kind: await biometrics.getKind(),
    isEnabled: await preferences.getFlag('biometricEnabled'),
  };
}

/** Returns false if the learner cancels the prompt. */
export async function enableBiometrics({ biometrics, preferences, crypto, session }) {
  const { masterKey } = session.getState().store;
  const isStored = await biometrics
    .storeKey(encodeBase64(crypto, masterKey))
    .catch(throwBiometricError);
  await preferences.setFlag('biometricEnabled', isStored);
  return isStored;
}

export async function disableBiometrics({ biometrics, preferences }) {
  await preferences.setFlag('biometricEnabled', false);
  await biometrics.deleteKey();
}

/** @returns {Promise<'unlocked' | 'cancelled' | 'invalidated'>} */
export async function unlockWithBiometrics(runtime) {
  const { biometrics, crypto, database, session } = runtime;
  const { key, isCancelled } = await biometrics.readKey().catch(throwBiometricError);
  if (isCancelled) return 'cancelled';

  const masterKey = key && decodeBase64(crypto, key);
  if (!masterKey || !isKeyOfVault(crypto, await readDeviceState(database, 'vault'), masterKey)) {
    await disableBiometrics(runtime);
    return 'invalidated';
  }
  await adoptNewerVault(runtime, masterKey);
  await clearLockout(runtime);
  session.dispatch({ type: 'unlocked', store: createCardStore(runtime, masterKey) });
  return 'unlocked';
}
