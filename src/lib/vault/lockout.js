import { commitDeviceState, readDeviceState, writeDeviceState } from '../../db/deviceState';
import { logError } from '../logging';

const MAX_FAILED_ATTEMPTS = 5;
const LOCKOUT_MS = 30_000;
const NO_FAILURES = { failedAttemptCount: 0, blockedUntil: 0 };

async function readLockout(database) {
  return (await readDeviceState(database, 'lockout')) ?? NO_FAILURES;
}

/** Returns the time until which password entry is blocked. A time in the past means no block. */
export async function getBlockedUntil({ database, clock }) {
  const lockout = await readLockout(database);
  // A clock that was set backwards must not extend the block beyond LOCKOUT_MS.
  const blockedUntil = Math.min(lockout.blockedUntil, clock.now() + LOCKOUT_MS);
  if (blockedUntil < lockout.blockedUntil) {
    await commitDeviceState(database, 'lockout', { ...lockout, blockedUntil });
  }
  return blockedUntil;
}

export function recordWrongPassword({ database, clock }) {
  return database.runTransaction(async (transaction) => {
    const failedAttemptCount = (await readLockout(transaction)).failedAttemptCount + 1;
    const blockedUntil = failedAttemptCount >= MAX_FAILED_ATTEMPTS ? clock.now() + LOCKOUT_MS : 0;
    await writeDeviceState(transaction, 'lockout', { failedAttemptCount, blockedUntil });
  });
}

export async function clearLockout({ database }) {
  // A full disk must not prevent unlocking.
  if (await readDeviceState(database, 'lockout')) {
    await commitDeviceState(database, 'lockout', null).catch(logError);
  }
}
