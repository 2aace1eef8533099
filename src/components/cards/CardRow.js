import { router } from 'expo-router';
import { View } from 'react-native';

import { useRuntime } from '../../hooks/useRuntime';
import { formatDueTime } from '../../lib/scheduling/timeLabels';
import { Column, Icon, Panel, Row, Text, Touchable } from '../ui';
import { StatePill } from './StatePill';

/** Opens the card's editor. `details` replaces the state and due date. */
export function CardRow({ card, details }) {
  const now = useRuntime().clock.now();
  return (
    <Touchable onPress={() => router.navigate(`/cards/${card.id}`)}>
      <Panel variant="row">
        <Column gap="sm" fills>
          <Text variant="button" color={card.isUnreadable ? 'error' : 'text'} numberOfLines={2}>
            {card.isUnreadable ? 'Unreadable card' : card.front}
          </Text>
          <Row gap="sm" wraps>
            {details ?? (
              <>
                <StatePill state={card.state} />
                {card.state !== 'new' && (
                  <Text variant="secondary">Due {formatDueTime(card.due, now)}</Text>
                )}
              </>
            )}
          </Row>
        </Column>
        {card.imageId && (
          <View role="img" aria-label="Has an image">
            <Icon name="image" />
          </View>
        )}
        <Icon name="chevron-right" />
      </Panel>
    </Touchable>
  );
}
