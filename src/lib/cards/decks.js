import { CARD_BATCH_SIZE, insertCards, tombstoneCards } from './cardBatches';
import { clearEncryptedFields, decryptRow, encryptRow } from './rowEncryption';
import { generateRowId } from './rowIds';
import { deckSchema, resolveDeckIcon } from './schemas';
import { commitChange, getNextTimestamp } from './store';
import { listCardRows } from '../../db/cards';
import { getDeckRow, getDeckRowWithCounts, listDeckRowsWithCounts } from '../../db/decks';
import { saveLocalRows } from '../../db/syncedRows';
import { DECKS } from '../../db/tables';

const UNREADABLE_DECK_NAME = 'Unreadable deck';

const nameCollator = new Intl.Collator(undefined, { numeric: true });

function decryptDeck(store, row) {
  const deck = decryptRow(store, 'deck', row);
  return { ...deck, name: deck.name ?? UNREADABLE_DECK_NAME, icon: resolveDeckIcon(deck.icon) };
}

/** Returns the live decks by name, each with `totalCount`, `dueCount` and `newCount`. */
export async function listDecks(store) {
  const rows = await listDeckRowsWithCounts(store.database, store.clock.now());
  const decks = rows.map((row) => decryptDeck(store, row));
  return decks.sort((first, second) => nameCollator.compare(first.name, second.name));
}

/** Returns the deck with its counts, or null if it is deleted. */
export async function getDeck(store, id) {
  const row = await getDeckRowWithCounts(store.database, id, store.clock.now());
  return row && decryptDeck(store, row);
}

export async function getDeckName(store, id) {
  const row = await getDeckRow(store.database, id);
  return row && !row.deleted ? decryptDeck(store, row).name : null;
}

/** Adds a deck within `transaction` and returns its id. */
export async function insertDeck(store, transaction, fields) {
  const now = store.clock.now();
  const id = generateRowId(store.crypto, now);
  const deck = { ...deckSchema.parse(fields), id, createdAt: now, updatedAt: now, deleted: false };
  await saveLocalRows(transaction, DECKS, [encryptRow(store, 'deck', deck)]);
  return id;
}

/** Creates a deck and its first `cards`, if any, in one transaction. Returns the deck's id. */
export function createDeck(store, fields, cards = []) {
  return commitChange(store, 'content', async (transaction) => {
    const deckId = await insertDeck(store, transaction, fields);
    await insertCards(store, transaction, { deckId, cards });
    return deckId;
  });
}

/** An edit of a deck that another device has deleted restores the deck. */
export function updateDeck(store, deck, fields) {
  return commitChange(store, 'content', async (transaction) => {
    const storedRow = await getDeckRow(transaction, deck.id);
    const updatedAt = getNextTimestamp(store, storedRow?.updatedAt);
    const validFields = deckSchema.parse({ ...deck, ...fields });
    const updatedDeck = { ...deck, ...validFields, updatedAt, deleted: false };
    await saveLocalRows(transaction, DECKS, [encryptRow(store, 'deck', updatedDeck)]);
  });
}

/** Tombstones the deck and the cards that this device knows. Review logs stay. */
export function deleteDeck(store, id) {
  return commitChange(store, 'content', async (transaction) => {
    let cardRows;
    do {
      cardRows = await listCardRows(transaction, id, { limit: CARD_BATCH_SIZE });
      await tombstoneCards(store, transaction, cardRows);
    } while (cardRows.length === CARD_BATCH_SIZE);

    const row = await getDeckRow(transaction, id);
    if (!row) return;
    const updatedAt = getNextTimestamp(store, row.updatedAt);
    const tombstone = { ...clearEncryptedFields('deck', row), updatedAt, deleted: true };
    await saveLocalRows(transaction, DECKS, [tombstone]);
  });
}
