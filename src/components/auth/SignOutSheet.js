import { useSignOut } from '../../hooks/useAccount';
import { formatCount } from '../../lib/text';
import { ConfirmSheet } from '../ui';

export function describeLostChanges(pendingCount) {
  return pendingCount > 0 ? `${formatCount(pendingCount, 'unsynced change')} will be lost.` : '';
}

/** Syncs before signing out, and asks a second time if changes remain. */
export function SignOutSheet({ sheet }) {
  const signOut = useSignOut();
  const hasPendingChanges = signOut.data > 0 || Boolean(signOut.variables?.discardsChanges);

  function closeSheet() {
    sheet.close();
    signOut.reset();
  }

  return (
    <ConfirmSheet
      sheet={{ ...sheet, close: closeSheet }}
      title={hasPendingChanges ? "Some changes haven't synced" : 'Sign out?'}
      message={
        hasPendingChanges
          ? `${describeLostChanges(signOut.data)} Sync first to keep everything.`
          : "Your cards will be removed from this phone. You'll need both of your passwords to get them back."
      }
      confirmLabel={hasPendingChanges ? 'Sign out anyway' : 'Sign out'}
      mutation={signOut}
      onConfirm={() => signOut.mutate({ discardsChanges: hasPendingChanges })}
    />
  );
}
