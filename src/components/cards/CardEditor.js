import { useDeleteCard, useSaveCard } from '../../hooks/useCards';
import { useDeckName } from '../../hooks/useDecks';
import { useSheet } from '../../hooks/useSheet';
import { useToast } from '../../hooks/useToast';
import { useDiscardGuard, usePreservedInput } from '../../hooks/useUnsavedInput';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { cardFormSchema } from '../../lib/cards/schemas';
import {
  Banner,
  Button,
  ButtonRow,
  Column,
  ConfirmSheet,
  DiscardSheet,
  ErrorBanner,
  goBack,
  Header,
  IconButton,
  Screen,
} from '../ui';
import { CardTextFields } from './CardTextFields';
import { ImageField } from './ImageField';

function buildFormValues(card) {
  return {
    front: card?.front ?? '',
    back: card?.back ?? '',
    notes: card?.notes ?? '',
    image: card?.imageId ? { id: card.imageId } : null,
  };
}

/** Edits `card`, or adds cards to `deckId` if it is undefined. */
export function CardEditor({ card, deckId, restoredValues }) {
  const form = useValidatedForm(cardFormSchema, buildFormValues(card), restoredValues);
  const { isDirty } = form.formState;
  const deckName = useDeckName(deckId);
  const saveCard = useSaveCard({ card, deckId });
  const deleteCard = useDeleteCard();
  const deleteSheet = useSheet();
  const discardGuard = useDiscardGuard(isDirty);
  const { showToast } = useToast();
  usePreservedInput(card ? '/cards/[id]' : '/cards/new', () =>
    isDirty ? { card, values: form.getValues() } : null,
  );

  function closeEditor(message) {
    discardGuard.allowLeaving();
    goBack();
    showToast(message);
  }

  function startNextCard() {
    form.reset(buildFormValues(), { keepFieldsRef: true });
    form.setFocus('front');
    showToast('Card saved');
  }

  const deleteButton = card && (
    <IconButton label="Delete" icon="trash-2" onPress={deleteSheet.open} />
  );
  const footer = (
    <>
      <ErrorBanner error={saveCard.error} />
      <ButtonRow>
        {!card && (
          <Button
            label="Save and add another"
            variant="secondary"
            onPress={() => form.submitTo(saveCard, startNextCard)}
          />
        )}
        <Button
          label="Save"
          onPress={() => form.submitTo(saveCard, () => closeEditor('Card saved'))}
        />
      </ButtonRow>
    </>
  );

  return (
    <Screen
      header={
        <Header title={card ? 'Edit card' : 'New card'} subtitle={deckName} action={deleteButton} />
      }
      footer={footer}
    >
      {card?.isUnreadable && (
        <Banner
          tone="warning"
          title="Unreadable card"
          message="Its text is damaged. Write it again, or delete the card."
        />
      )}
      <Column gap="lg">
        <CardTextFields control={form.control} autoFocus={!card} />
        <ImageField control={form.control} name="image" />
      </Column>
      <DiscardSheet
        guard={discardGuard}
        title="Discard changes?"
        message="Your changes to this card haven't been saved."
      />
      <ConfirmSheet
        sheet={deleteSheet}
        title={card?.front ? `Delete “${card.front}”?` : 'Delete this card?'}
        message="This deletes the card from all your devices. It can't be undone."
        confirmLabel="Delete card"
        mutation={deleteCard}
        onConfirm={() =>
          deleteCard.mutate(card.id, { onSuccess: () => closeEditor('Card deleted') })
        }
      />
    </Screen>
  );
}
