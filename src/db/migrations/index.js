import { INITIAL_SCHEMA } from './001-initialSchema';

// Append only: PRAGMA user_version is the number of entries that a database has applied.
const MIGRATIONS = [INITIAL_SCHEMA];

export async function applyMigrations(transaction) {
  const { user_version: version } = await transaction.queryRow('PRAGMA user_version');
  if (version > MIGRATIONS.length) {
    throw new Error(`Unsupported schema version ${version}; the maximum is ${MIGRATIONS.length}`);
  }
  for (let index = version; index < MIGRATIONS.length; index += 1) {
    await transaction.runScript(MIGRATIONS[index]);
    await transaction.runScript(`PRAGMA user_version = ${index + 1}`);
  }
}
