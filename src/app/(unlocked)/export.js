import { useLocalSearchParams } from 'expo-router';

import { ExportForm } from '../../components/transfer/ExportForm';
import { Header, QueryView, Screen } from '../../components/ui';
import { useDecks } from '../../hooks/useDecks';

export default function ExportScreen() {
  const { deckId = null } = useLocalSearchParams();
  const decksQuery = useDecks();

  if (!decksQuery.data) {
    return (
      <Screen header={<Header title="Export" />}>
        <QueryView query={decksQuery} />
      </Screen>
    );
  }
  return <ExportForm decks={decksQuery.data} initialDeckId={deckId} />;
}
