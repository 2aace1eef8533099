import { useSyncNow } from '../../hooks/useSync';
import { formatCount } from '../../lib/text';
import { Banner, Button } from '../ui';

export function SyncIssueBanner({ status: { rejectedCount } }) {
  const syncNow = useSyncNow();
  const message =
    rejectedCount > 0
      ? `${formatCount(rejectedCount, 'change')} couldn't sync. Settings has the details.`
      : "Your changes are safe on this phone. We'll keep trying.";
  return (
    <Banner
      tone="warning"
      title="Sync issue"
      message={message}
      action={
        <Button label="Retry" variant="plain" isBusy={syncNow.isPending} onPress={syncNow.mutate} />
      }
    />
  );
}
