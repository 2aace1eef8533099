import { Button, Feature, Header, Illustration, Intro, Panel, Screen } from '../ui';
import { TransferErrorBanner } from './TransferErrorBanner';

export function ImportStart({ error, isPicking, onPickFile }) {
  const footer = (
    <>
      <TransferErrorBanner error={error} />
      <Button label="Choose a file" icon="folder" isBusy={isPicking} onPress={onPickFile} />
    </>
  );
  return (
    <Screen header={<Header title="Import" />} footer={footer}>
      <Illustration icon="download" />
      <Intro title="Bring your cards" message="They're encrypted as they come in." isCentered />
      <Panel>
        <Feature icon="lock" title="Hushcards file" description="A backup or a shared deck" />
        <Feature icon="layers" title="Anki or Quizlet" description="Exported as plain text" />
        <Feature icon="grid" title="Spreadsheet" description="Saved as CSV or TSV" />
      </Panel>
    </Screen>
  );
}
