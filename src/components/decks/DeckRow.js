import { router } from 'expo-router';

import { formatCount, formatNumber } from '../../lib/text';
import { Pill, Row, Text } from '../ui';
import { DeckTile } from './DeckTile';

export function DeckRow({ deck: { id, name, icon, totalCount, dueCount, newCount } }) {
  const totalLabel = formatCount(totalCount, 'card');
  const dueLabel = `${formatNumber(dueCount)} due`;
  const newLabel = `${formatNumber(newCount)} new`;
  return (
    <DeckTile
      icon={icon}
      name={name}
      aria-label={`${name}, ${totalLabel}, ${dueLabel}, ${newLabel}`}
      onPress={() => router.navigate(`/decks/${id}`)}
    >
      <Row gap="sm" wraps>
        <Text variant="secondary">{totalLabel}</Text>
        {dueCount > 0 && <Pill label={dueLabel} color="good" />}
        {newCount > 0 && <Pill label={newLabel} color="accentText" />}
      </Row>
    </DeckTile>
  );
}
