import { useImportTextDeck } from '../../hooks/useTransfer';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { deckSchema, MAX_DECK_NAME_LENGTH } from '../../lib/cards/schemas';
import { formatCount } from '../../lib/text';
import { CardPreviewList } from '../cards/CardPreview';
import { Banner, Button, Header, Pill, Row, Screen, Section, TextField } from '../ui';
import { FilePanel } from './FilePanel';
import { OmissionPills, TextDeckOmissions } from './TextDeckOmissions';
import { TextDeckOptions } from './TextDeckOptions';
import { TransferErrorBanner } from './TransferErrorBanner';
import { TransferProgress } from './TransferProgress';

const PREVIEW_CARD_COUNT = 3;

/** While `isParsing`, `deck` is still the result of the previous options. */
export function TextDeckForm({ file, deck, isParsing, onChangeOptions, onPickFile, onImported }) {
  const { cards } = deck;
  const form = useValidatedForm(deckSchema, {
    name: deck.deckName || file.name.replace(/\.\w+$/, ''),
  });
  const importDeck = useImportTextDeck(cards);
  const previewCards = cards.slice(0, PREVIEW_CARD_COUNT);

  if (importDeck.progress) return <TransferProgress title="Import" mutation={importDeck} />;
  const footer = (
    <>
      <TransferErrorBanner error={importDeck.error} />
      <Button
        label={cards.length > 0 ? `Import ${formatCount(cards.length, 'card')}` : 'Import'}
        icon="download"
        isDisabled={cards.length === 0}
        isBusy={isParsing || importDeck.isPending || importDeck.isSuccess}
        onPress={() => form.submitTo(importDeck, (deckId) => onImported([deckId], cards.length))}
      />
    </>
  );
  return (
    <Screen header={<Header title="Import" />} footer={footer}>
      <FilePanel file={file} onPickFile={onPickFile}>
        <Row gap="sm" wraps>
          <Pill icon="layers" label={formatCount(cards.length, 'card')} color="accentText" />
          <OmissionPills deck={deck} />
        </Row>
      </FilePanel>
      {deck.isSeparatorAmbiguous && (
        <Banner
          tone="warning"
          title="Check the preview"
          message="These rows can be split in more than one way. If the cards look wrong, change “Separated by”."
        />
      )}
      {cards.length > 0 ? (
        <>
          <TextField
            control={form.control}
            name="name"
            label="Deck name"
            maxCharacters={MAX_DECK_NAME_LENGTH}
            enterKeyHint="done"
          />
          <Section title="Preview">
            <CardPreviewList cards={previewCards} />
          </Section>
        </>
      ) : (
        <Banner
          tone="warning"
          title="No cards found"
          message="Each row needs a front and a back. Try another separator or other columns."
        />
      )}
      <TextDeckOptions deck={deck} onChange={onChangeOptions} />
      <TextDeckOmissions deck={deck} />
    </Screen>
  );
}
