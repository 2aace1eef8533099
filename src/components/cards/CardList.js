import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { useDeckCards } from '../../hooks/useCards';
import { formatCount } from '../../lib/text';
import { spacing } from '../../theme';
import { Button, Column, EmptyState, QueryView, SearchField, Text } from '../ui';
import { CardRow } from './CardRow';

function Separator() {
  return <View style={styles.separator} />;
}

/** A deck's virtualised, searchable rows. A search hides `header`, to make room above the keyboard. */
export function CardList({ deckId, header }) {
  const [searchQuery, setSearchQuery] = useState('');
  const { cardsQuery, isSearching, loadNextPage } = useDeckCards(deckId, searchQuery);
  const [isSearchFocused, setIsSearchFocused] = useState(false);
  const isTyping = useKeyboardState((state) => state.isVisible) && isSearchFocused;
  const cards = cardsQuery.data ?? [];

  const listHeader = (
    <Column gap="lg" style={styles.header}>
      {searchQuery === '' && !isTyping && header}
      <SearchField
        label="Search cards"
        value={searchQuery}
        onChangeText={setSearchQuery}
        onFocusChange={setIsSearchFocused}
      />
      {isSearching && cards.length > 0 && (
        <Text variant="label" aria-live="polite">
          {formatCount(cards.length, 'card')} found
        </Text>
      )}
    </Column>
  );
  const emptyState = (
    <QueryView query={cardsQuery} skeletonHeights={[80, 80, 80]}>
      {() => (
        <EmptyState icon="search" title="No matching cards" message="Try fewer or different words.">
          <Button label="Show all cards" variant="secondary" onPress={() => setSearchQuery('')} />
        </EmptyState>
      )}
    </QueryView>
  );

  return (
    <FlashList
      data={cards}
      keyExtractor={(card) => card.id}
      renderItem={({ item }) => <CardRow card={item} />}
      ListHeaderComponent={listHeader}
      ListEmptyComponent={emptyState}
      ItemSeparatorComponent={Separator}
      onEndReached={loadNextPage}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.lg },
  content: { paddingTop: spacing.sm, paddingBottom: spacing.lg },
  separator: { height: spacing.sm },
});
