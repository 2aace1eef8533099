import { StyleSheet } from 'react-native';

import { RECALL_DAY_COUNT } from '../../lib/progress/progress';
import { formatCount, formatPercent } from '../../lib/text';
import { Column, Feature, Panel, Pill, Row, Text } from '../ui';
import { RecallChart } from './RecallChart';

// Differences below this are sampling noise.
const TARGET_TOLERANCE = 0.025;

function compareWithTarget(recall, targetRetention) {
  if (recall < targetRetention - TARGET_TOLERANCE) {
    return { label: 'Below target', icon: 'arrow-down', color: 'hard' };
  }
  if (recall > targetRetention + TARGET_TOLERANCE) {
    return { label: 'Above target', icon: 'arrow-up', color: 'good' };
  }
  return { label: 'On target', icon: 'check', color: 'good' };
}

export function RecallPanel({ recall, testedCount, targetRetention, weeks }) {
  return (
    <Panel>
      {recall === null ? (
        <Feature
          icon="target"
          title="Nothing to measure yet"
          description="Recall appears once cards you've learned come back for review."
        />
      ) : (
        <Column gap="none">
          <Row wraps style={styles.figureRow}>
            <Text variant="figure">{formatPercent(recall)}</Text>
            <Pill {...compareWithTarget(recall, targetRetention)} />
          </Row>
          <Text variant="secondary">
            of {formatCount(testedCount, 'review')} in the last {RECALL_DAY_COUNT} days
          </Text>
        </Column>
      )}
      {weeks.some((week) => week.recall !== null) && (
        <RecallChart weeks={weeks} targetRetention={targetRetention} />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  figureRow: { justifyContent: 'space-between' },
});
