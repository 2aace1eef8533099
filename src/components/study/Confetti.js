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
import { colors, durations } from '../../theme';

const PARTICLE_COUNT = 32;

function createParticles() {
  return range(PARTICLE_COUNT).map((index) => ({
    color: colors[RATINGS[index % RATINGS.length]],
    left: `${(index / PARTICLE_COUNT) * 100}%`,
    startY: random(-160, -20),
    fallDistance: random(260, 520),
    driftDistance: random(-40, 40),
    rotationDegrees: random(-540, 540),
  }));
}

function Particle({ progress, color, left, startY, fallDistance, driftDistance, rotationDegrees }) {
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0, 0.7, 1], [1, 1, 0]),
    transform: [
      { translateX: progress.get() * driftDistance },
      { translateY: startY + progress.get() * fallDistance },
      { rotate: `${progress.get() * rotationDegrees}deg` },
    ],
  }));
  return (
    <Animated.View style={[styles.particle, { left, backgroundColor: color }, animatedStyle]} />
  );
}

export function Confetti() {
  const [particles] = useState(createParticles);
  const progress = useSharedValue(0);

  useEffect(() => {
    progress.set(withTiming(1, { duration: durations.confetti, easing: Easing.out(Easing.quad) }));
  }, [progress]);

  if (useReducedMotion()) return null;
  return (
    <View aria-hidden style={styles.container}>
      {particles.map((particle) => (
        <Particle key={particle.left} progress={progress} {...particle} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
  particle: { position: 'absolute', width: 7, height: 12, borderRadius: 2 },
});
