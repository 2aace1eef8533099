import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';

/** `gap` is a key of `spacing`. With `fills`, the view takes its parent's remaining space. */
export function Column({ gap = 'md', fills, style, ...props }) {
  return <View style={[{ gap: spacing[gap] }, fills && styles.fill, style]} {...props} />;
}

export function Row({ wraps, style, ...props }) {
  return <Column style={[styles.row, wraps && styles.wrap, style]} {...props} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
});
