/**
 * These controls replace each other in the same position. Each ignores taps briefly after it
 * appears, so that a double tap cannot reveal or rate by accident.
 */
import { StyleSheet } from 'react-native';

import { useHasDelayElapsed } from '../../hooks/useTimers';
import { RATINGS } from '../../lib/scheduling/scheduler';
import { formatInterval } from '../../lib/scheduling/timeLabels';
import { colors, durations, getTintStyle, maxFontScales, radii, sizes, spacing } from '../../theme';
import { Row, Text, Touchable } from '../ui';
import { RATING_LABELS } from './ratingLabels';

export const TAP_GUARD_MS = durations.flipHalf * 2;

export function RevealButton({ onPress }) {
  const isReady = useHasDelayElapsed(TAP_GUARD_MS);
  return (
    <Touchable disabled={!isReady} onPress={onPress} style={[styles.button, styles.revealButton]}>
      <Text variant="bodyStrong" color="onAccent">
        Show answer
      </Text>
    </Touchable>
  );
}

export function RatingButtons({ outcomes, onRate }) {
  const isReady = useHasDelayElapsed(TAP_GUARD_MS);
  const textProps = { numberOfLines: 1, maxFontSizeMultiplier: maxFontScales.display };
  return (
    <Row gap="sm">
      {RATINGS.map((rating) => {
        const interval = formatInterval(outcomes[rating].scheduledDays);
        return (
          <Touchable
            key={rating}
            aria-label={`${RATING_LABELS[rating]}, ${interval}`}
            disabled={!isReady}
            onPress={() => onRate(rating)}
            style={[styles.button, styles.ratingButton, getTintStyle(rating)]}
          >
            <Text variant="button" color={rating} {...textProps}>
              {RATING_LABELS[rating]}
            </Text>
            <Text variant="caption" color="text" {...textProps}>
              {interval}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.studyButton,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: spacing.xs,
    borderRadius: radii.row,
  },
  revealButton: { backgroundColor: colors.accent },
  ratingButton: { flex: 1, borderWidth: 1 },
});
