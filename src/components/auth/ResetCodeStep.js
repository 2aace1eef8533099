import { useConfirmReset, useRequestReset } from '../../hooks/useAccount';
import { useCountdown } from '../../hooks/useTimers';
import { useToast } from '../../hooks/useToast';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { resetSchema } from '../../lib/account/schemas';
import { Button, ErrorBanner, Header, Intro, PasswordField, Screen, TextField } from '../ui';
import { AuthErrorBanner } from './AuthErrorBanner';

const RESEND_DELAY_MS = 30_000;

export const RESET_MESSAGES_BY_STATUS = {
  400: {
    title: 'Wrong or expired code',
    message: 'Use the code in the latest email, or send a new one.',
  },
  429: {
    title: 'Too many attempts',
    message: 'Only a few codes can be sent each day. Try again later.',
  },
  503: { title: "Can't send email right now", message: 'Try again later.' },
};

export function ResetCodeStep({ email, sentAt, onBack }) {
  const form = useValidatedForm(resetSchema, { email, code: '', password: '' });
  const confirmReset = useConfirmReset();
  const resend = useRequestReset();
  const { showToast } = useToast();
  const resendSeconds = useCountdown((resend.data?.sentAt ?? sentAt) + RESEND_DELAY_MS);
  const submitForm = () => form.submitTo(confirmReset);

  function resendCode() {
    confirmReset.reset();
    resend.mutate({ email }, { onSuccess: () => showToast('New code sent') });
  }

  const footer = (
    <>
      <AuthErrorBanner mutation={confirmReset} messagesByStatus={RESET_MESSAGES_BY_STATUS} />
      <ErrorBanner error={resend.error} messagesByStatus={RESET_MESSAGES_BY_STATUS} />
      <Button label="Reset password" isBusy={confirmReset.isPending} onPress={submitForm} />
    </>
  );
  return (
    <Screen header={<Header onBack={onBack} />} footer={footer}>
      <Intro
        title="Check your email"
        message={`If ${email} has an account, a code is on its way. It works for 15 minutes.`}
      />

      <TextField
        control={form.control}
        name="code"
        label="6-digit code"
        inputMode="numeric"
        autoComplete="one-time-code"
        {...form.getNextFieldProps('password')}
      />
      <PasswordField
        control={form.control}
        name="password"
        label="New password"
        hint="Your encryption password stays the same."
        isNew
        onSubmitEditing={submitForm}
      />
      <Button
        label={resendSeconds > 0 ? `Send a new code in ${resendSeconds} s` : 'Send a new code'}
        variant="link"
        isDisabled={resendSeconds > 0}
        isBusy={resend.isPending}
        onPress={resendCode}
      />
    </Screen>
  );
}
