import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { colors, durations, feedback, gradients, radii, sizes } from '../../theme';

const HORIZONTAL = { start: { x: 0, y: 0 }, end: { x: 1, y: 0 } };

function BarFill({ fraction, gradient, style }) {
  const animatedStyle = useAnimatedStyle(() => ({
    width: withTiming(`${fraction * 100}%`, { duration: durations.progressBar }),
  }));
  return (
    <Animated.View style={[styles.fill, style, animatedStyle]}>
      <LinearGradient
        colors={gradients[gradient]}
        style={StyleSheet.absoluteFill}
        {...HORIZONTAL}
      />
    </Animated.View>
  );
}

/** `startedFraction` draws a fainter fill for work that has begun but is not finished. */
export function ProgressBar({ label, fraction, startedFraction, gradient = 'progressBar' }) {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(fraction * 100)}
      style={styles.track}
    >
      {startedFraction !== undefined && (
        <BarFill fraction={startedFraction} gradient={gradient} style={styles.started} />
      )}
      <BarFill fraction={fraction} gradient={gradient} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    height: sizes.progressBar,
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: colors.pill,
  },
  fill: { position: 'absolute', height: '100%', overflow: 'hidden', borderRadius: radii.pill },
  started: { opacity: feedback.disabledOpacity },
});
