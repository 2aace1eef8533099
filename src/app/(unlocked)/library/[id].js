import { router, useLocalSearchParams } from 'expo-router';

import { LibraryDeckPreview } from '../../../components/library/LibraryDeckPreview';
import { LibraryQueryView } from '../../../components/library/LibraryQueryView';
import { Button, ConfirmSheet, ErrorBanner, Header, Screen } from '../../../components/ui';
import {
  useImportedLibraryIds,
  useImportLibraryDeck,
  useLibraryDeck,
} from '../../../hooks/useLibrary';
import { useSheet } from '../../../hooks/useSheet';
import { useToast } from '../../../hooks/useToast';
import { formatCount } from '../../../lib/text';

export default function LibraryDeckScreen() {
  const { id } = useLocalSearchParams();
  const deckQuery = useLibraryDeck(id);
  const deck = deckQuery.data;
  const isImported = useImportedLibraryIds().has(id);
  const importDeck = useImportLibraryDeck();
  const confirmSheet = useSheet();
  const { showToast } = useToast();

  function startImport() {
    confirmSheet.close();
    importDeck.mutate(deck, {
      onSuccess(deckId) {
        router.replace(`/decks/${deckId}`);
        showToast(`${formatCount(deck.cardCount, 'card')} imported`);
      },
    });
  }

  if (!deck) {
    return (
      <Screen header={<Header title="Library" />}>
        <LibraryQueryView query={deckQuery} />
      </Screen>
    );
  }
  const footer = (
    <>
      <ErrorBanner error={importDeck.error} />
      <Button
        label={importDeck.isPending ? 'Importing' : 'Import'}
        icon="download"
        isBusy={importDeck.isPending}
        onPress={isImported ? confirmSheet.open : startImport}
      />
    </>
  );
  return (
    <Screen header={<Header title="Library" />} footer={footer}>
      <LibraryDeckPreview deck={deck} isImported={isImported} />
      <ConfirmSheet
        sheet={confirmSheet}
        title="Import it again?"
        message={`You already have “${deck.title}”. This adds a second deck with ${formatCount(deck.cardCount, 'new card')}.`}
        confirmLabel="Import again"
        isDestructive={false}
        onConfirm={startImport}
      />
    </Screen>
  );
}
