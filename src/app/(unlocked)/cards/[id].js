import { useLocalSearchParams } from 'expo-router';

import { CardEditor } from '../../../components/cards/CardEditor';
import { Button, EmptyState, goBack, Header, QueryView, Screen } from '../../../components/ui';
import { useCardSnapshot } from '../../../hooks/useCards';
import { useRestoredInput } from '../../../hooks/useUnsavedInput';

export default function EditCardScreen() {
  const cardQuery = useCardSnapshot(useLocalSearchParams().id);
  const restoredInput = useRestoredInput();
  // Restored input stays editable even if the card was deleted while the vault was locked.
  const card = restoredInput?.card ?? cardQuery.data;

  if (card) {
    return <CardEditor card={card} deckId={card.deckId} restoredValues={restoredInput?.values} />;
  }
  return (
    <Screen header={<Header title="Edit card" />}>
      <QueryView query={cardQuery}>
        {() => (
          <EmptyState
            icon="trash-2"
            title="This card is gone"
            message="It was deleted on another device."
          >
            <Button label="Close" onPress={goBack} />
          </EmptyState>
        )}
      </QueryView>
    </Screen>
  );
}
