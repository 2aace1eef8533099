import { StyleSheet, View } from 'react-native';

import { usePasswordStrength } from '../../hooks/useVault';
import { MIN_ENCRYPTION_PASSWORD_LENGTH } from '../../lib/account/schemas';
import { countCharacters } from '../../lib/text';
import { colors, radii, spacing } from '../../theme';
import { Column, Row, Text } from '../ui';

// Indexed by score.
const LEVELS = [
  { label: `${MIN_ENCRYPTION_PASSWORD_LENGTH}+ characters. Try a few random words.` },
  { label: 'Weak: easy to guess', color: 'again' },
  { label: 'Fair: another word would help', color: 'hard' },
  { label: 'Good', color: 'easy' },
  { label: 'Strong', color: 'good' },
];

export function StrengthMeter({ password }) {
  const isLongEnough = countCharacters(password) >= MIN_ENCRYPTION_PASSWORD_LENGTH;
  const score = usePasswordStrength(isLongEnough ? password : '');
  const { label, color } = LEVELS[score];
  return (
    <Column gap="sm">
      <Row gap="xs">
        {[1, 2, 3, 4].map((segment) => (
          <View
            key={segment}
            style={[styles.segment, segment <= score && { backgroundColor: colors[color] }]}
          />
        ))}
      </Row>
      <Text variant="secondary" color={color} aria-live="polite">
        {label}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  segment: {
    flex: 1,
    height: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.raised,
  },
});
