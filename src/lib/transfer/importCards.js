/** Each import is one transaction, so a failure or a cancellation leaves no partial deck. */
import { omit } from 'es-toolkit';

import { readRecords } from './payload';
import { createReviewLogImporter } from './reviewLogImport';
import { createTask } from './task';
import { CARD_BATCH_SIZE, insertCards } from '../cards/cardBatches';
import { insertDeck } from '../cards/decks';
import { attachImage } from '../cards/images';
import { generateRowId } from '../cards/rowIds';
import { saveSettings } from '../cards/settings';
import { commitChange } from '../cards/store';
import { logError } from '../logging';
import { purgeLocalData } from '../sync/localPurge';

// A batch is encrypted without yielding, so long cards make smaller batches.
const MAX_BATCH_TEXT_LENGTH = 100_000;

/** Adds each card to the deck that was added last. Call `flushCards` after the last card. */
function createDeckWriter(store, transaction) {
  const importReviewLogs = createReviewLogImporter(store, transaction);
  const deckIds = [];
  let batch = { cards: [], textLength: 0 };
  let firstCreatedAt = store.clock.now();

  async function flushCards() {
    const { cards } = batch;
    batch = { cards: [], textLength: 0 };
    const deckId = deckIds.at(-1);
    const cardIds = await insertCards(store, transaction, { deckId, cards, firstCreatedAt });
    firstCreatedAt += cards.length;
    const logs = cards.flatMap((card, index) =>
      (card.reviewLogs ?? []).map((log) => ({ ...log, cardId: cardIds[index] })),
    );
    await importReviewLogs(logs);
  }

  async function addDeck(fields) {
    await flushCards();
    deckIds.push(await insertDeck(store, transaction, fields));
  }

  async function addCard(card) {
    batch.cards.push(card);
    batch.textLength += card.front.length + card.back.length + (card.notes?.length ?? 0);
    const isFull =
      batch.cards.length === CARD_BATCH_SIZE || batch.textLength > MAX_BATCH_TEXT_LENGTH;
    if (isFull) await flushCards();
  }

  async function addLogsOfDeletedCards(logs) {
    const cardId = generateRowId(store.crypto, store.clock.now());
    await importReviewLogs(logs.map((log) => ({ ...log, cardId })));
  }

  return { deckIds, addDeck, addCard, addLogsOfDeletedCards, flushCards };
}

async function insertRecords(store, transaction, { payload, includesSettings }, task) {
  const writer = createDeckWriter(store, transaction);
  const reportFraction = (fraction) => task.reportProgress('importing', fraction);
  await readRecords(payload, reportFraction, async (record) => {
    if (record.type === 'card') {
      const image = record.image && { base64: record.image };
      const imageId = await attachImage(store, transaction, image);
      await writer.addCard({ ...omit(record, ['image']), imageId });
    } else if (record.type === 'deck') {
      await writer.addDeck(record);
    } else {
      await writer.addLogsOfDeletedCards(record.reviewLogs ?? []);
      if (includesSettings) await saveSettings(store, transaction, record);
    }
  });
  await writer.flushCards();
  return writer.deckIds;
}

/**
 * Resolves with the ids of the new decks.
 *
 * @param {{payload: Uint8Array, includesSettings?: boolean}} options `payload` is from previewImport.
 */
export async function importPayload(store, options, task = createTask()) {
  try {
    return await commitChange(store, 'content', (transaction) =>
      insertRecords(store, transaction, options, task),
    );
  } catch (error) {
    // The rollback does not delete the image files that were written before it.
    await purgeLocalData(store).catch(logError);
    throw error;
  }
}

/** Creates a deck called `name` with the `cards` of parseTextDeck, and resolves with its id. */
export function importTextDeck(store, { name, cards }, task = createTask()) {
  return commitChange(store, 'content', async (transaction) => {
    const writer = createDeckWriter(store, transaction);
    await writer.addDeck({ name });
    for (const [index, card] of cards.entries()) {
      await task.reportProgress('importing', index / cards.length);
      await writer.addCard(card);
    }
    await writer.flushCards();
    return writer.deckIds[0];
  });
}
