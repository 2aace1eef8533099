import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';

import { Column } from './layout';
import { Text } from './Text';
import { colors, gradients, radii, spacing } from '../../theme';

const DIAGONAL = { start: { x: 0, y: 0 }, end: { x: 1, y: 1 } };
const FILLS = { panel: [colors.panel, colors.panel], hero: gradients.hero, row: gradients.row };

/** @param {{variant?: 'panel' | 'hero' | 'row'}} props */
export function Panel({ variant = 'panel', style, ...props }) {
  return (
    <LinearGradient
      colors={FILLS[variant]}
      style={[styles.panel, styles[variant], style]}
      {...DIAGONAL}
      {...props}
    />
  );
}

export function Section({ title, children }) {
  return (
    <Column>
      <Text variant="label" role="heading">
        {title}
      </Text>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  panel: {
    gap: spacing.lg,
    padding: spacing.lg,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.panel,
  },
  hero: { borderColor: colors.accentBorder },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, borderRadius: radii.row },
});
