import { openDatabaseAsync } from 'expo-sqlite';

import { openConnection } from '../database';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

test('each caller gets a connection of its own', async () => {
  await openConnection();

  expect(openDatabaseAsync).toHaveBeenCalledWith('hushcards.db', { useNewConnection: true });
});
