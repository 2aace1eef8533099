import { Stack } from 'expo-router';
import { useEffect } from 'react';

import { SCREEN_OPTIONS } from '../../components/shell/navigationOptions';
import { QueryScope } from '../../components/shell/QueryScope';
import { goHome, OverlayHost } from '../../components/ui';
import { BiometricOffer } from '../../components/vault/BiometricOffer';
import { useLocalQueryInvalidation } from '../../hooks/useLocalData';
import { CardStoreContext, useRuntime, useSession } from '../../hooks/useRuntime';
import { useReminderPermissionPrompt } from '../../hooks/useSettings';
import { useInputRestoration } from '../../hooks/useUnsavedInput';

// Puts the tabs beneath a screen that a deep link opens.
export const unstable_settings = { anchor: '(tabs)' };

function UnlockedStack() {
  const { notifier } = useRuntime();
  useLocalQueryInvalidation();
  useInputRestoration();
  useReminderPermissionPrompt();
  useEffect(() => notifier.subscribeToTaps(goHome), [notifier]);
  return <Stack screenOptions={SCREEN_OPTIONS} />;
}

/** Everything that holds plaintext is below this layout, and unmounts when the vault locks. */
export default function UnlockedLayout() {
  const store = useSession((state) => state.store);
  const isVaultNew = useSession((state) => state.isVaultNew);
  if (!store) return null;
  if (isVaultNew) return <BiometricOffer />;
  return (
    <CardStoreContext value={store}>
      <QueryScope>
        <OverlayHost>
          <UnlockedStack />
        </OverlayHost>
      </QueryScope>
    </CardStoreContext>
  );
}
