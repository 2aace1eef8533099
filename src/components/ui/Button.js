import { Children } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { Row } from './layout';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { colors, feedback, getTintStyle, radii, sizes, spacing } from '../../theme';

const VARIANTS = {
  primary: { color: 'onAccent', style: { backgroundColor: colors.accent } },
  secondary: {
    color: 'text',
    style: { backgroundColor: colors.raised, borderColor: colors.border },
  },
  light: { color: 'page', style: { backgroundColor: colors.text } },
  danger: { color: 'again', style: getTintStyle('error') },
  link: { color: 'accentText', style: { minHeight: sizes.touchTarget } },
  plain: { color: 'text' },
  muted: { color: 'secondaryText' },
};

// A disabled label stays readable, because it can say why the button is disabled.
const DISABLED_VARIANTS = {
  filled: { color: 'secondaryText', style: { backgroundColor: colors.panel } },
  link: { ...VARIANTS.link, color: 'secondaryText' },
};

export function Button({
  label,
  icon,
  variant = 'primary',
  isBusy = false,
  isDisabled = false,
  ...props
}) {
  const { color, style } = isDisabled
    ? (DISABLED_VARIANTS[variant] ?? DISABLED_VARIANTS.filled)
    : VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      style={[styles.control, styles.button, style]}
      {...props}
    >
      {isBusy && <ActivityIndicator color={colors[color]} aria-hidden />}
      {icon && !isBusy && <Icon name={icon} color={color} />}
      <Text variant="button" color={color} isCentered>
        {label}
      </Text>
    </Touchable>
  );
}

export function IconButton({ label, icon, variant = 'plain', isDisabled = false, onPress }) {
  const { color, style } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.control, styles.iconButton, style, isDisabled && styles.disabled]}
    >
      <Icon name={icon} size="lg" color={color} />
    </Touchable>
  );
}

/** Puts buttons side by side, or one per line when their labels do not fit. */
export function ButtonRow({ children }) {
  return (
    <Row gap="sm" wraps>
      {Children.map(children, (button) => button && <View style={styles.cell}>{button}</View>)}
    </Row>
  );
}

const styles = StyleSheet.create({
  control: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.transparent,
  },
  button: {
    flexDirection: 'row',
    gap: spacing.sm,
    minHeight: sizes.control,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  iconButton: { borderRadius: radii.pill },
  disabled: { opacity: feedback.disabledOpacity },
  cell: { flexGrow: 1, maxWidth: '100%' },
});
