import { random, range } from 'es-toolkit';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { RATINGS } from '../../lib/scheduling/scheduler';
import { colors, durations, sizes } from '../../theme';
import { useIsCompact } from '../ui';

const PARTICLE_COUNT = 32;
const BURST_RADIUS = { x: 190, y: 100 };

function createParticles() {
  return range(PARTICLE_COUNT).map((index) => {
    const angle = (index / PARTICLE_COUNT) * 2 * Math.PI;
    const radiusFraction = random(0.6, 1);
    return {
      color: colors[RATINGS[index % RATINGS.length]],
      endX: Math.cos(angle) * BURST_RADIUS.x * radiusFraction,
      endY: Math.sin(angle) * BURST_RADIUS.y * radiusFraction,
      rotationDegrees: random(-540, 540),
    };
  });
}

function Particle({ progress, color, endX, endY, rotationDegrees }) {
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0, 0.9, 1], [1, 1, 0]),
    transform: [
      { translateX: progress.get() * endX },
      { translateY: progress.get() * endY },
      { rotate: `${progress.get() * rotationDegrees}deg` },
    ],
  }));
  return <Animated.View style={[styles.particle, { backgroundColor: color }, animatedStyle]} />;
}

/** A burst from the centre of its parent. Later siblings are drawn over it. */
export function Confetti() {
  const [particles] = useState(createParticles);
  const isCompact = useIsCompact();
  const progress = useSharedValue(0);

  useEffect(() => {
    progress.set(withTiming(1, { duration: durations.confetti, easing: Easing.out(Easing.cubic) }));
  }, [progress]);

  if (useReducedMotion()) return null;
  return (
    <View aria-hidden style={[styles.container, isCompact && styles.compact]}>
      {particles.map((particle, index) => (
        <Particle key={index} progress={progress} {...particle} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  compact: { transform: [{ scale: sizes.compactIllustration / sizes.illustration }] },
  particle: { position: 'absolute', width: 7, height: 12, borderRadius: 2 },
});
