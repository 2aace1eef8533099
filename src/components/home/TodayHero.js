import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { useRuntime } from '../../hooks/useRuntime';
import { formatCount, formatNumber } from '../../lib/text';
import { spacing } from '../../theme';
import { describeNextStudy } from '../study/nextStudy';
import { Button, Column, IconTile, Panel, ProgressBar, Row, Text } from '../ui';

function Count({ value, label }) {
  return (
    <View accessible role="group" aria-label={`${label}: ${value}`} style={styles.count}>
      <Text variant="heading" isTabular>
        {formatNumber(value)}
      </Text>
      <Text variant="caption" color="accentText">
        {label}
      </Text>
    </View>
  );
}

function MainCount({ value, label, title = label }) {
  return (
    <View accessible role="group" aria-label={`${label}: ${value}`} style={styles.mainCount}>
      <Text variant="label" color="accentText">
        {title}
      </Text>
      <Text variant="figure" isTabular>
        {formatNumber(value)}
      </Text>
    </View>
  );
}

function AllDone({ plan, doneCount }) {
  const now = useRuntime().clock.now();
  const hasCards = plan.nextDue !== null || plan.deferredNewCount > 0;
  return (
    <Panel variant="hero" style={styles.hero}>
      <Row gap="lg">
        <IconTile name={hasCards ? 'check' : 'edit-3'} />
        <Column gap="none" fills>
          <Text variant="heading" role="heading">
            {hasCards ? 'All done for now' : 'Nothing to study yet'}
          </Text>
          <Text variant="secondary" color="accentText">
            {describeNextStudy(plan, now)}
          </Text>
        </Column>
      </Row>
      {doneCount > 0 && (
        <Row>
          <Column fills>
            <ProgressBar label="Today's progress" fraction={1} />
          </Column>
          <Text variant="caption" color="good">
            {formatNumber(doneCount)} done today
          </Text>
        </Row>
      )}
    </Panel>
  );
}

export function TodayHero({ plan, doneCount }) {
  const remainingCount = plan.dueCount + plan.newCount;
  if (remainingCount === 0) return <AllDone plan={plan} doneCount={doneCount} />;

  const due = { label: 'Due today', value: plan.dueCount };
  const newCards = { label: 'New', title: 'New today', value: plan.newCount };
  const [mainCount, otherCount] = plan.dueCount > 0 ? [due, newCards] : [newCards, due];
  return (
    <Panel variant="hero" style={styles.hero}>
      <Row gap="xl" wraps style={styles.counts}>
        <MainCount {...mainCount} />
        <Count {...otherCount} />
        <Count value={doneCount} label="Done" />
      </Row>
      <ProgressBar
        label="Today's progress"
        fraction={doneCount / (doneCount + remainingCount)}
        gradient="heroBar"
      />
      {plan.dueCount === 0 && plan.deferredNewCount > 0 && (
        <Text variant="secondary" color="accentText">
          {formatCount(plan.deferredNewCount, 'more new card')} will follow on later days.
        </Text>
      )}
      <Button
        label="Study all"
        icon="play"
        variant="light"
        onPress={() => router.navigate('/study')}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({
  hero: { padding: spacing.xl },
  counts: { alignItems: 'flex-end' },
  mainCount: { flexGrow: 1 },
  count: { alignItems: 'center', paddingBottom: spacing.xs },
});
