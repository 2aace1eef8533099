/**
 * Keeps the open form's input, encrypted, across a lock.
 *
 * @typedef {{href: object, value: unknown}} UnsavedInput The form's route and its JSON value.
 */
import { commitDeviceState, readDeviceState } from '../../db/deviceState';
import { tryDecrypt } from '../crypto/cipher';

const ASSOCIATED_DATA = 'device:unsavedInput';

/**
 * Returns a function that unregisters the form.
 *
 * @param {() => UnsavedInput | null} readInput
 */
export function registerForm(store, readInput) {
  store.formReaders.add(readInput);
  return () => {
    store.formReaders.delete(readInput);
  };
}

/** Reads the most recently opened form synchronously, so that it may unmount right afterwards. */
export async function persistUnsavedInput({ formReaders, cipher, database }) {
  const input = [...formReaders].at(-1)?.();
  // Null replaces input that was stored earlier and has been saved since.
  const ciphertext = input ? cipher.encryptText(JSON.stringify(input), ASSOCIATED_DATA) : null;
  await commitDeviceState(database, 'unsavedInput', ciphertext);
}

export function discardUnsavedInput({ database }) {
  return commitDeviceState(database, 'unsavedInput', null);
}

/** @returns {Promise<UnsavedInput | null>} The stored input, which is then deleted. */
export async function takeUnsavedInput(store) {
  const ciphertext = await readDeviceState(store.database, 'unsavedInput');
  if (!ciphertext) return null;
  await discardUnsavedInput(store);
  return tryDecrypt(() => JSON.parse(store.cipher.decryptText(ciphertext, ASSOCIATED_DATA)));
}
