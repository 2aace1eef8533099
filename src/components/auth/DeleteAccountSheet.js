import { useDeleteAccount } from '../../hooks/useAccount';
import { useSession } from '../../hooks/useRuntime';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { deletionSchema, lockedDeletionSchema } from '../../lib/account/schemas';
import { Button, ErrorBanner, PasswordField, Sheet, SheetBody, Text, TextField } from '../ui';

const MESSAGES_BY_STATUS = {
  401: { title: 'Wrong password', message: 'Enter the password that you sign in with.' },
};

function DeleteAccountForm({ requiresPassword }) {
  const email = useSession((state) => state.account?.email);
  const form = useValidatedForm(requiresPassword ? lockedDeletionSchema : deletionSchema, {
    password: '',
    confirmation: '',
  });
  const deleteAccount = useDeleteAccount();
  const submitForm = () => form.submitTo(deleteAccount);

  const footer = (
    <>
      <ErrorBanner error={deleteAccount.error} messagesByStatus={MESSAGES_BY_STATUS} />
      <Button
        label="Delete everything"
        variant="danger"
        isBusy={deleteAccount.isPending}
        onPress={submitForm}
      />
    </>
  );
  return (
    <SheetBody footer={footer}>
      <Text color="secondaryText">
        This permanently deletes {email} with every deck, card, image and review. It can&apos;t be
        undone.
      </Text>
      {requiresPassword && (
        <PasswordField
          control={form.control}
          name="password"
          label="Account password"
          {...form.getNextFieldProps('confirmation')}
        />
      )}
      <TextField
        control={form.control}
        name="confirmation"
        label="Type DELETE to confirm"
        autoCapitalize="characters"
        autoCorrect={false}
        enterKeyHint="done"
      />
    </SheetBody>
  );
}

export function DeleteAccountSheet({ sheet, requiresPassword = false }) {
  return (
    <Sheet sheet={sheet} title="Delete account?">
      <DeleteAccountForm requiresPassword={requiresPassword} />
    </Sheet>
  );
}
