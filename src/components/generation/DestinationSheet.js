import { useDecks } from '../../hooks/useDecks';
import { useSaveDraft } from '../../hooks/useGeneration';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { deckSchema, MAX_DECK_NAME_LENGTH } from '../../lib/cards/schemas';
import { fitsLength, formatCount } from '../../lib/text';
import {
  Button,
  Column,
  ErrorBanner,
  ListGroup,
  ListRow,
  Section,
  Sheet,
  SheetBody,
  TextField,
} from '../ui';

function DestinationForm({ draft, onSaved }) {
  const [firstLine] = draft.topic.split('\n');
  const form = useValidatedForm(deckSchema, {
    name: fitsLength(firstLine, MAX_DECK_NAME_LENGTH) ? firstLine : '',
  });
  const decks = useDecks().data ?? [];
  const saveDraft = useSaveDraft(draft);
  const submitForm = () => form.submitTo(saveDraft, onSaved);

  return (
    <SheetBody>
      <ErrorBanner error={saveDraft.error} />
      <Column>
        <TextField
          control={form.control}
          name="name"
          label="New deck"
          placeholder="Deck name"
          maxCharacters={MAX_DECK_NAME_LENGTH}
          enterKeyHint="done"
          onSubmitEditing={submitForm}
        />
        <Button label="Create deck" isBusy={saveDraft.isPending} onPress={submitForm} />
      </Column>
      {decks.length > 0 && (
        <Section title="Or an existing deck">
          <ListGroup>
            {decks.map((deck) => (
              <ListRow
                key={deck.id}
                icon={deck.icon}
                label={deck.name}
                description={formatCount(deck.totalCount, 'card')}
                disabled={saveDraft.isPending}
                onPress={() => saveDraft.mutate({ deckId: deck.id }, { onSuccess: onSaved })}
              />
            ))}
          </ListGroup>
        </Section>
      )}
    </SheetBody>
  );
}

export function DestinationSheet({ sheet, ...formProps }) {
  return (
    <Sheet sheet={sheet} title="Add to deck">
      <DestinationForm {...formProps} />
    </Sheet>
  );
}
