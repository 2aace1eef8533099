import { usePendingChangeCount, useSwitchAccount } from '../../hooks/useAccount';
import { useSession } from '../../hooks/useRuntime';
import { AccountMismatchError } from '../../lib/account/authentication';
import { ConfirmSheet, ErrorBanner } from '../ui';
import { describeLostChanges } from './SignOutSheet';

function SwitchAccountSheet({ newSession, onClose }) {
  const storedEmail = useSession((state) => state.account?.email);
  const pendingCount = usePendingChangeCount();
  const switchAccount = useSwitchAccount();
  return (
    <ConfirmSheet
      sheet={{ isOpen: true, close: onClose }}
      title="Switch account?"
      message={`The cards of ${storedEmail} will be removed from this phone. ${describeLostChanges(pendingCount)}`}
      confirmLabel="Remove and continue"
      mutation={switchAccount}
      onConfirm={() => switchAccount.mutate(newSession)}
    />
  );
}

/** Shows the error of a mutation that starts a session, or asks before replacing another account. */
export function AuthErrorBanner({ mutation, messagesByStatus }) {
  if (mutation.error instanceof AccountMismatchError) {
    return <SwitchAccountSheet newSession={mutation.error.newSession} onClose={mutation.reset} />;
  }
  return <ErrorBanner error={mutation.error} messagesByStatus={messagesByStatus} />;
}
