import { sumBy } from 'es-toolkit';
import { useWatch } from 'react-hook-form';

import { useSheet } from '../../hooks/useSheet';
import { formatCount } from '../../lib/text';
import { DeckTile } from '../decks/DeckTile';
import { ListGroup, Section, SwitchRow, Text } from '../ui';
import { ChoiceSheet } from './Choices';

function listChoices(decks) {
  const cardCount = sumBy(decks, (deck) => deck.totalCount);
  const allData = {
    value: null,
    icon: 'archive',
    label: 'All data',
    description: `${formatCount(decks.length, 'deck')}, ${formatCount(cardCount, 'card')} and settings`,
  };
  const deckChoices = decks.map((deck) => ({
    value: deck.id,
    icon: deck.icon,
    label: deck.name,
    description: formatCount(deck.totalCount, 'card'),
  }));
  return [allData, ...deckChoices];
}

/** The `deckId` and `includesProgress` fields of `form`. */
export function ExportContentFields({ form, decks }) {
  const [deckId, includesProgress] = useWatch({
    control: form.control,
    name: ['deckId', 'includesProgress'],
  });
  const sheet = useSheet();
  const choices = listChoices(decks);
  // Another device can delete the selected deck.
  const selectedChoice = choices.find((choice) => choice.value === deckId) ?? {
    icon: 'trash-2',
    label: 'This deck was deleted',
    description: 'Choose another one',
  };

  function selectDeck(id) {
    form.setValue('deckId', id);
    form.setValue('includesProgress', id === null);
  }

  return (
    <Section title="What to export">
      <DeckTile icon={selectedChoice.icon} name={selectedChoice.label} onPress={sheet.open}>
        <Text variant="secondary">{selectedChoice.description}</Text>
      </DeckTile>
      <ListGroup>
        <SwitchRow
          icon="trending-up"
          label="Include progress"
          description={includesProgress ? 'Due dates and reviews' : 'Every card starts as new'}
          isOn={includesProgress}
          onChange={(isOn) => form.setValue('includesProgress', isOn)}
        />
      </ListGroup>
      <ChoiceSheet
        sheet={sheet}
        title="What to export"
        choices={choices}
        selectedValue={deckId}
        onSelect={selectDeck}
      />
    </Section>
  );
}
