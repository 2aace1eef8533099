import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { useSheet } from '../../hooks/useSheet';
import { useToast } from '../../hooks/useToast';
import { useDiscardGuard } from '../../hooks/useUnsavedInput';
import { listCheckedCards } from '../../lib/cards/drafts';
import { formatCount } from '../../lib/text';
import { spacing } from '../../theme';
import { Button, Column, DiscardSheet, Header, Row, Screen, Text } from '../ui';
import { DestinationSheet } from './DestinationSheet';
import { DraftCardRow } from './DraftCardRow';

/** `onChange(null)` discards the draft, which returns to the topic. */
export function DraftReview({ draft, onChange }) {
  const destinationSheet = useSheet();
  const discardGuard = useDiscardGuard(true);
  const { showToast } = useToast();
  const checkedCount = listCheckedCards(draft).length;
  const areAllChecked = checkedCount === draft.cards.length;

  const setCards = (cards) => onChange(cards.length > 0 ? { ...draft, cards } : null);
  const replaceCard = (newCard) =>
    setCards(draft.cards.map((card) => (card.key === newCard.key ? newCard : card)));
  const deleteCard = (key) => setCards(draft.cards.filter((card) => card.key !== key));
  const toggleAllCards = () =>
    setCards(draft.cards.map((card) => ({ ...card, checked: !areAllChecked })));

  function openDeck(deckId) {
    discardGuard.allowLeaving();
    router.replace(`/decks/${deckId}`);
    showToast(`${formatCount(checkedCount, 'card')} added`);
  }

  const addLabel = checkedCount > 0 ? `Add to deck (${checkedCount})` : 'Select at least one card';
  return (
    <Screen
      header={<Header title="Review draft" subtitle={draft.topic} />}
      footer={
        <Button label={addLabel} isDisabled={checkedCount === 0} onPress={destinationSheet.open} />
      }
    >
      <Column gap="sm">
        <Row gap="none" wraps style={styles.selectionRow}>
          <Column gap="none">
            <Text variant="bodyStrong" aria-live="polite">
              {checkedCount} of {draft.cards.length} selected
            </Text>
            <Text variant="secondary">AI can get facts wrong.</Text>
          </Column>
          <Button
            label={areAllChecked ? 'Select none' : 'Select all'}
            variant="link"
            onPress={toggleAllCards}
          />
        </Row>
        {draft.cards.map((card) => (
          <DraftCardRow
            key={card.key}
            card={card}
            onChange={replaceCard}
            onDelete={() => deleteCard(card.key)}
          />
        ))}
      </Column>
      <DestinationSheet sheet={destinationSheet} draft={draft} onSaved={openDeck} />
      <DiscardSheet
        guard={{ ...discardGuard, discardInput: () => onChange(null) }}
        title="Discard draft?"
        message={`Its ${formatCount(draft.cards.length, 'card')} will be lost.`}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  selectionRow: {
    justifyContent: 'space-between',
    marginRight: -spacing.lg,
    marginBottom: spacing.xs,
  },
});
