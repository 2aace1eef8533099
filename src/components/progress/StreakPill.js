import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { useStreak } from '../../hooks/useProgress';
import { iconSizes, maxFontScales, spacing } from '../../theme';
import { Text, Touchable } from '../ui';
import { FlameIcon } from './FlameIcon';

export function StreakPill() {
  const streak = useStreak();
  if (!streak?.dayCount) return null;
  return (
    <Touchable
      aria-label={`${streak.dayCount}-day streak`}
      onPress={() => router.navigate('/progress')}
      style={styles.pill}
    >
      <FlameIcon size={iconSizes.lg} isLit={streak.hasStudiedToday} />
      <Text
        variant="bodyStrong"
        color="streak"
        isTabular
        maxFontSizeMultiplier={maxFontScales.display}
      >
        {streak.dayCount}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
  },
});
