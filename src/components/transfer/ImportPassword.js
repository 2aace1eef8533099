import { usePreviewImport } from '../../hooks/useTransfer';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { passwordSchema } from '../../lib/account/schemas';
import { Button, Header, PasswordField, Screen } from '../ui';
import { FilePanel } from './FilePanel';
import { TransferErrorBanner } from './TransferErrorBanner';
import { TransferProgress } from './TransferProgress';

export function ImportPassword({ file, onPickFile, onDecrypted }) {
  const form = useValidatedForm(passwordSchema, { password: '' });
  const previewImport = usePreviewImport(file.envelope);
  const submitForm = () => form.submitTo(previewImport, onDecrypted);

  if (previewImport.progress) return <TransferProgress title="Import" mutation={previewImport} />;
  const footer = (
    <>
      <TransferErrorBanner error={previewImport.error} />
      <Button
        label="Open file"
        icon="unlock"
        isBusy={previewImport.isPending}
        onPress={submitForm}
      />
    </>
  );

  return (
    <Screen header={<Header title="Import" />} footer={footer}>
      <FilePanel file={file} onPickFile={onPickFile} />
      <PasswordField
        control={form.control}
        name="password"
        label="File password"
        hint="The one chosen for this file. For your own backup, try your encryption password from that time."
        autoFocus
        onSubmitEditing={submitForm}
      />
    </Screen>
  );
}
