import { router } from 'expo-router';

import { useSyncStatus } from '../../hooks/useSync';
import { SYNC_PHASES } from '../sync/syncPhases';
import { ListGroup, ListRow, Section } from '../ui';

export function DataSettings() {
  const syncStatus = useSyncStatus();
  return (
    <Section title="Data">
      <ListGroup>
        <ListRow
          icon="refresh-cw"
          label="Sync"
          value={SYNC_PHASES[syncStatus?.phase]?.label}
          onPress={() => router.navigate('/sync')}
        />
        <ListRow icon="share" label="Export" onPress={() => router.navigate('/export')} />
        <ListRow icon="download" label="Import file" onPress={() => router.navigate('/import')} />
      </ListGroup>
    </Section>
  );
}
