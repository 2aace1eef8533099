import { ErrorBanner } from './Banner';
import { Button } from './Button';
import { Sheet, SheetBody } from './Sheet';
import { Text } from './Text';

/** `mutation`, if given, supplies the busy state and the error. */
export function ConfirmSheet({
  sheet,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = true,
  mutation,
  onConfirm,
}) {
  const buttons = (
    <>
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        isBusy={mutation?.isPending}
        onPress={onConfirm}
      />
      <Button label={cancelLabel} variant="secondary" onPress={sheet.close} />
    </>
  );
  return (
    <Sheet sheet={sheet} title={title}>
      <SheetBody footer={buttons}>
        <Text color="secondaryText">{message}</Text>
        <ErrorBanner error={mutation?.error} />
      </SheetBody>
    </Sheet>
  );
}

/** `guard` comes from useDiscardGuard. */
export function DiscardSheet({ guard, title, message }) {
  return (
    <ConfirmSheet
      sheet={guard.sheet}
      title={title}
      message={message}
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onConfirm={guard.discardInput}
    />
  );
}
