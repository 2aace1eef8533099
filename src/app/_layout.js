import { Stack, ThemeProvider } from 'expo-router';

import { NAVIGATION_THEME, SCREEN_OPTIONS } from '../components/shell/navigationOptions';
import { QueryScope } from '../components/shell/QueryScope';
import { OverlayHost } from '../components/ui';
import { useSession } from '../hooks/useRuntime';
import { getSessionStatus } from '../lib/account/sessionState';

export { CrashScreen as ErrorBoundary } from '../components/shell/CrashScreen';

/** The session's status decides which routes exist. A link to any other opens the first of them. */
export default function RootLayout() {
  const status = useSession(getSessionStatus);
  return (
    <ThemeProvider value={NAVIGATION_THEME}>
      <QueryScope>
        <OverlayHost>
          <Stack screenOptions={SCREEN_OPTIONS}>
            <Stack.Protected guard={status === 'unlocked'}>
              <Stack.Screen name="(unlocked)" options={{ animation: 'none' }} />
            </Stack.Protected>
            <Stack.Protected guard={status === 'locked'}>
              <Stack.Screen name="unlock" options={{ animation: 'none' }} />
            </Stack.Protected>
            <Stack.Protected guard={status === 'needsVault'}>
              <Stack.Screen name="vault-setup" />
            </Stack.Protected>
            <Stack.Protected guard={status === 'signedOut'}>
              <Stack.Screen name="welcome" />
            </Stack.Protected>
            <Stack.Protected guard={status === 'signedOut' || status === 'expired'}>
              <Stack.Screen name="sign-in" />
              <Stack.Screen name="sign-up" />
              <Stack.Screen name="reset" />
            </Stack.Protected>
          </Stack>
        </OverlayHost>
      </QueryScope>
    </ThemeProvider>
  );
}
