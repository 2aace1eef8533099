import { resolveDeckIcon } from '../../lib/cards/schemas';
import { formatCount } from '../../lib/text';
import { CardPreviewList } from '../cards/CardPreview';
import { IconTile, Panel, Pill, Row, Section, Text } from '../ui';

const PREVIEW_CARD_COUNT = 10;

export function LibraryDeckPreview({ deck, isImported }) {
  const previewCards = deck.cards.slice(0, PREVIEW_CARD_COUNT);
  return (
    <>
      <Panel variant="hero">
        <Row>
          <IconTile name={resolveDeckIcon(deck.icon)} />
          <Text variant="heading" role="heading">
            {deck.title}
          </Text>
        </Row>
        <Text>{deck.description}</Text>
        <Row gap="sm" wraps>
          <Pill icon="layers" label={formatCount(deck.cardCount, 'card')} color="accentText" />
          <Pill label={deck.subject} color="accentText" />
          {isImported && <Pill icon="check" label="Imported" color="good" />}
        </Row>
      </Panel>
      <Section title={`First ${formatCount(previewCards.length, 'card')}`}>
        <CardPreviewList cards={previewCards} />
      </Section>
    </>
  );
}
