import { useCallback, useEffect } from 'react';

import { useRuntime } from '../../hooks/useRuntime';
import { useBiometricStatus, useSetBiometricsEnabled } from '../../hooks/useVault';
import { Button, EmptyState, Screen } from '../ui';
import { getBiometricUnlockLabel } from './biometricLabels';

/** The last step of Vault Setup. It is skipped on a device without biometrics. */
export function BiometricOffer() {
  const { session } = useRuntime();
  const { data: status, isPending } = useBiometricStatus();
  const setEnabled = useSetBiometricsEnabled();
  const closeOffer = useCallback(
    () => session.dispatch({ type: 'biometricOfferClosed' }),
    [session],
  );
  const canEnable = Boolean(status?.kind) && !status.isEnabled;

  useEffect(() => {
    if (!isPending && !canEnable) closeOffer();
  }, [isPending, canEnable, closeOffer]);

  if (!canEnable) return null;
  const footer = (
    <>
      <Button
        label="Turn on"
        isBusy={setEnabled.isPending}
        onPress={() => setEnabled.mutate(true)}
      />
      <Button label="Not now" variant="link" onPress={closeOffer} />
    </>
  );
  return (
    <Screen footer={footer}>
      <EmptyState
        icon="unlock"
        title={`${getBiometricUnlockLabel(status.kind)}?`}
        message="Open your cards without typing. A new phone still needs your password."
      />
    </Screen>
  );
}
