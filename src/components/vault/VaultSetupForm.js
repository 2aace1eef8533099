import { useValidatedForm } from '../../hooks/useValidatedForm';
import { useCreateVault } from '../../hooks/useVault';
import { vaultSetupSchema } from '../../lib/account/schemas';
import { Banner, Button, Checkbox, ErrorBanner, Header, Intro, Screen } from '../ui';
import { NewPasswordFields } from './NewPasswordFields';

export function VaultSetupForm({ secondaryAction }) {
  const form = useValidatedForm(vaultSetupSchema, {
    newPassword: '',
    confirmation: '',
    isAcknowledged: false,
  });
  const createVault = useCreateVault();
  const footer = (
    <>
      <ErrorBanner error={createVault.error} />
      <Checkbox
        control={form.control}
        name="isAcknowledged"
        label="I understand it can't be recovered"
      />
      <Button
        label="Set encryption password"
        isBusy={createVault.isPending}
        onPress={() => form.submitTo(createVault)}
      />
    </>
  );

  return (
    <Screen header={<Header onBack={null} action={secondaryAction} />} footer={footer}>
      <Intro
        title="Lock your cards"
        message="This second password encrypts your cards, so not even we can read them."
      />
      <NewPasswordFields form={form} label="Encryption password" />
      <Banner
        tone="warning"
        title="There is no recovery"
        message="Nobody can reset this password. Write it down or keep it in a password manager."
      />
    </Screen>
  );
}
