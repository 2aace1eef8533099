import { ENCRYPTION_PASSWORD } from './devices';
import { getSessionStatus } from '../src/lib/account/sessionState';
import { verifyEncryptionPassword, WrongPasswordError } from '../src/lib/vault/encryptionPassword';

export const NEW_ENCRYPTION_PASSWORD = 'the new encryption password';
export const PASSWORD_CHANGE = {
  currentPassword: ENCRYPTION_PASSWORD,
  newPassword: NEW_ENCRYPTION_PASSWORD,
};

export function getStatus(device) {
  return getSessionStatus(device.session.getState());
}

/** Returns whether the device accepts the encryption password. It rejects during a lockout. */
export async function checkPassword(device, password) {
  try {
    await verifyEncryptionPassword(device, password);
    return true;
  } catch (error) {
    if (error instanceof WrongPasswordError) return false;
    throw error;
  }
}

export async function enterWrongPasswords(device, attemptCount) {
  for (let index = 0; index < attemptCount; index += 1) {
    await checkPassword(device, 'a wrong password');
  }
}
