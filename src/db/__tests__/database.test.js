import { createTestDevice } from '../../../test-support/devices';
import { openNodeConnection } from '../../../test-support/node/connection';
import { deleteAllRows, openDatabase } from '../database';
import { commitDeviceState, readDeviceState, writeDeviceState } from '../deviceState';

let connection;

beforeEach(() => {
  connection = openNodeConnection(':memory:');
});

afterEach(() => connection.closeAsync());

function runFailingTransaction(database) {
  return database.runTransaction(async (transaction) => {
    await writeDeviceState(transaction, 'sync', 'uncommitted');
    throw new Error('Transaction failed');
  });
}

async function incrementCounter(transaction) {
  const count = (await readDeviceState(transaction, 'sync')) ?? 0;
  await writeDeviceState(transaction, 'sync', count + 1);
}

describe('migrations', () => {
  test('opening a migrated database keeps its rows', async () => {
    await commitDeviceState(await openDatabase(connection), 'sync', { cursor: 7 });

    const database = await openDatabase(connection);

    expect(await readDeviceState(database, 'sync')).toEqual({ cursor: 7 });
  });

  test('a database of a later release is refused', async () => {
    await connection.execAsync('PRAGMA user_version = 1000');

    await expect(openDatabase(connection)).rejects.toThrow('Unsupported schema version 1000');
  });

  test('a failed migration leaves the schema and its version unchanged', async () => {
    await connection.execAsync('CREATE TABLE deck_counts (conflicting)');

    await expect(openDatabase(connection)).rejects.toMatchObject({
      message: expect.stringContaining('already exists'),
    });

    expect(await connection.getAllAsync('SELECT name FROM sqlite_schema', [])).toEqual([
      { name: 'deck_counts' },
    ]);
    expect(await connection.getFirstAsync('PRAGMA user_version', [])).toEqual({ user_version: 0 });
  });
});

describe('runTransaction', () => {
  test('a concurrent read does not see uncommitted rows', async () => {
    const database = await openDatabase(connection);

    const [, readResult] = await Promise.allSettled([
      runFailingTransaction(database),
      readDeviceState(database, 'sync'),
    ]);

    expect(readResult).toEqual({ status: 'fulfilled', value: null });
  });

  test('a rollback does not discard a concurrent write', async () => {
    const database = await openDatabase(connection);

    await Promise.allSettled([
      runFailingTransaction(database),
      commitDeviceState(database, 'lockout', 1),
    ]);

    expect(await database.queryRows('SELECT key FROM device_state')).toEqual([{ key: 'lockout' }]);
  });

  test('concurrent transactions on two connections lose no update', async () => {
    const device = await createTestDevice();
    const backgroundDatabase = await openDatabase(await device.openConnection());
    const databases = [device.database, backgroundDatabase, device.database, backgroundDatabase];

    await Promise.all(databases.map((database) => database.runTransaction(incrementCounter)));
    await backgroundDatabase.closeConnection();

    expect(await readDeviceState(device.database, 'sync')).toBe(4);
  });
});

test('deleteAllRows deletes the rows and keeps the schema', async () => {
  const database = await openDatabase(connection);
  await commitDeviceState(database, 'sync', { cursor: 7 });

  await deleteAllRows(database);

  expect(await readDeviceState(database, 'sync')).toBeNull();
});
