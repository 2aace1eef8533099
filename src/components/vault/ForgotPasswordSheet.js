import { useSheet } from '../../hooks/useSheet';
import { DeleteAccountSheet } from '../auth/DeleteAccountSheet';
import { SignOutSheet } from '../auth/SignOutSheet';
import { MenuSheet } from '../ui';

export function ForgotPasswordSheet({ sheet }) {
  const signOutSheet = useSheet();
  const deleteSheet = useSheet();
  return (
    <>
      <MenuSheet
        sheet={sheet}
        title="It can't be reset"
        message="We never see your encryption password, and without it nobody can read your cards. Check your password manager or notes. If it's lost, delete the account and start again."
        items={[
          { icon: 'log-out', label: 'Sign out', onPress: signOutSheet.open },
          {
            icon: 'trash-2',
            label: 'Delete account',
            isDestructive: true,
            onPress: deleteSheet.open,
          },
        ]}
      />
      <SignOutSheet sheet={signOutSheet} />
      <DeleteAccountSheet sheet={deleteSheet} requiresPassword />
    </>
  );
}
