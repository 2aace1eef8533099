/** Writes of many cards within a caller's transaction. */
import { chunk } from 'es-toolkit';

import { clearEncryptedFields, encryptRow } from './rowEncryption';
import { generateRowId } from './rowIds';
import { cardSchema } from './schemas';
import { getNextTimestamp } from './store';
import { getLastCreatedAt } from '../../db/cards';
import { saveLocalRows } from '../../db/syncedRows';
import { CARDS } from '../../db/tables';
import { createNewSchedule } from '../scheduling/scheduler';

/** Cards processed between two database calls. Each call lets the screen update. */
export const CARD_BATCH_SIZE = 250;

function buildCardRow(store, card, { deckId, createdAt, now }) {
  const { front, back, notes } = cardSchema.parse(card);
  return encryptRow(store, 'card', {
    id: generateRowId(store.crypto, createdAt),
    deckId,
    front,
    back,
    notes,
    imageId: card.imageId,
    createdAt,
    updatedAt: now,
    scheduleUpdatedAt: now,
    deleted: false,
    ...(card.schedule ?? createNewSchedule(now)),
  });
}

/**
 * Adds cards to a deck and returns their ids. Each card's `createdAt` is `firstCreatedAt` plus its
 * index, which keeps the source order on every device. By default they follow the deck's last card.
 *
 * @param {{front: string, back: string, notes?: string, imageId?: string, schedule?: object}[]} cards
 */
export async function insertCards(store, transaction, { deckId, cards, firstCreatedAt }) {
  const now = store.clock.now();
  const baseCreatedAt =
    firstCreatedAt ?? getNextTimestamp(store, await getLastCreatedAt(transaction, deckId));
  const ids = [];
  for (const batch of chunk(cards, CARD_BATCH_SIZE)) {
    const rows = batch.map((card, index) => {
      const createdAt = baseCreatedAt + ids.length + index;
      return buildCardRow(store, card, { deckId, createdAt, now });
    });
    await saveLocalRows(transaction, CARDS, rows);
    ids.push(...rows.map((row) => row.id));
  }
  return ids;
}

export function tombstoneCards(store, transaction, rows) {
  const tombstones = rows.map((row) => ({
    ...clearEncryptedFields('card', row),
    imageId: null,
    updatedAt: getNextTimestamp(store, row.updatedAt),
    deleted: true,
  }));
  return saveLocalRows(transaction, CARDS, tombstones);
}
