import { router } from 'expo-router';

import { DeckRow } from '../decks/DeckRow';
import { FirstDownload } from '../sync/FirstDownload';
import { Button, EmptyState, Section, Skeleton } from '../ui';
import { TodayHero } from './TodayHero';

export function HomeContent({ decks, plan, doneCount, syncStatus, onCreateDeck }) {
  const isFirstDownload = syncStatus.lastSyncedAt === null;

  if (decks.length === 0 && !isFirstDownload) {
    return (
      <EmptyState icon="layers" title="No decks yet" message="What would you like to learn?">
        <Button label="Create a deck" icon="plus" onPress={onCreateDeck} />
        <Button
          label="Browse the library"
          icon="book-open"
          variant="secondary"
          onPress={() => router.navigate('/library')}
        />
        <Button
          label="Generate with AI"
          icon="zap"
          variant="secondary"
          onPress={() => router.navigate('/generate')}
        />
      </EmptyState>
    );
  }
  if (decks.length === 0 && syncStatus.phase !== 'syncing') {
    return (
      <EmptyState
        icon="cloud-off"
        title="Download paused"
        message="Your cards will arrive as soon as the connection is back."
      />
    );
  }
  return (
    <>
      {isFirstDownload ? (
        <FirstDownload decks={decks} status={syncStatus} />
      ) : (
        <TodayHero plan={plan} doneCount={doneCount} />
      )}
      {decks.length === 0 && <Skeleton heights={[84, 84, 84]} />}
      {decks.length > 0 && (
        <Section title="Your decks">
          {decks.map((deck) => (
            <DeckRow key={deck.id} deck={deck} />
          ))}
        </Section>
      )}
    </>
  );
}
