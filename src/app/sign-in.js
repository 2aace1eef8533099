import { router } from 'expo-router';

import { AuthErrorBanner } from '../components/auth/AuthErrorBanner';
import { EmailField } from '../components/auth/EmailField';
import { ExpiredSessionBanner } from '../components/auth/ExpiredSessionBanner';
import { SignOutSheet } from '../components/auth/SignOutSheet';
import { Button, Column, Header, Intro, PasswordField, Screen } from '../components/ui';
import { useSignIn } from '../hooks/useAccount';
import { useSession } from '../hooks/useRuntime';
import { useSheet } from '../hooks/useSheet';
import { useValidatedForm } from '../hooks/useValidatedForm';
import { signInSchema } from '../lib/account/schemas';

const MESSAGES_BY_STATUS = {
  401: {
    title: 'Wrong email or password',
    message: 'Use your account password, not your encryption password.',
  },
  429: { title: 'Too many attempts', message: 'Wait 15 minutes, or reset your password.' },
};

export default function SignInScreen() {
  const expiredAccount = useSession((state) => state.account);
  const form = useValidatedForm(signInSchema, { email: expiredAccount?.email ?? '', password: '' });
  const signIn = useSignIn();
  const signOutSheet = useSheet();
  const submitForm = () => form.submitTo(signIn);
  const openReset = () =>
    router.navigate({ pathname: '/reset', params: { email: form.getValues('email') } });

  const footer = (
    <>
      <AuthErrorBanner mutation={signIn} messagesByStatus={MESSAGES_BY_STATUS} />
      <Button label="Sign in" isBusy={signIn.isPending} onPress={submitForm} />
    </>
  );
  return (
    <Screen
      header={<Header onBack={expiredAccount ? null : () => router.dismissTo('/welcome')} />}
      footer={footer}
    >
      <Intro title="Welcome back" message="Sign in to get your cards on this phone." />
      {expiredAccount && !signIn.error && <ExpiredSessionBanner />}
      <EmailField control={form.control} {...form.getNextFieldProps('password')} />
      <Column gap="sm">
        <PasswordField
          control={form.control}
          name="password"
          label="Password"
          onSubmitEditing={submitForm}
        />
        <Button label="Forgot password?" variant="link" onPress={openReset} />
        {expiredAccount && (
          <Button
            label="Remove account from this phone"
            variant="link"
            onPress={signOutSheet.open}
          />
        )}
      </Column>
      {expiredAccount && <SignOutSheet sheet={signOutSheet} />}
    </Screen>
  );
}
