import { useCallback, useEffect, useState } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ToastContext } from '../../hooks/useToast';
import { useTransitionProgress } from '../../hooks/useTransitionProgress';
import { colors, durations, radii, sizes, spacing } from '../../theme';
import { Icon, Text } from '../ui';

export function ToastProvider({ children }) {
  const [toast, setToast] = useState({ isOpen: false });
  const { isMounted, progress } = useTransitionProgress(toast.isOpen);
  const insets = useSafeAreaInsets();

  const showToast = useCallback((message, { isError = false } = {}) => {
    setToast({ message, isError, isOpen: true });
    AccessibilityInfo.announceForAccessibility(message);
  }, []);

  useEffect(() => {
    if (!toast.isOpen) return undefined;
    const timer = setTimeout(() => setToast({ ...toast, isOpen: false }), durations.toast);
    return () => clearTimeout(timer);
  }, [toast]);

  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (progress.get() - 1) * spacing.lg }],
  }));

  return (
    <ToastContext value={showToast}>
      {children}
      {isMounted && (
        <Animated.View style={[styles.toast, { top: insets.top + spacing.sm }, animatedStyle]}>
          <Icon
            name={toast.isError ? 'alert-circle' : 'check-circle'}
            color={toast.isError ? 'error' : 'success'}
          />
          <Text variant="button">{toast.message}</Text>
        </Animated.View>
      )}
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    alignSelf: 'center',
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
    backgroundColor: colors.raised,
    boxShadow: `0 4px 24px 12px ${colors.backdrop}`,
    pointerEvents: 'none',
  },
});
