import { uniq } from 'es-toolkit';
import { router } from 'expo-router';
import { useState } from 'react';

import { useImportedLibraryIds } from '../../hooks/useLibrary';
import { resolveDeckIcon } from '../../lib/cards/schemas';
import { formatCount } from '../../lib/text';
import { DeckTile } from '../decks/DeckTile';
import { Chips, Column, Pill, Row, Section, Text } from '../ui';

const ALL_SUBJECTS = 'All';

function LibraryDeckRow({ deck, isImported }) {
  return (
    <DeckTile
      icon={resolveDeckIcon(deck.icon)}
      name={deck.title}
      onPress={() => router.navigate(`/library/${deck.id}`)}
    >
      <Column gap="sm">
        <Text variant="secondary" numberOfLines={3}>
          {deck.description}
        </Text>
        <Row gap="sm" wraps>
          <Pill icon="layers" label={formatCount(deck.cardCount, 'card')} />
          {isImported && <Pill icon="check" label="Imported" color="good" />}
        </Row>
      </Column>
    </DeckTile>
  );
}

export function LibraryDeckList({ decks }) {
  const importedIds = useImportedLibraryIds();
  const [chosenSubject, setChosenSubject] = useState(ALL_SUBJECTS);
  const subjects = uniq(decks.map((deck) => deck.subject));
  // A search can leave no deck in the chosen subject.
  const isFiltered = subjects.includes(chosenSubject);

  return (
    <>
      <Chips
        labels={[ALL_SUBJECTS, ...subjects]}
        selectedLabel={isFiltered ? chosenSubject : ALL_SUBJECTS}
        onSelect={setChosenSubject}
      />
      <Column gap="xl">
        {(isFiltered ? [chosenSubject] : subjects).map((subject) => (
          <Section key={subject} title={subject}>
            {decks
              .filter((deck) => deck.subject === subject)
              .map((deck) => (
                <LibraryDeckRow key={deck.id} deck={deck} isImported={importedIds.has(deck.id)} />
              ))}
          </Section>
        ))}
      </Column>
    </>
  );
}
