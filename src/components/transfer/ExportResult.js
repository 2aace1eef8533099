import { formatCount } from '../../lib/text';
import { Button, EmptyState, goBack, Header, ListGroup, ListRow, Screen } from '../ui';
import { OmissionsBanner } from './ExportOmissions';

/** The share sheet does not report whether the file was saved, so this screen does not claim it. */
export function ExportResult({ result, onRepeat }) {
  const footer = (
    <>
      <Button label="Done" onPress={goBack} />
      <Button label="Didn't save it? Export again" variant="link" onPress={onRepeat} />
    </>
  );
  return (
    <Screen header={<Header title="Export" />} footer={footer}>
      <EmptyState
        icon="check"
        title="Export finished"
        message="To open the file, choose “Import file” in Hushcards and enter its password."
      />
      <OmissionsBanner omissions={result} />
      <ListGroup>
        <ListRow
          icon="lock"
          label={result.fileName}
          description={`${formatCount(result.cardCount, 'card')}, encrypted`}
        />
      </ListGroup>
    </Screen>
  );
}
