import { StyleSheet } from 'react-native';

import { Icon } from './Icon';
import { Row } from './layout';
import { Text } from './Text';
import { colors, getTintStyle, maxFontScales, radii, spacing } from '../../theme';

/** `color` is a key of `colors`; without it the pill is neutral. */
export function Pill({ label, icon, color }) {
  return (
    <Row gap="xs" style={[styles.pill, color && getTintStyle(color)]}>
      {icon && <Icon name={icon} size="sm" color={color} />}
      <Text
        variant="caption"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={maxFontScales.display}
      >
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.pill,
  },
});
