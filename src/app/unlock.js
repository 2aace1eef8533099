import { StyleSheet } from 'react-native';

import {
  Banner,
  BrandMark,
  Button,
  Column,
  ErrorBanner,
  Intro,
  PasswordField,
  Screen,
  useIsCompact,
} from '../components/ui';
import { getBiometricUnlockLabel } from '../components/vault/biometricLabels';
import { ForgotPasswordSheet } from '../components/vault/ForgotPasswordSheet';
import { useSession } from '../hooks/useRuntime';
import { useSheet } from '../hooks/useSheet';
import { useValidatedForm } from '../hooks/useValidatedForm';
import { useBiometricUnlock, usePasswordUnlock } from '../hooks/useVault';
import { passwordSchema } from '../lib/account/schemas';
import { spacing } from '../theme';

export default function UnlockScreen() {
  const email = useSession((state) => state.account?.email);
  const form = useValidatedForm(passwordSchema, { password: '' });
  const { unlock, blockedSeconds } = usePasswordUnlock();
  const biometrics = useBiometricUnlock();
  const forgotSheet = useSheet();
  const isCompact = useIsCompact();
  const isBlocked = blockedSeconds > 0;
  const submitForm = () => form.submitTo(unlock);

  const footer = (
    <>
      {isBlocked ? (
        <Banner
          tone="warning"
          icon="clock"
          title="Too many attempts"
          message={`Try again in ${blockedSeconds} s.`}
        />
      ) : (
        <ErrorBanner error={unlock.error ?? biometrics.error} />
      )}
      <Button
        label={unlock.isPending ? 'Unlocking' : 'Unlock'}
        isBusy={unlock.isPending}
        isDisabled={isBlocked}
        onPress={submitForm}
      />
    </>
  );
  return (
    <Screen footer={footer}>
      <Column gap="xl" style={!isCompact && styles.tallBody}>
        <Column gap="sm" style={styles.brand}>
          <BrandMark size="md" />
          <Intro title="Your cards are locked" message={email} isCentered />
        </Column>
        {biometrics.isInvalidated && unlock.isIdle && (
          <Banner
            title="Biometrics have changed"
            message="Enter your password, then turn biometric unlock on again in Settings."
          />
        )}
        <Column gap="sm">
          <PasswordField
            control={form.control}
            name="password"
            label="Encryption password"
            readOnly={isBlocked}
            onSubmitEditing={submitForm}
          />
          <Button label="Forgot it?" variant="link" onPress={forgotSheet.open} />
          {biometrics.isAvailable && (
            <Button
              label={getBiometricUnlockLabel(biometrics.kind)}
              icon="unlock"
              variant="secondary"
              onPress={biometrics.showPrompt}
            />
          )}
        </Column>
      </Column>
      <ForgotPasswordSheet sheet={forgotSheet} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  // Not centred, so that the field stays still when an error appears.
  tallBody: { paddingTop: spacing.xxl * 3 },
  brand: { alignItems: 'center' },
});
