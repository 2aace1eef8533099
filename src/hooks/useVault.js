import { keepPreviousData, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useRuntimeMutation } from './useLocalData';
import { useRuntime, useSession } from './useRuntime';
import { useCountdown } from './useTimers';
import { useToast } from './useToast';
import {
  disableBiometrics,
  enableBiometrics,
  getBiometricStatus,
  unlockWithBiometrics,
} from '../lib/vault/biometricUnlock';
import { changeEncryptionPassword } from '../lib/vault/encryptionPassword';
import { lockVault, unlockWithPassword } from '../lib/vault/locking';
import { getBlockedUntil } from '../lib/vault/lockout';
import { estimatePasswordStrength } from '../lib/vault/passwordStrength';
import { createVault, downloadVault } from '../lib/vault/vaultSetup';

function useRuntimeQuery(name, readData) {
  const runtime = useRuntime();
  return useQuery({ queryKey: [name], queryFn: () => readData(runtime), gcTime: 0 });
}

/** `data` is false once the server has confirmed that the account has no vault. */
export function useVaultDownload() {
  return useRuntimeQuery('vaultDownload', downloadVault);
}

export function useCreateVault() {
  return useRuntimeMutation((runtime, { newPassword }) => createVault(runtime, newPassword));
}

export function useChangeEncryptionPassword() {
  return useRuntimeMutation(changeEncryptionPassword);
}

export function useLockVault() {
  return useRuntimeMutation((runtime) => lockVault(runtime, { isManual: true }));
}

export function usePasswordUnlock() {
  const lockout = useRuntimeQuery('blockedUntil', getBlockedUntil);
  const unlock = useRuntimeMutation(
    (runtime, { password }) => unlockWithPassword(runtime, password),
    { onError: () => lockout.refetch() },
  );
  return { unlock, blockedSeconds: useCountdown(lockout.data ?? 0) };
}

/** Returns a score from 1 to 4, or 0 until it is known. */
export function usePasswordStrength(password) {
  const query = useQuery({
    queryKey: ['passwordStrength', password],
    queryFn: () => (password ? estimatePasswordStrength(password) : 0),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  return query.data ?? 0;
}

export function useBiometricStatus() {
  return useRuntimeQuery('biometrics', getBiometricStatus);
}

export function useSetBiometricsEnabled() {
  const queryClient = useQueryClient();
  return useRuntimeMutation(
    (runtime, isEnabled) => (isEnabled ? enableBiometrics(runtime) : disableBiometrics(runtime)),
    {
      onError: useToast().showErrorToast,
      onSettled: () => queryClient.invalidateQueries({ queryKey: ['biometrics'] }),
    },
  );
}

/** Shows the biometric prompt once, as soon as the app is in the foreground. */
export function useBiometricUnlock() {
  const { kind, isEnabled } = useBiometricStatus().data ?? {};
  const {
    mutate: showPrompt,
    data: outcome,
    error,
    isIdle,
  } = useRuntimeMutation(unlockWithBiometrics);
  // After "Lock now", Face ID would otherwise unlock the app again at once.
  const canPrompt = useSession((state) => !state.isInBackground && !state.isLockedManually);
  const isInvalidated = outcome === 'invalidated';

  useEffect(() => {
    if (isEnabled && isIdle && canPrompt) showPrompt();
  }, [isEnabled, isIdle, canPrompt, showPrompt]);

  return { kind, isAvailable: isEnabled && !isInvalidated, isInvalidated, error, showPrompt };
}
