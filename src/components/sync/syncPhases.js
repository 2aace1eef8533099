export const SYNC_PHASES = {
  synced: { label: 'Synced', icon: 'check-circle', color: 'success' },
  syncing: { label: 'Syncing', icon: 'refresh-cw', color: 'accentText' },
  retrying: { label: 'Not synced', icon: 'cloud-off', color: 'secondaryText' },
  offline: { label: 'Offline', icon: 'cloud-off', color: 'secondaryText' },
  issue: { label: 'Not synced', icon: 'alert-triangle', color: 'warning' },
};
