import { LinearGradient } from 'expo-linear-gradient';
import { useEffect, useState } from 'react';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsCompact } from './useIsCompact';
import { useToastOffset } from '../../hooks/useToast';
import { applyOpacity, colors, contentColumn, sizes, spacing } from '../../theme';

const FADE_COLORS = [applyOpacity(colors.page, 0), colors.page];
const MAX_STICKY_FOOTER_FRACTION = 0.25;

/**
 * A tall footer above the keyboard would cover the focused field. The keyboard is dismissed when
 * the footer becomes that tall, so that a new error in it is seen.
 */
function useFitsAboveKeyboard(footerHeight) {
  const fitsAboveKeyboard =
    footerHeight <= useWindowDimensions().height * MAX_STICKY_FOOTER_FRACTION;
  useEffect(() => {
    if (!fitsAboveKeyboard) Keyboard.dismiss();
  }, [fitsAboveKeyboard]);
  return fitsAboveKeyboard;
}

/**
 * A fixed header, scrolling content and a footer that stays above the keyboard, within the safe
 * area. Set `isScrollable` to false if the content is a list or scrolls by itself.
 *
 * Put the error of a submission in the footer, where it is visible at any scroll position.
 */
export function Screen({
  header,
  footer,
  children,
  refreshControl,
  isScrollable = true,
  hasTabBar = false,
  maxWidth = sizes.contentMaxWidth,
}) {
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const bottomInset = hasTabBar ? 0 : insets.bottom;
  const column = [contentColumn, { maxWidth }];
  const gap = useIsCompact() ? spacing.lg : spacing.xl;
  const isFooterSticky = useFitsAboveKeyboard(footerHeight) && isScrollable;
  useToastOffset(footerHeight);

  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: bottomInset }]}>
      {header && <View style={column}>{header}</View>}
      {isScrollable ? (
        <KeyboardAwareScrollView
          bottomOffset={(isFooterSticky ? footerHeight : 0) + spacing.xxl}
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
          contentContainerStyle={[column, styles.scrollContent, { gap }]}
          tabIndex={0}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={[column, styles.fixedContent]}>{children}</View>
      )}
      {footer && (
        <KeyboardStickyView
          enabled={isFooterSticky}
          offset={{ opened: bottomInset }}
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
        >
          <LinearGradient colors={FADE_COLORS} style={styles.fade} />
          <View style={[column, styles.footer]}>{footer}</View>
        </KeyboardStickyView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.page },
  scrollContent: { flexGrow: 1, paddingTop: spacing.sm, paddingBottom: spacing.xl },
  fixedContent: { flex: 1 },
  fade: {
    position: 'absolute',
    top: -spacing.lg,
    width: '100%',
    height: spacing.lg,
    pointerEvents: 'none',
  },
  footer: { gap: spacing.sm, paddingVertical: spacing.md, backgroundColor: colors.page },
});
