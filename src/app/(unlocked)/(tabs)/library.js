import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { LibraryDeckList } from '../../../components/library/LibraryDeckList';
import { LibraryQueryView } from '../../../components/library/LibraryQueryView';
import { Button, Column, EmptyState, Screen, SearchField, TabHeader } from '../../../components/ui';
import { useLibraryDecks } from '../../../hooks/useLibrary';

const MAX_QUERY_LENGTH = 200;

export default function LibraryScreen() {
  const [searchQuery, setSearchQuery] = useState('');
  const decksQuery = useLibraryDecks(searchQuery);
  return (
    <Screen hasTabBar header={<TabHeader title="Library" />}>
      <Column style={styles.body}>
        <SearchField
          label="Search decks"
          value={searchQuery}
          onChangeText={setSearchQuery}
          maxLength={MAX_QUERY_LENGTH}
        />
        <LibraryQueryView query={decksQuery}>
          {(decks) =>
            decks.length > 0 ? (
              <LibraryDeckList decks={decks} />
            ) : (
              <EmptyState
                icon="search"
                title="No matching decks"
                message="Try other words, or have a deck drafted on any topic."
              >
                <Button
                  label="Generate with AI"
                  icon="zap"
                  variant="secondary"
                  onPress={() =>
                    router.navigate({ pathname: '/generate', params: { topic: searchQuery } })
                  }
                />
              </EmptyState>
            )
          }
        </LibraryQueryView>
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { flexGrow: 1 },
});
