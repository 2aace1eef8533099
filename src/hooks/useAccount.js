import { useQuery } from '@tanstack/react-query';

import { useRuntimeMutation } from './useLocalData';
import { useRuntime } from './useRuntime';
import { useToast } from './useToast';
import { summarizeQueue } from '../db/syncQueue';
import {
  deleteAccount,
  deleteAccountWithPassword,
  signOut,
  syncBeforeSignOut,
} from '../lib/account/accountRemoval';
import { resetAccountPassword, signIn, signUp, switchAccount } from '../lib/account/authentication';

export function useSignUp() {
  return useRuntimeMutation(signUp);
}

export function useSignIn() {
  return useRuntimeMutation(signIn);
}

export function useSwitchAccount() {
  return useRuntimeMutation(switchAccount);
}

export function useRequestReset() {
  return useRuntimeMutation(async ({ api, clock }, { email }) => {
    await api.requestReset({ email });
    return { email, sentAt: clock.now() };
  });
}

export function useConfirmReset() {
  return useRuntimeMutation(resetAccountPassword);
}

/** Works while the vault is locked. */
export function usePendingChangeCount() {
  const { database } = useRuntime();
  const query = useQuery({
    queryKey: ['queue'],
    queryFn: () => summarizeQueue(database),
    gcTime: 0,
  });
  return query.data?.pendingCount ?? 0;
}

/** Syncs, then signs out unless changes remain. Resolves with the number of remaining changes. */
export function useSignOut() {
  return useRuntimeMutation(async (runtime, { discardsChanges }) => {
    const pendingCount = discardsChanges ? 0 : await syncBeforeSignOut(runtime);
    if (pendingCount === 0) await signOut(runtime);
    return pendingCount;
  });
}

export function useDeleteAccount() {
  const { showToast } = useToast();
  return useRuntimeMutation(
    (runtime, { password }) =>
      password ? deleteAccountWithPassword(runtime, password) : deleteAccount(runtime),
    { onSuccess: () => showToast('Account deleted') },
  );
}
