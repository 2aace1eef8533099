import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useHaptics } from '../../hooks/useHaptics';
import { formatInterval } from '../../lib/scheduling/timeLabels';
import { colors, durations, radii, spacing } from '../../theme';
import { Text } from '../ui';
import { RATING_LABELS } from './ratingLabels';

const SWIPE_THRESHOLD = 90;
const POINTS_PER_DEGREE = 30;
const TIMING = { duration: durations.swipeExit };

function isPastThreshold(offset) {
  'worklet';
  return Math.abs(offset) >= SWIPE_THRESHOLD;
}

/** `direction` is 1 for a swipe to the right and -1 for one to the left. */
function SwipeFeedback({ rating, direction, outcomes, offset }) {
  const borderStyle = { borderColor: colors[rating] };
  const opacityStyle = useAnimatedStyle(() => ({
    opacity: clamp((offset.get() * direction) / SWIPE_THRESHOLD, 0, 1),
  }));
  return (
    <Animated.View aria-hidden style={[styles.feedback, borderStyle, opacityStyle]}>
      <View
        style={[
          styles.badge,
          borderStyle,
          { alignSelf: direction > 0 ? 'flex-start' : 'flex-end' },
        ]}
      >
        <Text variant="heading" color={rating}>
          {RATING_LABELS[rating]}
        </Text>
        <Text variant="caption" color="text">
          {formatInterval(outcomes[rating].scheduledDays)}
        </Text>
      </View>
    </Animated.View>
  );
}

/** A swipe to the right rates Good, and one to the left rates Again. */
export function SwipeArea({ isEnabled, outcomes, onRate, children }) {
  const { width } = useWindowDimensions();
  const { playSelection } = useHaptics();
  const offset = useSharedValue(0);

  async function commitSwipe(direction) {
    await onRate(direction > 0 ? 'good' : 'again');
    // Resets the offset if the rating could not be saved. Otherwise the card is being unmounted.
    offset.set(withTiming(0, TIMING));
  }

  const gesture = Gesture.Pan()
    .withTestId('card-swipe')
    .enabled(isEnabled)
    .activeOffsetX([-spacing.md, spacing.md])
    .failOffsetY([-spacing.xl, spacing.xl])
    .onUpdate(({ translationX }) => {
      if (isPastThreshold(translationX) && !isPastThreshold(offset.get())) {
        scheduleOnRN(playSelection);
      }
      offset.set(translationX);
    })
    .onEnd(({ translationX }, isCompleted) => {
      if (!isCompleted || !isPastThreshold(translationX)) {
        offset.set(withTiming(0, TIMING));
        return;
      }
      const direction = Math.sign(translationX);
      offset.set(
        withTiming(direction * width * 1.3, TIMING, (isFinished) => {
          if (isFinished) scheduleOnRN(commitSwipe, direction);
        }),
      );
    });
  const cardStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offset.get() }, { rotate: `${offset.get() / POINTS_PER_DEGREE}deg` }],
  }));

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <Animated.View style={[styles.card, cardStyle]}>
        {children}
        <SwipeFeedback rating="good" direction={1} outcomes={outcomes} offset={offset} />
        <SwipeFeedback rating="again" direction={-1} outcomes={outcomes} offset={offset} />
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1 },
  feedback: {
    position: 'absolute',
    inset: 0,
    padding: spacing.xl,
    paddingTop: spacing.xxl + spacing.xl,
    borderWidth: 2,
    borderRadius: radii.panel,
    pointerEvents: 'none',
  },
  badge: {
    alignItems: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderWidth: 2,
    borderRadius: radii.tile,
    backgroundColor: colors.page,
  },
});
