import { settingsSchema } from './schemas';
import { commitChange, getNextTimestamp } from './store';
import { getSettings, SETTINGS_ID } from '../../db/settings';
import { saveLocalRows } from '../../db/syncedRows';
import { SETTINGS } from '../../db/tables';

export async function saveSettings(store, transaction, changes) {
  const storedSettings = await getSettings(transaction);
  const settings = settingsSchema.parse({ ...storedSettings, ...changes });
  const updatedAt = getNextTimestamp(store, storedSettings.updatedAt);
  await saveLocalRows(transaction, SETTINGS, [{ ...settings, id: SETTINGS_ID, updatedAt }]);
}

export function updateSettings(store, changes) {
  return commitChange(store, 'settings', (transaction) =>
    saveSettings(store, transaction, changes),
  );
}
