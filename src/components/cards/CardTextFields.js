import { MAX_CARD_NOTES_LENGTH, MAX_CARD_SIDE_LENGTH } from '../../lib/cards/schemas';
import { TextField } from '../ui';

export function CardTextFields({ control, autoFocus }) {
  return (
    <>
      <TextField
        control={control}
        name="front"
        label="Front"
        placeholder="Question or prompt"
        maxCharacters={MAX_CARD_SIDE_LENGTH}
        multiline
        autoFocus={autoFocus}
      />
      <TextField
        control={control}
        name="back"
        label="Back"
        placeholder="Answer"
        maxCharacters={MAX_CARD_SIDE_LENGTH}
        multiline
      />
      <TextField
        control={control}
        name="notes"
        label="Notes"
        placeholder="Optional context or hint"
        maxCharacters={MAX_CARD_NOTES_LENGTH}
        multiline
      />
    </>
  );
}
