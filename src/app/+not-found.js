import { router } from 'expo-router';

import { Button, EmptyState, Screen } from '../components/ui';
import { useSession } from '../hooks/useRuntime';
import { getSessionStatus } from '../lib/account/sessionState';

const START_ROUTES = {
  signedOut: '/welcome',
  expired: '/sign-in',
  needsVault: '/vault-setup',
  locked: '/unlock',
  unlocked: '/',
};

export default function NotFoundScreen() {
  const status = useSession(getSessionStatus);
  return (
    <Screen>
      <EmptyState
        icon="compass"
        title="Nothing here"
        message="This link doesn't lead anywhere in Hushcards."
      >
        <Button label="Go to start" onPress={() => router.dismissTo(START_ROUTES[status])} />
      </EmptyState>
    </Screen>
  );
}
