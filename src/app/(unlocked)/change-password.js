import {
  Banner,
  Button,
  ErrorBanner,
  goBack,
  Header,
  PasswordField,
  Screen,
} from '../../components/ui';
import { NewPasswordFields } from '../../components/vault/NewPasswordFields';
import { useToast } from '../../hooks/useToast';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { useChangeEncryptionPassword } from '../../hooks/useVault';
import { changePasswordSchema } from '../../lib/account/schemas';

const MESSAGES_BY_STATUS = {
  409: {
    title: 'Already changed on another device',
    message: 'Enter the password you set there as your current one.',
  },
};

export default function ChangePasswordScreen() {
  const form = useValidatedForm(changePasswordSchema, {
    currentPassword: '',
    newPassword: '',
    confirmation: '',
  });
  const changePassword = useChangeEncryptionPassword();
  const { showToast } = useToast();

  function handleChanged() {
    goBack();
    showToast('Encryption password changed');
  }

  const footer = (
    <>
      <ErrorBanner error={changePassword.error} messagesByStatus={MESSAGES_BY_STATUS} />
      <Button
        label="Change password"
        isBusy={changePassword.isPending}
        onPress={() => form.submitTo(changePassword, handleChanged)}
      />
    </>
  );
  return (
    <Screen header={<Header title="Encryption password" />} footer={footer}>
      <PasswordField
        control={form.control}
        name="currentPassword"
        label="Current password"
        {...form.getNextFieldProps('newPassword')}
      />
      <NewPasswordFields form={form} label="New password" />
      <Banner
        tone="warning"
        title="There is no recovery"
        message="If you lose the new password, you lose your cards. Your other devices will ask for it after their next sync."
      />
    </Screen>
  );
}
