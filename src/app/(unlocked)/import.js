import { router } from 'expo-router';
import { useState } from 'react';

import { ImportConfirmation } from '../../components/transfer/ImportConfirmation';
import { ImportPassword } from '../../components/transfer/ImportPassword';
import { ImportStart } from '../../components/transfer/ImportStart';
import { TextDeckImport } from '../../components/transfer/TextDeckImport';
import { TransferProgress } from '../../components/transfer/TransferProgress';
import { goHome } from '../../components/ui';
import { useToast } from '../../hooks/useToast';
import { usePickImportFile } from '../../hooks/useTransfer';
import { formatCount } from '../../lib/text';

export default function ImportScreen() {
  const [file, setFile] = useState(null);
  // The key of each step, so that no input carries over to another file.
  const [pickCount, setPickCount] = useState(0);
  const pickFile = usePickImportFile({ onSuccess: handlePicked, onError: () => setFile(null) });
  const { showToast } = useToast();

  function openPicker() {
    if (!pickFile.isPending) pickFile.mutate();
  }

  function handlePicked(pickedFile) {
    if (!pickedFile) return;
    setFile(pickedFile);
    setPickCount((count) => count + 1);
  }

  function handleDecrypted(preview) {
    // Drops both references to the ciphertext, which is as large as the payload.
    pickFile.reset();
    setFile({ name: file.name, size: file.size, preview });
  }

  function handleImported(deckIds, cardCount) {
    if (deckIds.length === 1) router.replace(`/decks/${deckIds[0]}`);
    else goHome();
    showToast(cardCount > 0 ? `${formatCount(cardCount, 'card')} imported` : 'File imported');
  }

  if (pickFile.progress) return <TransferProgress title="Import" mutation={pickFile} />;
  if (!file) {
    return (
      <ImportStart error={pickFile.error} isPicking={pickFile.isPending} onPickFile={openPicker} />
    );
  }
  const stepProps = { file, onPickFile: openPicker };
  if (file.envelope) {
    return <ImportPassword key={pickCount} {...stepProps} onDecrypted={handleDecrypted} />;
  }
  const PreviewStep = file.text ? TextDeckImport : ImportConfirmation;
  return <PreviewStep key={pickCount} {...stepProps} onImported={handleImported} />;
}
