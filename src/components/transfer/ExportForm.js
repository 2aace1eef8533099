import { useState } from 'react';
import { useWatch } from 'react-hook-form';

import { useSheet } from '../../hooks/useSheet';
import { useExportFile } from '../../hooks/useTransfer';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { IncompleteExportError } from '../../lib/transfer/errors';
import { exportSchema } from '../../lib/transfer/exportFile';
import { Button, Header, Screen } from '../ui';
import { ExportContentFields } from './ExportContentFields';
import { OmissionsSheet } from './ExportOmissions';
import { ExportPasswordFields } from './ExportPasswordFields';
import { ExportResult } from './ExportResult';
import { TransferErrorBanner } from './TransferErrorBanner';
import { TransferProgress } from './TransferProgress';

/** A null `initialDeckId` selects all data. */
export function ExportForm({ decks, initialDeckId }) {
  const form = useValidatedForm(exportSchema, {
    deckId: initialDeckId,
    includesProgress: initialDeckId === null,
    passwordKind: 'encryption',
    password: '',
  });
  const deckId = useWatch({ control: form.control, name: 'deckId' });
  const [omissions, setOmissions] = useState({});
  const omissionsSheet = useSheet();
  const exportFile = useExportFile({ onError: handleError });
  const submitForm = () => form.submitTo(exportFile);

  function handleError(error) {
    if (!(error instanceof IncompleteExportError)) return;
    setOmissions(error.omissions);
    omissionsSheet.open();
  }

  function exportWithOmissions() {
    omissionsSheet.close();
    exportFile.mutate({ ...exportFile.variables, allowsOmissions: true });
  }

  if (exportFile.progress) return <TransferProgress title="Export" mutation={exportFile} />;
  if (exportFile.data) return <ExportResult result={exportFile.data} onRepeat={exportFile.reset} />;

  const { error } = exportFile;
  const isDeckDeleted = deckId !== null && !decks.some((deck) => deck.id === deckId);
  const footer = (
    <>
      {!(error instanceof IncompleteExportError) && <TransferErrorBanner error={error} />}
      <Button
        label="Export file"
        icon="share"
        isDisabled={isDeckDeleted}
        isBusy={exportFile.isPending}
        onPress={submitForm}
      />
    </>
  );
  return (
    <Screen header={<Header title="Export" />} footer={footer}>
      <ExportContentFields form={form} decks={decks} />
      <ExportPasswordFields form={form} onSubmit={submitForm} />
      <OmissionsSheet
        sheet={omissionsSheet}
        omissions={omissions}
        onConfirm={exportWithOmissions}
      />
    </Screen>
  );
}
