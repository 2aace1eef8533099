import { Keyboard, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { IconButton } from './Button';
import { Overlay } from './Overlay';
import { useModalBehavior } from './OverlayHost';
import { Text } from './Text';
import { useTransitionProgress } from '../../hooks/useTransitionProgress';
import { colors, contentColumn, durations, radii, spacing } from '../../theme';

const SLIDE_DISTANCE = 160;
const DISMISS_DISTANCE = 80;

function SheetSurface({ title, progress, onClose, children }) {
  const insets = useSafeAreaInsets();
  const dragOffset = useSharedValue(0);
  const dragGesture = Gesture.Pan()
    .activeOffsetY(spacing.sm)
    .onUpdate((event) => dragOffset.set(Math.max(0, event.translationY)))
    .onEnd((event) => {
      if (event.translationY > DISMISS_DISTANCE) scheduleOnRN(onClose);
      dragOffset.set(withTiming(0, { duration: durations.overlay }));
    });
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - progress.get()) * SLIDE_DISTANCE + dragOffset.get() }],
  }));

  return (
    <Animated.View
      role="dialog"
      aria-modal
      aria-label={title}
      onAccessibilityEscape={onClose}
      style={[
        styles.surface,
        { marginTop: insets.top + spacing.lg, paddingBottom: insets.bottom },
        animatedStyle,
      ]}
    >
      <GestureDetector gesture={dragGesture}>
        <View collapsable={false}>
          <View style={styles.handle} />
          <View style={styles.titleRow}>
            <Text variant="heading" role="heading" numberOfLines={3} style={styles.title}>
              {title}
            </Text>
            <IconButton label="Close" icon="x" variant="muted" onPress={onClose} />
          </View>
        </View>
      </GestureDetector>
      {children}
    </Animated.View>
  );
}

export function SheetBody({ footer, children }) {
  return (
    <>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        tabIndex={0}
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollView>
      {footer && <View style={styles.footer}>{footer}</View>}
    </>
  );
}

/**
 * A bottom sheet around a SheetBody. `sheet` comes from useSheet. Keep a form's state in a child
 * component, which is mounted anew each time the sheet opens.
 */
export function Sheet({ sheet, ...surfaceProps }) {
  const { isMounted, progress } = useTransitionProgress(sheet.isOpen);
  const insets = useSafeAreaInsets();
  const fadeStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  useModalBehavior(sheet.isOpen, sheet.close);

  // A tap that is meant to hide the keyboard must not discard what was typed.
  function handleBackdropPress() {
    if (Keyboard.isVisible()) Keyboard.dismiss();
    else sheet.close();
  }

  if (!isMounted) return null;
  return (
    <Overlay>
      <Animated.View
        aria-hidden={!sheet.isOpen}
        style={[styles.overlay, !sheet.isOpen && styles.closing, fadeStyle]}
      >
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={handleBackdropPress}
          style={StyleSheet.absoluteFill}
        />
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-insets.bottom}
          style={styles.container}
        >
          <SheetSurface progress={progress} onClose={sheet.close} {...surfaceProps} />
        </KeyboardAvoidingView>
      </Animated.View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, overflow: 'hidden', backgroundColor: colors.backdrop },
  closing: { pointerEvents: 'none' },
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  surface: {
    ...contentColumn,
    flexShrink: 1,
    paddingHorizontal: 0,
    borderTopLeftRadius: radii.panel,
    borderTopRightRadius: radii.panel,
    backgroundColor: colors.panel,
    boxShadow: `0 0 0 1px ${colors.border}`,
  },
  handle: {
    alignSelf: 'center',
    width: spacing.xxl,
    height: spacing.xs,
    marginTop: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.inputBorder,
  },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    padding: spacing.xs,
    paddingLeft: spacing.lg,
  },
  title: { marginVertical: spacing.sm },
  content: { gap: spacing.lg, padding: spacing.lg, paddingTop: spacing.xs },
  footer: { gap: spacing.sm, padding: spacing.lg, paddingTop: spacing.sm },
});
