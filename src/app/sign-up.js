import { router } from 'expo-router';

import { AuthErrorBanner } from '../components/auth/AuthErrorBanner';
import { EmailField } from '../components/auth/EmailField';
import { Button, Header, Intro, PasswordField, Screen } from '../components/ui';
import { useSignUp } from '../hooks/useAccount';
import { useValidatedForm } from '../hooks/useValidatedForm';
import { MIN_ACCOUNT_PASSWORD_LENGTH, signUpSchema } from '../lib/account/schemas';

const MESSAGES_BY_STATUS = {
  409: {
    title: 'This email already has an account',
    message: 'Sign in instead, or use another address.',
  },
  429: {
    title: 'Too many attempts',
    message: 'Many accounts were just created on this network. Try again in an hour.',
  },
};

export default function SignUpScreen() {
  const form = useValidatedForm(signUpSchema, { email: '', password: '' });
  const signUp = useSignUp();
  const submitForm = () => form.submitTo(signUp);

  const footer = (
    <>
      <AuthErrorBanner mutation={signUp} messagesByStatus={MESSAGES_BY_STATUS} />
      <Button label="Continue" isBusy={signUp.isPending} onPress={submitForm} />
    </>
  );
  return (
    <Screen header={<Header />} footer={footer}>
      <Intro
        title="Create your account"
        message="It backs up your encrypted cards and keeps your devices in sync."
      />
      <EmailField control={form.control} {...form.getNextFieldProps('password')} />
      <PasswordField
        control={form.control}
        name="password"
        label="Password"
        hint={`At least ${MIN_ACCOUNT_PASSWORD_LENGTH} characters`}
        isNew
        onSubmitEditing={submitForm}
      />
      <Button
        label="I already have an account"
        variant="link"
        onPress={() => router.replace('/sign-in')}
      />
    </Screen>
  );
}
