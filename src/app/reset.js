import { useLocalSearchParams } from 'expo-router';

import { EmailField } from '../components/auth/EmailField';
import { RESET_MESSAGES_BY_STATUS, ResetCodeStep } from '../components/auth/ResetCodeStep';
import { Banner, Button, ErrorBanner, Header, Intro, Screen } from '../components/ui';
import { useRequestReset } from '../hooks/useAccount';
import { useValidatedForm } from '../hooks/useValidatedForm';
import { emailSchema } from '../lib/account/schemas';

export default function ResetScreen() {
  const { email = '' } = useLocalSearchParams();
  const form = useValidatedForm(emailSchema, { email });
  const requestReset = useRequestReset();
  const submitForm = () => form.submitTo(requestReset);

  if (requestReset.isSuccess) {
    return <ResetCodeStep {...requestReset.data} onBack={requestReset.reset} />;
  }
  const footer = (
    <>
      <ErrorBanner error={requestReset.error} messagesByStatus={RESET_MESSAGES_BY_STATUS} />
      <Button label="Send code" isBusy={requestReset.isPending} onPress={submitForm} />
    </>
  );
  return (
    <Screen header={<Header />} footer={footer}>
      <Intro title="Reset your password" message="We'll email you a 6-digit code." />
      <EmailField control={form.control} enterKeyHint="send" onSubmitEditing={submitForm} />
      <Banner
        icon="key"
        title="Your encryption password stays the same"
        message="This resets only the password you sign in with."
      />
    </Screen>
  );
}
