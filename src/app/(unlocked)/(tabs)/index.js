import { router } from 'expo-router';
import { RefreshControl } from 'react-native';

import { DeckSheet } from '../../../components/decks/DeckSheet';
import { HomeContent } from '../../../components/home/HomeContent';
import { HomeHeader } from '../../../components/home/HomeHeader';
import { SyncIssueBanner } from '../../../components/sync/SyncIssueBanner';
import { MenuSheet, QueryView, Screen } from '../../../components/ui';
import { useHomeOverview } from '../../../hooks/useDecks';
import { useSheet } from '../../../hooks/useSheet';
import { useSyncNow, useSyncStatus } from '../../../hooks/useSync';
import { colors } from '../../../theme';

export default function HomeScreen() {
  const overview = useHomeOverview();
  const syncStatus = useSyncStatus();
  const syncNow = useSyncNow();
  const menuSheet = useSheet();
  const deckSheet = useSheet();

  const refreshControl = (
    <RefreshControl
      refreshing={syncNow.isPending}
      onRefresh={syncNow.mutate}
      tintColor={colors.accentText}
      colors={[colors.accentText]}
      progressBackgroundColor={colors.raised}
    />
  );

  return (
    <Screen
      hasTabBar
      header={<HomeHeader syncStatus={syncStatus} onAdd={menuSheet.open} />}
      refreshControl={refreshControl}
    >
      {syncStatus?.phase === 'issue' && <SyncIssueBanner status={syncStatus} />}
      <QueryView query={overview}>
        {(data) =>
          syncStatus && (
            <HomeContent {...data} syncStatus={syncStatus} onCreateDeck={deckSheet.open} />
          )
        }
      </QueryView>
      <MenuSheet
        sheet={menuSheet}
        title="Add cards"
        items={[
          {
            icon: 'plus-square',
            label: 'New deck',
            description: 'Write your own cards',
            onPress: deckSheet.open,
          },
          {
            icon: 'zap',
            label: 'Generate with AI',
            description: 'Get a draft on any topic',
            onPress: () => router.navigate('/generate'),
          },
          {
            icon: 'download',
            label: 'Import file',
            description: 'Hushcards, Anki, Quizlet or CSV',
            onPress: () => router.navigate('/import'),
          },
        ]}
      />
      <DeckSheet sheet={deckSheet} />
    </Screen>
  );
}
