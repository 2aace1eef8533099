import { usePendingChangeCount } from '../../hooks/useAccount';
import { formatCount } from '../../lib/text';
import { Banner } from '../ui';

export function ExpiredSessionBanner() {
  const pendingCount = usePendingChangeCount();
  const storedData =
    pendingCount > 0
      ? `Your cards and ${formatCount(pendingCount, 'unsynced change')}`
      : 'Your cards';
  return (
    <Banner title="You've been signed out" message={`${storedData} are still on this phone.`} />
  );
}
