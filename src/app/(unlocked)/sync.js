import { millisecondsInMinute } from 'date-fns/constants';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';

import { SYNC_PHASES } from '../../components/sync/syncPhases';
import {
  Button,
  ErrorBanner,
  Feature,
  Header,
  ListGroup,
  ListRow,
  Panel,
  Screen,
  Section,
  Text,
} from '../../components/ui';
import { useRuntime } from '../../hooks/useRuntime';
import { useRejectedItems, useSyncNow, useSyncStatus } from '../../hooks/useSync';
import { formatCount } from '../../lib/text';

const ENTITY_NAMES = {
  deck: 'Deck',
  card: 'Card',
  reviewLog: 'Review',
  settings: 'Settings',
  image: 'Image',
};

function formatLastSync(lastSyncedAt, now) {
  if (lastSyncedAt === null) return 'Never';
  return now - lastSyncedAt < millisecondsInMinute
    ? 'Just now'
    : formatDistanceStrict(lastSyncedAt, now, { addSuffix: true });
}

function describeRejection({ entity, title }) {
  if (entity === 'image') return 'Your account may be out of image storage.';
  return title ? "The server didn't accept it. Try editing it." : "The server didn't accept it.";
}

export default function SyncScreen() {
  const now = useRuntime().clock.now();
  const status = useSyncStatus();
  const rejectedItems = useRejectedItems();
  const syncNow = useSyncNow();
  const isOffline = status?.phase === 'offline';

  return (
    <Screen
      header={<Header title="Sync" />}
      footer={
        <Button
          label="Sync now"
          icon="refresh-cw"
          isBusy={syncNow.isPending}
          isDisabled={isOffline}
          onPress={syncNow.mutate}
        />
      }
    >
      {status && (
        <>
          <Panel variant="hero">
            <Feature
              icon={SYNC_PHASES[status.phase].icon}
              title={SYNC_PHASES[status.phase].label}
              description={
                status.phase === 'synced'
                  ? 'Everything is backed up, encrypted.'
                  : 'Your changes are safe on this phone.'
              }
            />
          </Panel>
          {!isOffline && <ErrorBanner error={status.error} />}
          <ListGroup>
            <ListRow
              icon="clock"
              label="Last synced"
              value={formatLastSync(status.lastSyncedAt, now)}
            />
            <ListRow
              icon="upload-cloud"
              label="Pending"
              value={formatCount(status.pendingCount, 'change')}
            />
          </ListGroup>
        </>
      )}
      {rejectedItems.length > 0 && (
        <Section title="Couldn't sync">
          <ListGroup>
            {rejectedItems.map((item) => (
              <ListRow
                key={item.id}
                icon="alert-triangle"
                label={item.title ?? ENTITY_NAMES[item.entity]}
                description={describeRejection(item)}
              />
            ))}
          </ListGroup>
        </Section>
      )}
      <Text variant="secondary">
        Study offline for as long as you like. Your devices catch up by themselves, and if two
        change the same thing, the later change is kept.
      </Text>
    </Screen>
  );
}
