import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { useTransitionProgress } from '../../hooks/useTransitionProgress';
import { durations, spacing } from '../../theme';
import { StatePill } from '../cards/StatePill';
import { Column, IconButton, Panel, Row, Text } from '../ui';
import { CardBack, CardFront } from './CardFaces';

export function StudyCard({ card, isRevealed, onReveal, footer }) {
  const [isBackShown, setIsBackShown] = useState(false);
  const { progress: opacity } = useTransitionProgress(true);
  const scaleX = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: opacity.get(),
    transform: [{ scaleX: scaleX.get() }],
  }));

  // The faces are swapped halfway, while the card has no width.
  useEffect(() => {
    if (!isRevealed) return undefined;
    const timing = { duration: durations.flipHalf };
    scaleX.set(withSequence(withTiming(0.01, timing), withTiming(1, timing)));
    const timer = setTimeout(() => setIsBackShown(true), durations.flipHalf);
    return () => clearTimeout(timer);
  }, [isRevealed, scaleX]);

  return (
    <Animated.View style={[styles.container, animatedStyle]}>
      <Panel variant={isBackShown ? 'hero' : 'panel'} style={styles.card}>
        <Row gap="sm" style={styles.toolbar}>
          <StatePill state={card.state} />
          <Column fills>
            <Text variant="caption" numberOfLines={1}>
              {card.deckName}
            </Text>
          </Column>
          <IconButton
            label="Edit card"
            icon="edit-2"
            variant="muted"
            onPress={() => router.navigate(`/cards/${card.id}`)}
          />
        </Row>
        {isBackShown ? <CardBack card={card} /> : <CardFront card={card} onPress={onReveal} />}
        {footer}
      </Panel>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  card: { flex: 1, gap: 0, padding: 0 },
  toolbar: { padding: spacing.xs, paddingLeft: spacing.lg },
});
