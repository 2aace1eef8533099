import { createSession, getSessionStatus } from '../sessionState';

const SIGNED_IN = { type: 'signedIn', account: { id: 'account-id' }, token: 'token' };
const VAULT_DOWNLOADED = { type: 'vaultDownloaded' };
const VAULT_CREATED = { type: 'vaultCreated', store: {} };
const UNLOCKED = { type: 'unlocked', store: {} };
const LOCKED = { type: 'locked', isManual: true };
const EXPIRED = { type: 'expired' };
const SIGNED_OUT = { type: 'signedOut' };

function applyActions(actions) {
  const session = createSession();
  actions.forEach(session.dispatch);
  return session.getState();
}

test.each([
  ['a new installation', 'signedOut', []],
  ['a sign-in', 'needsVault', [SIGNED_IN]],
  ['a downloaded vault', 'locked', [SIGNED_IN, VAULT_DOWNLOADED]],
  ['a created vault', 'unlocked', [SIGNED_IN, VAULT_CREATED]],
  ['an unlock', 'unlocked', [SIGNED_IN, VAULT_DOWNLOADED, UNLOCKED]],
  ['a lock', 'locked', [SIGNED_IN, VAULT_CREATED, LOCKED]],
  ['an expiry', 'expired', [SIGNED_IN, VAULT_CREATED, EXPIRED]],
  ['a sign-in after an expiry', 'locked', [SIGNED_IN, VAULT_CREATED, EXPIRED, SIGNED_IN]],
])('%s has the status %s', (_, expectedStatus, actions) => {
  expect(getSessionStatus(applyActions(actions))).toBe(expectedStatus);
});

test.each([UNLOCKED, VAULT_CREATED])('$type after an expiry keeps no key', (action) => {
  expect(applyActions([SIGNED_IN, EXPIRED, action]).store).toBeNull();
});

test('a sign-out restores the initial state', () => {
  expect(applyActions([SIGNED_IN, VAULT_CREATED, SIGNED_OUT])).toEqual(applyActions([]));
});

test('leaving the app ends a manual lock, so that the biometric prompt appears on return', () => {
  const state = applyActions([SIGNED_IN, VAULT_CREATED, LOCKED, { type: 'backgrounded' }]);

  expect(state.isLockedManually).toBe(false);
});

test('an unknown action type throws', () => {
  expect(() => applyActions([{ type: 'other' }])).toThrow('Unknown session action type: other');
});
