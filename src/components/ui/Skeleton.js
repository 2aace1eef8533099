import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

import { useHasDelayElapsed } from '../../hooks/useTimers';
import { colors, durations, feedback, radii, spacing } from '../../theme';

/** One pulsing block per entry of `heights`. It appears after a delay, so fast loads never flash. */
export function Skeleton({ heights = [160, 76, 76, 76] }) {
  const isVisible = useHasDelayElapsed(durations.skeletonDelay);
  const opacity = useSharedValue(1);

  useEffect(() => {
    opacity.set(
      withRepeat(withTiming(feedback.disabledOpacity, { duration: durations.pulse }), -1, true),
    );
  }, [opacity]);

  if (!isVisible) return null;
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={[styles.skeleton, { opacity }]}
    >
      {heights.map((height, index) => (
        <View key={index} style={[styles.block, { height }]} />
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.md },
  block: { borderRadius: radii.row, backgroundColor: colors.raised },
});
