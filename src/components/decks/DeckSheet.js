import { router } from 'expo-router';

import { useSaveDeck } from '../../hooks/useDecks';
import { useToast } from '../../hooks/useToast';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import {
  DECK_ICONS,
  deckSchema,
  MAX_DECK_DESCRIPTION_LENGTH,
  MAX_DECK_NAME_LENGTH,
} from '../../lib/cards/schemas';
import { Button, ErrorBanner, Sheet, SheetBody, TextField } from '../ui';
import { IconGrid } from './IconGrid';

function DeckForm({ deck, onSaved }) {
  const form = useValidatedForm(deckSchema, {
    name: deck?.name ?? '',
    description: deck?.description ?? '',
    icon: deck?.icon ?? DECK_ICONS[0],
  });
  const saveDeck = useSaveDeck(deck);
  const submitForm = () => form.submitTo(saveDeck, onSaved);

  const footer = (
    <>
      <ErrorBanner error={saveDeck.error} />
      <Button
        label={deck ? 'Save' : 'Create deck'}
        isBusy={saveDeck.isPending}
        onPress={submitForm}
      />
    </>
  );
  return (
    <SheetBody footer={footer}>
      <TextField
        control={form.control}
        name="name"
        label="Name"
        placeholder="Spanish verbs"
        maxCharacters={MAX_DECK_NAME_LENGTH}
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      />
      <TextField
        control={form.control}
        name="description"
        label="Description"
        placeholder="Optional"
        maxCharacters={MAX_DECK_DESCRIPTION_LENGTH}
        enterKeyHint="done"
      />
      <IconGrid control={form.control} name="icon" />
    </SheetBody>
  );
}

/** Edits `deck`. Without one, it creates a deck and opens it. */
export function DeckSheet({ sheet, deck }) {
  const { showToast } = useToast();

  function handleSaved(newDeckId) {
    sheet.close();
    if (deck) showToast('Deck saved');
    else router.navigate(`/decks/${newDeckId}`);
  }

  return (
    <Sheet sheet={sheet} title={deck ? 'Edit deck' : 'New deck'}>
      <DeckForm deck={deck} onSaved={handleSaved} />
    </Sheet>
  );
}
