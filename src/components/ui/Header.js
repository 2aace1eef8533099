import { StyleSheet, View } from 'react-native';

import { IconButton } from './Button';
import { Column, Row } from './layout';
import { goBack } from './navigation';
import { Text } from './Text';
import { useIsCompact } from './useIsCompact';
import { maxFontScales, sizes, spacing } from '../../theme';

/** The top bar of a pushed screen. `action` is an optional button; a null `onBack` hides Back. */
export function Header({ title, subtitle, action, onBack = goBack }) {
  return (
    <Row gap="xs" style={styles.header}>
      <View style={styles.action}>
        {onBack && <IconButton label="Go back" icon="arrow-left" onPress={onBack} />}
      </View>
      <View style={styles.titles}>
        {Boolean(title) && (
          <Text
            variant="bodyStrong"
            role="heading"
            isCentered
            numberOfLines={1}
            maxFontSizeMultiplier={maxFontScales.display}
          >
            {title}
          </Text>
        )}
        {Boolean(subtitle) && (
          <Text
            variant="caption"
            isCentered
            numberOfLines={1}
            maxFontSizeMultiplier={maxFontScales.display}
          >
            {subtitle}
          </Text>
        )}
      </View>
      <View style={styles.action}>{action}</View>
    </Row>
  );
}

export function TabHeader({ title }) {
  return (
    <Text variant="title" role="heading" style={styles.tabHeader}>
      {title}
    </Text>
  );
}

/** A screen's large title, with an optional sentence below it. */
export function Intro({ title, message, isCentered }) {
  const messageVariant = useIsCompact() ? 'secondary' : 'body';
  return (
    <Column gap="sm">
      <Text variant="title" role="heading" isCentered={isCentered}>
        {title}
      </Text>
      {Boolean(message) && (
        <Text variant={messageVariant} color="secondaryText" isCentered={isCentered}>
          {message}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { marginHorizontal: -spacing.md, paddingVertical: spacing.sm },
  tabHeader: { paddingTop: spacing.lg, paddingBottom: spacing.sm },
  titles: { flex: 1 },
  action: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget },
});
