export const SETTINGS_ID = 'settings';

const DEFAULT_SETTINGS = {
  reminderEnabled: false,
  reminderTime: '19:00',
  newPerDay: 20,
  targetRetention: 0.9,
  updatedAt: 0,
};

/** The row exists only after a change, so untouched defaults are never pushed. */
export async function getSettings(database) {
  const row = await database.queryRow(
    'SELECT reminderEnabled, reminderTime, newPerDay, targetRetention, updatedAt FROM settings',
  );
  return row ? { ...row, reminderEnabled: Boolean(row.reminderEnabled) } : DEFAULT_SETTINGS;
}
