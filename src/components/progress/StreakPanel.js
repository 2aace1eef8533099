import { sizes } from '../../theme';
import { Column, Panel, Row, Text } from '../ui';
import { FlameIcon } from './FlameIcon';

function describeStreak({ dayCount, hasStudiedToday }) {
  if (hasStudiedToday) return "You've studied today.";
  return dayCount > 0 ? 'Study today to keep it going.' : 'Study today to start one.';
}

export function StreakPanel({ streak }) {
  return (
    <Panel variant="hero">
      <Row gap="lg">
        <FlameIcon size={sizes.touchTarget} isLit={streak.hasStudiedToday} />
        <Column gap="none" fills>
          <Text variant="heading">
            {streak.dayCount > 0 ? `${streak.dayCount}-day streak` : 'No streak yet'}
          </Text>
          <Text variant="secondary" color="accentText">
            {describeStreak(streak)}
          </Text>
        </Column>
      </Row>
    </Panel>
  );
}
