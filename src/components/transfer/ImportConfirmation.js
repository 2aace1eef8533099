import { useState } from 'react';

import { useImportPayload } from '../../hooks/useTransfer';
import { formatCount, formatPercent } from '../../lib/text';
import {
  buildCountStat,
  Button,
  Header,
  ListGroup,
  ListRow,
  Screen,
  Section,
  StatRow,
  SwitchRow,
  Text,
} from '../ui';
import { FilePanel } from './FilePanel';
import { PagedList } from './PagedList';
import { TransferErrorBanner } from './TransferErrorBanner';
import { TransferProgress } from './TransferProgress';

function describeSettings({ newPerDay, targetRetention, reminderEnabled, reminderTime }) {
  return [
    `${formatCount(newPerDay, 'new card')} a day`,
    `${formatPercent(targetRetention)} target retention`,
    reminderEnabled ? `reminder at ${reminderTime}` : 'no reminder',
  ].join(', ');
}

export function ImportConfirmation({ file, onPickFile, onImported }) {
  const { payload, decks, cardCount, imageCount, reviewCount, settings } = file.preview;
  const [includesSettings, setIncludesSettings] = useState(true);
  const importPayload = useImportPayload();

  function startImport() {
    const onSuccess = (deckIds) => onImported(deckIds, cardCount);
    importPayload.mutate({ payload, includesSettings }, { onSuccess });
  }

  if (importPayload.progress) return <TransferProgress title="Import" mutation={importPayload} />;
  const footer = (
    <>
      <TransferErrorBanner error={importPayload.error} />
      <Button
        label={cardCount > 0 ? `Import ${formatCount(cardCount, 'card')}` : 'Import'}
        icon="download"
        isBusy={importPayload.isPending || importPayload.isSuccess}
        onPress={startImport}
      />
    </>
  );
  return (
    <Screen header={<Header title="Import" />} footer={footer}>
      <FilePanel file={file} onPickFile={onPickFile}>
        <StatRow
          stats={[
            buildCountStat(cardCount, 'Card'),
            buildCountStat(imageCount, 'Image'),
            buildCountStat(reviewCount, 'Review'),
          ]}
        />
      </FilePanel>
      {settings && (
        <Section title="Settings">
          <ListGroup>
            <SwitchRow
              icon="sliders"
              label="Replace my settings"
              description={describeSettings(settings)}
              isOn={includesSettings}
              onChange={setIncludesSettings}
            />
          </ListGroup>
        </Section>
      )}
      {decks.length > 0 && (
        <Section title={formatCount(decks.length, 'new deck')}>
          <PagedList
            items={decks}
            renderItem={({ icon, name, cardCount: count }, index) => (
              <ListRow key={index} icon={icon} label={name} value={formatCount(count, 'card')} />
            )}
          />
          <Text variant="secondary">The decks you already have stay as they are.</Text>
        </Section>
      )}
    </Screen>
  );
}
