import { useLocalSearchParams } from 'expo-router';

import { DeckDetail } from '../../../components/decks/DeckDetail';
import { Button, EmptyState, goHome, Header, QueryView, Screen } from '../../../components/ui';
import { useDeck, useDeleteDeck } from '../../../hooks/useDecks';
import { useToast } from '../../../hooks/useToast';

export default function DeckScreen() {
  const deckQuery = useDeck(useLocalSearchParams().id);
  const { showToast } = useToast();
  const deleteDeck = useDeleteDeck({
    onSuccess() {
      goHome();
      showToast('Deck deleted');
    },
  });

  if (deckQuery.data) return <DeckDetail deck={deckQuery.data} deleteDeck={deleteDeck} />;
  return (
    <Screen header={<Header />}>
      <QueryView query={deckQuery}>
        {() =>
          deleteDeck.isIdle && (
            <EmptyState
              icon="trash-2"
              title="This deck is gone"
              message="It was deleted on another device."
            >
              <Button label="Back to Home" onPress={goHome} />
            </EmptyState>
          )
        }
      </QueryView>
    </Screen>
  );
}
