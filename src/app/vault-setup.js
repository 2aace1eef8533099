import { Button, ErrorState, Header, Screen, Skeleton } from '../components/ui';
import { VaultSetupForm } from '../components/vault/VaultSetupForm';
import { useSignOut } from '../hooks/useAccount';
import { useVaultDownload } from '../hooks/useVault';

/** The form appears only after the server has confirmed that the account has no vault. */
export default function VaultSetupScreen() {
  const vaultDownload = useVaultDownload();
  const signOut = useSignOut();
  const signOutButton = (
    <Button
      label="Sign out"
      variant="link"
      isBusy={signOut.isPending}
      onPress={() => signOut.mutate({})}
    />
  );

  if (vaultDownload.data === false) return <VaultSetupForm secondaryAction={signOutButton} />;
  return (
    <Screen header={<Header onBack={null} />}>
      {vaultDownload.isError ? (
        <ErrorState error={vaultDownload.error} onRetry={vaultDownload.refetch}>
          {signOutButton}
        </ErrorState>
      ) : (
        <Skeleton heights={[96, 76, 76]} />
      )}
    </Screen>
  );
}
