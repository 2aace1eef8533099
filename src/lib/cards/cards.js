import { pickBy } from 'es-toolkit';

import { CARD_BATCH_SIZE, insertCards, tombstoneCards } from './cardBatches';
import { attachImage } from './images';
import { decryptRow, encryptRow } from './rowEncryption';
import { cardSchema } from './schemas';
import { commitChange, getNextTimestamp } from './store';
import { getCardRow, listCardRows } from '../../db/cards';
import { saveLocalRows } from '../../db/syncedRows';
import { CARDS } from '../../db/tables';
import { normalizeSearchText } from '../search';
import { recoverDecks } from '../sync/deckRecovery';

/** Returns null if the card is deleted. */
export async function getCard(store, id) {
  const row = await getCardRow(store.database, id);
  return row && !row.deleted ? decryptRow(store, 'card', row) : null;
}

/** Returns one page of a deck in creation order. `after` is the previous page's last card. */
export async function listCards(store, deckId, { after, limit = CARD_BATCH_SIZE } = {}) {
  const rows = await listCardRows(store.database, deckId, { after, limit });
  return rows.map((row) => decryptRow(store, 'card', row));
}

/** Decrypts a whole deck, and adds the `searchText` that filterBySearchQuery reads. */
export async function listSearchableCards(store, deckId) {
  const cards = [];
  let page;
  do {
    page = await listCards(store, deckId, { after: cards.at(-1) });
    for (const card of page) {
      card.searchText = normalizeSearchText([card.front, card.back, card.notes].join('\n'));
      cards.push(card);
    }
  } while (page.length === CARD_BATCH_SIZE);
  return cards;
}

/** Another device can delete the deck while its card is being edited here. */
function commitCardChange(store, callback) {
  return commitChange(store, 'content', async (transaction) => {
    const result = await callback(transaction);
    await recoverDecks(store, transaction);
    return result;
  });
}

/** Adds text-only cards to a deck in one transaction, and returns their ids. */
export function addCards(store, deckId, cards) {
  return commitCardChange(store, (transaction) =>
    insertCards(store, transaction, { deckId, cards }),
  );
}

/** Returns the new card's id. See attachImage for `image`. */
export function createCard(store, deckId, { image, ...fields }) {
  return commitCardChange(store, async (transaction) => {
    const card = { ...fields, imageId: await attachImage(store, transaction, image) };
    const [id] = await insertCards(store, transaction, { deckId, cards: [card] });
    return id;
  });
}

/**
 * Applies the fields of `content` that differ from `originalCard` to `storedCard`, so that an edit
 * that was pulled while the editor was open survives in the other fields.
 */
function mergeContent(storedCard, originalCard, content) {
  if (storedCard.deleted || storedCard.isUnreadable) return { ...storedCard, ...content };
  const changes = pickBy(content, (value, field) => (value || null) !== originalCard[field]);
  return { ...storedCard, ...changes };
}

/**
 * Saves an edit of `card`, the version that the editor opened, and keeps the stored schedule. An
 * edit of a card that another device has deleted restores the card. See attachImage for `image`.
 */
export function updateCard(store, card, { image, ...fields }) {
  return commitCardChange(store, async (transaction) => {
    const { front, back, notes } = cardSchema.parse(fields);
    const imageId = await attachImage(store, transaction, image);
    const storedRow = await getCardRow(transaction, card.id);
    const storedCard = storedRow ? decryptRow(store, 'card', storedRow) : card;
    const updatedCard = {
      ...mergeContent(storedCard, card, { front, back, notes, imageId }),
      updatedAt: getNextTimestamp(store, storedCard.updatedAt),
      deleted: false,
    };
    await saveLocalRows(transaction, CARDS, [encryptRow(store, 'card', updatedCard)]);
  });
}

export function deleteCard(store, id) {
  return commitChange(store, 'content', async (transaction) => {
    const row = await getCardRow(transaction, id);
    if (row) await tombstoneCards(store, transaction, [row]);
  });
}
