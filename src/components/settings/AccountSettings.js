import { useSession } from '../../hooks/useRuntime';
import { useSheet } from '../../hooks/useSheet';
import { DeleteAccountSheet } from '../auth/DeleteAccountSheet';
import { SignOutSheet } from '../auth/SignOutSheet';
import { ListGroup, ListRow, Section } from '../ui';

export function AccountSettings() {
  const email = useSession((state) => state.account?.email);
  const signOutSheet = useSheet();
  const deleteSheet = useSheet();
  return (
    <Section title="Account">
      <ListGroup>
        <ListRow
          icon="log-out"
          label="Sign out"
          description={email}
          accessory={null}
          onPress={signOutSheet.open}
        />
        <ListRow
          icon="trash-2"
          label="Delete account"
          isDestructive
          accessory={null}
          onPress={deleteSheet.open}
        />
      </ListGroup>
      <SignOutSheet sheet={signOutSheet} />
      <DeleteAccountSheet sheet={deleteSheet} />
    </Section>
  );
}
