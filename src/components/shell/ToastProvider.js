import { useEffect, useState } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ToastContext, ToastOffsetContext } from '../../hooks/useToast';
import { useTransitionProgress } from '../../hooks/useTransitionProgress';
import { colors, durations, radii, sizes, spacing } from '../../theme';
import { Icon, Text } from '../ui';

export function ToastProvider({ children }) {
  const [toast, setToast] = useState({ isOpen: false });
  const { isMounted, progress } = useTransitionProgress(toast.isOpen);
  const [offset, setOffset] = useState(0);
  const insets = useSafeAreaInsets();
  const bottom = insets.bottom + Math.max(offset, sizes.tabBar + spacing.lg);

  const [controls] = useState(() => ({
    showToast(message, { isError = false } = {}) {
      setToast({ message, isError, isOpen: true });
      AccessibilityInfo.announceForAccessibility(message);
    },
    hideToast: () => setToast((currentToast) => ({ ...currentToast, isOpen: false })),
  }));

  useEffect(() => {
    if (!toast.isOpen) return undefined;
    const timer = setTimeout(controls.hideToast, durations.toast);
    return () => clearTimeout(timer);
  }, [toast, controls]);

  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * spacing.lg }],
  }));

  return (
    <ToastContext value={controls}>
      <ToastOffsetContext value={setOffset}>{children}</ToastOffsetContext>
      {isMounted && (
        <KeyboardStickyView offset={{ opened: insets.bottom }} style={[styles.anchor, { bottom }]}>
          <Animated.View style={[styles.toast, animatedStyle]}>
            <Icon
              name={toast.isError ? 'alert-circle' : 'check-circle'}
              color={toast.isError ? 'error' : 'success'}
            />
            <Text variant="button">{toast.message}</Text>
          </Animated.View>
        </KeyboardStickyView>
      )}
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  anchor: { position: 'absolute', width: '100%', alignItems: 'center', pointerEvents: 'none' },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    maxWidth: '90%',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderColor: colors.accentBorder,
    borderRadius: radii.panel,
    backgroundColor: colors.accentTint,
    boxShadow: `0 4px 16px ${colors.backdrop}`,
  },
});
