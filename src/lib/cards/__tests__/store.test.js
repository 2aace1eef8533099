import { Buffer } from 'node:buffer';
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import {
  buildCards,
  createTestCard,
  createTestDeck,
  failWrites,
  rateCardById,
  TEST_IMAGE,
} from '../../../../test-support/builders';
import { createLocalDevice, createTestStore, getStore } from '../../../../test-support/devices';
import { findMarkers } from '../../../../test-support/privacy/markers';
import { describeError } from '../../errorMessages';
import { undoRating } from '../../scheduling/ratings';
import { addCards, createCard, deleteCard, updateCard } from '../cards';
import { deleteDeck, getDeck, updateDeck } from '../decks';
import { updateSettings } from '../settings';

const CARD_FIELDS = { front: 'Capital of Chile', back: 'Santiago' };

let store;
let card;
let deck;
let undoEntry;

beforeEach(async () => {
  store = await createTestStore();
  card = await createTestCard(store);
  deck = await getDeck(store, card.deckId);
  undoEntry = await rateCardById(store, card.id, 'good');
  await store.database.runScript('DELETE FROM sync_queue');
});

async function readAllTables({ database }) {
  const tables = await database.queryRows("SELECT name FROM sqlite_schema WHERE type = 'table'");
  return Promise.all(tables.map(({ name }) => database.queryRows(`SELECT * FROM ${name}`)));
}

async function readAllFiles(directory) {
  const entries = await readdir(directory, { recursive: true, withFileTypes: true });
  const files = entries.filter((entry) => entry.isFile());
  return Promise.all(files.map((file) => readFile(path.join(file.parentPath, file.name))));
}

describe.each([
  ['createDeck', () => createTestDeck(store, { cardCount: 1 }), ['upsert card', 'upsert deck']],
  ['updateDeck', () => updateDeck(store, deck, { name: 'Cities' }), ['upsert deck']],
  ['deleteDeck', () => deleteDeck(store, deck.id), ['delete card', 'delete deck']],
  [
    'createCard',
    () => createCard(store, deck.id, { ...CARD_FIELDS, image: TEST_IMAGE }),
    ['upsert card', 'upsert image'],
  ],
  ['addCards', () => addCards(store, deck.id, buildCards(2)), ['upsert card', 'upsert card']],
  ['updateCard', () => updateCard(store, card, CARD_FIELDS), ['upsert card']],
  ['deleteCard', () => deleteCard(store, card.id), ['delete card']],
  ['rateCard', () => rateCardById(store, card.id, 'good'), ['upsert card', 'upsert reviewLog']],
  ['undoRating', () => undoRating(store, undoEntry), ['delete reviewLog', 'upsert card']],
  ['updateSettings', () => updateSettings(store, { newPerDay: 5 }), ['upsert settings']],
])('%s', (_name, runWrite, expectedItems) => {
  test('commits with its queue items', async () => {
    await runWrite();

    const items = await store.database.queryRows('SELECT * FROM sync_queue ORDER BY op, entity');
    expect(items.map(({ op, entity }) => `${op} ${entity}`)).toEqual(expectedItems);
  });

  test('changes no table if a queue item cannot be written', async () => {
    const expectedTables = await readAllTables(store);
    await failWrites(store);

    await expect(runWrite()).rejects.toMatchObject({ message: 'database or disk is full' });

    expect(await readAllTables(store)).toEqual(expectedTables);
  });
});

describe('on a full disk', () => {
  // SQLite raises a limit below the current size to the current size.
  beforeEach(() => store.database.runScript('PRAGMA max_page_count = 1'));

  function addCardsOrReturnError() {
    return addCards(store, deck.id, buildCards(500)).catch((error) => error);
  }

  test('the error is described as a lack of storage', async () => {
    const error = await addCardsOrReturnError();

    expect(describeError(error).title).toBe('Your phone is out of storage');
  });

  test('a failed write changes no table', async () => {
    const expectedTables = await readAllTables(store);

    await addCardsOrReturnError();

    expect(await readAllTables(store)).toEqual(expectedTables);
  });

  test('a failed write emits no localChange', async () => {
    const listener = jest.fn();
    store.events.on('localChange', listener);

    await addCardsOrReturnError();

    expect(listener).not.toHaveBeenCalled();
  });

  test('the write succeeds once there is space', async () => {
    await addCardsOrReturnError();
    await store.database.runScript('PRAGMA max_page_count = 100000');

    await addCardsOrReturnError();

    expect((await getDeck(store, deck.id)).totalCount).toBe(501);
  });
});

test('no database, WAL or image file contains plaintext', async () => {
  const marker = 'plaintext-marker-1';
  const image = { base64: Buffer.from(marker).toString('base64') };
  const device = await createLocalDevice();
  const deviceStore = getStore(device);
  const deckFields = { name: marker, description: marker, sourceLibraryId: marker };
  const cardFields = { front: marker, back: marker, notes: marker, image };

  const deckId = await createTestDeck(deviceStore, deckFields);
  const markedCard = await createTestCard(deviceStore, { deckId, ...cardFields });
  await undoRating(deviceStore, await rateCardById(deviceStore, markedCard.id, 'good'));
  await updateCard(deviceStore, markedCard, cardFields);
  await updateDeck(deviceStore, await getDeck(deviceStore, deckId), { icon: 'briefcase' });

  // deckId is not secret. Finding it shows that the search covers the stored rows.
  const markers = { deckId, text: marker, icon: 'briefcase' };
  expect(findMarkers(await readAllFiles(device.directory), markers)).toEqual(['deckId']);
});
