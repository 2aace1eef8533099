import { useLocalSearchParams } from 'expo-router';

import { FirstDownloadBanner } from '../../components/sync/FirstDownloadBanner';
import { ExportForm } from '../../components/transfer/ExportForm';
import { Header, QueryView, Screen } from '../../components/ui';
import { useDecks } from '../../hooks/useDecks';
import { useIsFirstDownload } from '../../hooks/useSync';

export default function ExportScreen() {
  const { deckId = null } = useLocalSearchParams();
  const decksQuery = useDecks();
  const isFirstDownload = useIsFirstDownload();

  if (isFirstDownload || !decksQuery.data) {
    return (
      <Screen header={<Header title="Export" />}>
        {isFirstDownload ? (
          <FirstDownloadBanner message="You can export once they have all arrived." />
        ) : (
          <QueryView query={decksQuery} />
        )}
      </Screen>
    );
  }
  return <ExportForm decks={decksQuery.data} initialDeckId={deckId} />;
}
