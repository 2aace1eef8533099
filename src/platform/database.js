import { openDatabaseAsync } from 'expo-sqlite';

export function openConnection() {
  // By default expo-sqlite would give the background task the app's connection, mid-transaction.
  return openDatabaseAsync('hushcards.db', { useNewConnection: true });
}
