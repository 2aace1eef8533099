import { formatNumber } from '../../lib/text';
import { Column, IconTile, Panel, Row, StatRow, Text } from '../ui';

export function DeckSummary({ deck }) {
  return (
    <Column gap="lg">
      <Column gap="sm">
        <Row>
          <IconTile name={deck.icon} />
          <Text variant="title" role="heading">
            {deck.name}
          </Text>
        </Row>
        {deck.description && <Text variant="secondary">{deck.description}</Text>}
      </Column>
      {deck.totalCount > 0 && (
        <Panel>
          <StatRow
            stats={[
              { label: 'Cards', value: formatNumber(deck.totalCount) },
              { label: 'Due', value: formatNumber(deck.dueCount), color: 'good' },
              { label: 'New', value: formatNumber(deck.newCount), color: 'accentText' },
            ]}
          />
        </Panel>
      )}
    </Column>
  );
}
