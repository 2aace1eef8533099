import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { useHaptics } from '../../hooks/useHaptics';
import { spacing } from '../../theme';
import { Column } from '../ui';
import { RatingButtons, RevealButton } from './StudyButtons';
import { StudyCard } from './StudyCard';
import { SwipeArea } from './SwipeArea';
import { SwipeHint } from './SwipeHint';

/** One presentation of one card. It is mounted anew each time, so the back always starts hidden. */
export function StudyStep({ card, onRate }) {
  const [isRevealed, setIsRevealed] = useState(false);
  const haptics = useHaptics();
  const revealAnswer = () => setIsRevealed(true);

  function rateCard(rating) {
    haptics.playImpact();
    return onRate(rating);
  }

  return (
    <Column fills style={styles.step}>
      <SwipeArea isEnabled={isRevealed} outcomes={card.outcomes} onRate={rateCard}>
        <StudyCard
          card={card}
          isRevealed={isRevealed}
          onReveal={revealAnswer}
          footer={isRevealed && <SwipeHint />}
        />
      </SwipeArea>
      {isRevealed ? (
        <RatingButtons outcomes={card.outcomes} onRate={rateCard} />
      ) : (
        <RevealButton onPress={revealAnswer} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  step: { paddingTop: spacing.sm, paddingBottom: spacing.lg },
});
