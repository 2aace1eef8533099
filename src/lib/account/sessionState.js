import { createStore } from 'zustand/vanilla';

const INITIAL_STATE = {
  account: null,
  token: null,
  hasVault: false,
  // The card store holds the master key. It exists only while the vault is unlocked.
  store: null,
  isVaultNew: false,
  isLockedManually: false,
  isInBackground: false,
};

function reduceSession(state, action) {
  switch (action.type) {
    case 'restored':
      return { ...state, account: action.account, token: action.token, hasVault: action.hasVault };
    case 'signedIn':
      return { ...state, account: action.account, token: action.token };
    case 'vaultDownloaded':
      return { ...state, hasVault: true };
    case 'vaultCreated':
      if (!state.token) return { ...state, hasVault: true };
      return { ...state, hasVault: true, store: action.store, isVaultNew: true };
    case 'biometricOfferClosed':
      return { ...state, isVaultNew: false };
    case 'unlocked':
      // The session can expire while the key is being derived.
      return state.token ? { ...state, store: action.store } : state;
    case 'locked':
      return { ...state, store: null, isVaultNew: false, isLockedManually: action.isManual };
    case 'expired':
      return { ...state, token: null, store: null };
    case 'signedOut':
      return { ...INITIAL_STATE, isInBackground: state.isInBackground };
    case 'backgrounded':
      return { ...state, isInBackground: true, isLockedManually: false };
    case 'foregrounded':
      return { ...state, isInBackground: false };
    default:
      throw new Error(`Unknown session action type: ${action.type}`);
  }
}

/** @returns {'signedOut' | 'expired' | 'needsVault' | 'locked' | 'unlocked'} */
export function getSessionStatus({ account, token, hasVault, store }) {
  if (!account) return 'signedOut';
  if (!token) return 'expired';
  if (!hasVault) return 'needsVault';
  return store ? 'unlocked' : 'locked';
}

export function canSync({ token, hasVault }) {
  return Boolean(token) && hasVault;
}

export function createSession() {
  const session = createStore(() => INITIAL_STATE);
  const dispatch = (action) => session.setState((state) => reduceSession(state, action));
  return { ...session, dispatch };
}
