import { useStudyPlan } from '../../hooks/useDecks';
import { useRuntime } from '../../hooks/useRuntime';
import { formatNumber } from '../../lib/text';
import { describeNextStudy } from '../study/nextStudy';
import { buildCountStat, Column, Feature, IconTile, Panel, Row, StatRow, Text } from '../ui';

function getNameVariant(name) {
  if (name.length <= 24) return 'title';
  return name.length <= 60 ? 'heading' : 'bodyStrong';
}

function NextReview({ deckId }) {
  const plan = useStudyPlan(deckId).data;
  const now = useRuntime().clock.now();
  return (
    <Feature
      icon="check"
      title="All caught up"
      description={plan && describeNextStudy(plan, now)}
    />
  );
}

export function DeckSummary({ deck }) {
  return (
    <Column gap="lg">
      <Column gap="sm">
        <Row>
          <IconTile name={deck.icon} />
          <Text variant={getNameVariant(deck.name)} role="heading">
            {deck.name}
          </Text>
        </Row>
        {Boolean(deck.description) && <Text variant="secondary">{deck.description}</Text>}
      </Column>
      {deck.totalCount > 0 && (
        <Panel variant="hero">
          <StatRow
            stats={[
              buildCountStat(deck.totalCount, 'Card'),
              { label: 'Due', value: formatNumber(deck.dueCount), color: 'good' },
              { label: 'New', value: formatNumber(deck.newCount), color: 'accentText' },
            ]}
          />
          {deck.dueCount + deck.newCount === 0 && <NextReview deckId={deck.id} />}
        </Panel>
      )}
    </Column>
  );
}
