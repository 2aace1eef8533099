import { router } from 'expo-router';

import { useBiometricStatus, useLockVault, useSetBiometricsEnabled } from '../../hooks/useVault';
import { ListGroup, ListRow, Section, SwitchRow } from '../ui';
import { getBiometricUnlockLabel } from '../vault/biometricLabels';

export function SecuritySettings() {
  const { kind, isEnabled = false } = useBiometricStatus().data ?? {};
  const setBiometricsEnabled = useSetBiometricsEnabled();
  const lockVault = useLockVault();
  return (
    <Section title="Security">
      <ListGroup>
        <SwitchRow
          icon="unlock"
          label={getBiometricUnlockLabel(kind)}
          description={kind === null && 'Not set up on this phone'}
          disabled={!kind && !isEnabled}
          isOn={isEnabled}
          onChange={setBiometricsEnabled.mutate}
        />
        <ListRow
          icon="key"
          label="Change encryption password"
          onPress={() => router.navigate('/change-password')}
        />
        <ListRow icon="lock" label="Lock now" accessory={null} onPress={lockVault.mutate} />
      </ListGroup>
    </Section>
  );
}
