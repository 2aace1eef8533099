import { StyleSheet, View } from 'react-native';

import { Text } from './Text';
import { colors, spacing } from '../../theme';

/** @param {{stats: {label: string, value: string, color?: string}[]}} props */
export function StatRow({ stats }) {
  return (
    <View style={styles.row}>
      {stats.map(({ label, value, color }, index) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          style={[styles.stat, index > 0 && styles.divider]}
        >
          <Text variant="heading" color={color} isCentered isTabular>
            {value}
          </Text>
          <Text variant="caption" isCentered>
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  stat: { flex: 1, gap: spacing.xs },
  divider: { borderLeftWidth: 1, borderLeftColor: colors.border },
});
