import { router } from 'expo-router';

import { useSheet } from '../../hooks/useSheet';
import { formatCount } from '../../lib/text';
import { CardList } from '../cards/CardList';
import {
  Button,
  ButtonRow,
  ConfirmSheet,
  EmptyState,
  Header,
  IconButton,
  MenuSheet,
  Screen,
} from '../ui';
import { DeckSheet } from './DeckSheet';
import { DeckSummary } from './DeckSummary';

export function DeckDetail({ deck, deleteDeck }) {
  const menuSheet = useSheet();
  const editSheet = useSheet();
  const deleteSheet = useSheet();
  const hasCards = deck.totalCount > 0;
  const openRoute = (pathname) => router.navigate({ pathname, params: { deckId: deck.id } });

  const footer = hasCards && (
    <ButtonRow>
      <Button
        label="Add card"
        icon="plus"
        variant="secondary"
        onPress={() => openRoute('/cards/new')}
      />
      <Button label="Study" icon="play" onPress={() => openRoute('/study')} />
    </ButtonRow>
  );

  return (
    <Screen
      header={
        <Header
          action={
            <IconButton label="Deck options" icon="more-horizontal" onPress={menuSheet.open} />
          }
        />
      }
      footer={footer}
      isScrollable={!hasCards}
    >
      {hasCards ? (
        <CardList deckId={deck.id} header={<DeckSummary deck={deck} />} />
      ) : (
        <>
          <DeckSummary deck={deck} />
          <EmptyState
            icon="edit-3"
            title="Add your first card"
            message="Put a question on the front and its answer on the back."
          >
            <Button label="Add card" icon="plus" onPress={() => openRoute('/cards/new')} />
          </EmptyState>
        </>
      )}
      <MenuSheet
        sheet={menuSheet}
        title={deck.name}
        items={[
          { icon: 'edit-2', label: 'Rename', onPress: editSheet.open },
          { icon: 'share', label: 'Export', onPress: () => openRoute('/export') },
          { icon: 'trash-2', label: 'Delete', isDestructive: true, onPress: deleteSheet.open },
        ]}
      />
      <DeckSheet sheet={editSheet} deck={deck} />
      <ConfirmSheet
        sheet={deleteSheet}
        title={`Delete “${deck.name}”?`}
        message={`This deletes the deck and its ${formatCount(deck.totalCount, 'card')} from all your devices. It can't be undone.`}
        confirmLabel="Delete deck"
        mutation={deleteDeck}
        onConfirm={() => deleteDeck.mutate(deck.id)}
      />
    </Screen>
  );
}
