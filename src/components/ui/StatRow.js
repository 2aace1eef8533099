import { StyleSheet, View } from 'react-native';

import { Text } from './Text';
import { formatNumber } from '../../lib/text';
import { colors, maxFontScales, spacing } from '../../theme';

export function buildCountStat(count, noun) {
  return { label: count === 1 ? noun : `${noun}s`, value: formatNumber(count) };
}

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
          <Text
            variant="heading"
            color={color}
            isCentered
            isTabular
            maxFontSizeMultiplier={maxFontScales.display}
          >
            {value}
          </Text>
          <Text variant="caption" isCentered maxFontSizeMultiplier={maxFontScales.display}>
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', marginHorizontal: -spacing.md },
  stat: { flex: 1, gap: spacing.xs, paddingHorizontal: spacing.xs },
  divider: { borderLeftWidth: 1, borderLeftColor: colors.border },
});
