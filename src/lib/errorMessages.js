import { ApiError, NetworkError } from '../api/errors';
import { BiometricError } from './vault/biometricUnlock';
import { LockoutError, WrongPasswordError } from './vault/encryptionPassword';

const MESSAGES_BY_STATUS = {
  429: { title: 'Too many attempts', message: 'Wait a while, then try again.' },
  507: { title: 'The server is out of space', message: 'Nothing is lost. Try again later.' },
};

// SQLite, Android and iOS report a full disk only in the message.
const DISK_FULL_PATTERN = /disk is full|ENOSPC|no space left|isn.t enough space|out of space/i;

/**
 * Returns `{title, message}` for the learner.
 *
 * @param [messagesByStatus] The calling screen's descriptions of HTTP statuses.
 */
export function describeError(error, messagesByStatus) {
  if (error instanceof NetworkError) {
    return { title: "Can't connect", message: 'Check your connection and try again.' };
  }
  if (error instanceof ApiError) {
    const description = messagesByStatus?.[error.status] ?? MESSAGES_BY_STATUS[error.status];
    return description ?? { title: 'The server had a problem', message: 'Try again in a moment.' };
  }
  if (error instanceof WrongPasswordError) {
    return { title: 'Wrong password', message: "That isn't your encryption password." };
  }
  if (error instanceof LockoutError) {
    return { title: 'Too many attempts', message: 'Wait 30 seconds, then try again.' };
  }
  if (error instanceof BiometricError) {
    return { title: "Couldn't confirm it's you", message: 'Try again, or use your password.' };
  }
  if (DISK_FULL_PATTERN.test(error.message)) {
    return { title: 'Your phone is out of storage', message: 'Free up some space and try again.' };
  }
  return { title: 'Something went wrong', message: 'Your saved cards are safe.' };
}
