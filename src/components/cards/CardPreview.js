import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';
import { Column, ListGroup, Text } from '../ui';

/** Both sides of a card that is not in a deck yet. */
export function CardPreview({ card: { front, back, notes }, ...columnProps }) {
  return (
    <Column gap="xs" {...columnProps}>
      <Text variant="button" numberOfLines={6}>
        {front}
      </Text>
      <Text variant="button" color="accentText" numberOfLines={6}>
        {back}
      </Text>
      {Boolean(notes) && (
        <Text variant="secondary" numberOfLines={3}>
          {notes}
        </Text>
      )}
    </Column>
  );
}

export function CardPreviewList({ cards }) {
  return (
    <ListGroup>
      {cards.map((card, index) => (
        <CardPreview key={index} card={card} style={styles.row} />
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  row: { padding: spacing.lg },
});
