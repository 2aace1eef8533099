import { Children } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { Panel } from './Panel';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { colors, sizes, spacing } from '../../theme';

/** A panel of rows with dividers between them. */
export function ListGroup({ children }) {
  return (
    <Panel style={styles.group}>
      {Children.toArray(children).map((row, index) => (
        <View key={row.key} style={index > 0 && styles.divider}>
          {row}
        </View>
      ))}
    </Panel>
  );
}

/** With `onPress` the row is a button with a chevron, which `accessory` replaces. */
export function ListRow({
  icon,
  label,
  description,
  value,
  accessory,
  isDestructive = false,
  onPress,
  ...props
}) {
  const Container = onPress ? Touchable : View;
  return (
    <Container onPress={onPress} style={styles.row} {...props}>
      {icon && <Icon name={icon} color={isDestructive ? 'error' : 'accentText'} />}
      <View style={styles.texts}>
        <Text variant="button" color={isDestructive ? 'error' : 'text'} numberOfLines={3}>
          {label}
        </Text>
        {Boolean(description) && <Text variant="secondary">{description}</Text>}
      </View>
      {Boolean(value) && (
        <Text variant="secondary" style={styles.value}>
          {value}
        </Text>
      )}
      {accessory === undefined && onPress ? <Icon name="chevron-right" /> : accessory}
    </Container>
  );
}

const styles = StyleSheet.create({
  group: { gap: 0, padding: 0 },
  divider: { borderTopWidth: 1, borderTopColor: colors.border },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.control + spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1 },
  value: { maxWidth: '50%', textAlign: 'right' },
});
