import { keyBy, mapValues, pick } from 'es-toolkit';

import { getSettings } from '../../src/db/settings';
import { SCHEDULE_FIELDS } from '../../src/db/tables';
import { decryptRow } from '../../src/lib/cards/rowEncryption';
import { getStore } from '../devices';

/** The fields that a learner sees, by the group in which they merge. */
export const GROUP_FIELDS = {
  deck: ['name'],
  content: ['deckId', 'front', 'back'],
  schedule: SCHEDULE_FIELDS,
  reviewLog: ['cardId', 'rating', 'reviewedAt'],
  settings: ['newPerDay'],
};

/** Returns the device's live rows, decrypted, in an order that is the same on every device. */
export async function readCollection(device) {
  const store = getStore(device);
  const listRows = (table, order) =>
    store.database.queryRows(`SELECT * FROM ${table} WHERE deleted = 0 ORDER BY ${order}, id`);
  return {
    decks: (await listRows('decks', 'createdAt')).map((row) => decryptRow(store, 'deck', row)),
    cards: (await listRows('cards', 'createdAt')).map((row) => decryptRow(store, 'card', row)),
    reviewLogs: await listRows('review_logs', 'reviewedAt'),
    settings: await getSettings(store.database),
  };
}

/** Returns `{[group]: {[id]: fields}}`. */
export function splitIntoGroups({ decks, cards, reviewLogs, settings }) {
  const rowsByGroup = {
    deck: decks,
    content: cards,
    schedule: cards,
    reviewLog: reviewLogs,
    settings: settings.updatedAt > 0 ? [{ ...settings, id: 'settings' }] : [],
  };
  return mapValues(rowsByGroup, (rows, group) =>
    mapValues(
      keyBy(rows, (row) => row.id),
      (row) => pick(row, GROUP_FIELDS[group]),
    ),
  );
}

/** Asserts that both devices have the same collection, and returns it. */
export async function readSharedCollection(deviceA, deviceB) {
  const collection = await readCollection(deviceA);
  expect(await readCollection(deviceB)).toEqual(collection);
  return collection;
}
