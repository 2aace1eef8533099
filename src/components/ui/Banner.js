import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { Row } from './layout';
import { Text } from './Text';
import { describeError } from '../../lib/errorMessages';
import { getTintStyle, maxFontScales, radii, spacing } from '../../theme';

const TONES = {
  info: { color: 'accentText', defaultIcon: 'info' },
  warning: { color: 'warning', defaultIcon: 'alert-triangle' },
  error: { color: 'again', defaultIcon: 'alert-circle' },
};

/** `action` is an optional Button. The text size is capped, because a footer cannot scroll. */
export function Banner({ tone = 'info', icon, title, message, action }) {
  const { color, defaultIcon } = TONES[tone];

  useEffect(() => {
    if (tone === 'error') AccessibilityInfo.announceForAccessibility(title);
  }, [tone, title]);

  return (
    <Row role={tone === 'error' ? 'alert' : undefined} style={[styles.banner, getTintStyle(color)]}>
      <Icon name={icon ?? defaultIcon} color={color} />
      <View style={styles.texts}>
        <Text variant="button" color={color} maxFontSizeMultiplier={maxFontScales.display}>
          {title}
        </Text>
        <Text variant="secondary" color="text" maxFontSizeMultiplier={maxFontScales.display}>
          {message}
        </Text>
      </View>
      {action && <View style={styles.action}>{action}</View>}
    </Row>
  );
}

/** Renders nothing without an `error`. See describeError for `messagesByStatus`. */
export function ErrorBanner({ error, messagesByStatus }) {
  return error ? <Banner tone="error" {...describeError(error, messagesByStatus)} /> : null;
}

const styles = StyleSheet.create({
  banner: { padding: spacing.md, borderWidth: 1, borderRadius: radii.row },
  texts: { flex: 1 },
  action: { marginHorizontal: -spacing.md },
});
