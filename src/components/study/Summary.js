import { useEffect, useEffectEvent } from 'react';
import { StyleSheet, View } from 'react-native';

import { useStudyPlan } from '../../hooks/useDecks';
import { useHaptics } from '../../hooks/useHaptics';
import { useRuntime } from '../../hooks/useRuntime';
import { useHasDelayElapsed } from '../../hooks/useTimers';
import { formatDuration } from '../../lib/scheduling/timeLabels';
import {
  buildCountStat,
  Button,
  Column,
  ErrorBanner,
  goHome,
  Illustration,
  Intro,
  Panel,
  Screen,
  StatRow,
} from '../ui';
import { Confetti } from './Confetti';
import { describeNextStudy } from './nextStudy';
import { RatingBreakdown } from './RatingBreakdown';
import { TAP_GUARD_MS } from './StudyButtons';

// Reserves the height of a line that is still loading.
const BLANK_LINE = '\u00A0';

export function Summary({ summary, deckId, error, onUndo }) {
  const plan = useStudyPlan(deckId).data;
  const now = useRuntime().clock.now();
  const isReady = useHasDelayElapsed(TAP_GUARD_MS);
  const playSuccess = useEffectEvent(useHaptics().playSuccess);
  useEffect(() => {
    playSuccess();
  }, []);

  const footer = (
    <>
      <Button label="Done" disabled={!isReady} onPress={goHome} />
      <Button
        label="Undo last rating"
        icon="rotate-ccw"
        variant="link"
        disabled={!isReady}
        onPress={onUndo}
      />
    </>
  );
  return (
    <Screen footer={footer}>
      <Column gap="xl" style={styles.body}>
        <Column gap="sm">
          <View>
            <Confetti />
            <Illustration icon="check" />
          </View>
          <Intro
            title="Session complete"
            message={plan ? describeNextStudy(plan, now) : BLANK_LINE}
            isCentered
          />
        </Column>
        <ErrorBanner error={error} />
        <Column>
          <Panel variant="hero">
            <StatRow
              stats={[
                buildCountStat(summary.reviewedCount, 'Card'),
                { label: 'Time spent', value: formatDuration(summary.durationMs) },
              ]}
            />
          </Panel>
          <RatingBreakdown ratingCounts={summary.ratingCounts} />
        </Column>
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { flexGrow: 1, justifyContent: 'center' },
});
