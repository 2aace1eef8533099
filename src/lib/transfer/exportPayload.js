import { groupBy, pick, sumBy } from 'es-toolkit';

import { createPayloadWriter } from './payload';
import { isSupportedImage, recordSchema } from './records';
import { isRequestError, NetworkError } from '../../api/errors';
import { getImageRow } from '../../db/cardImages';
import {
  listReviewLogsOfCards,
  listReviewLogsOfDeletedCards,
  withCardIdIndex,
} from '../../db/reviewLogTransfer';
import { getSettings } from '../../db/settings';
import { SCHEDULE_FIELDS } from '../../db/tables';
import { listCards } from '../cards/cards';
import { listDecks } from '../cards/decks';
import { readImage } from '../cards/images';
import { logError } from '../logging';
import { downloadImage } from '../sync/imageTransfer';

// Small, because each card can have hundreds of review logs.
const PAGE_SIZE = 100;

/** Returns a function that resolves with an image as base64, or with null if it is unavailable. */
function createImageLoader(runtime, store) {
  // After one network error, every further download would wait for its own timeout.
  let isServerReachable = true;

  return async function loadImage(id) {
    try {
      if (isServerReachable && !(await getImageRow(store.database, id))) {
        await downloadImage(runtime, id);
      }
      const base64 = await readImage(store, id);
      return base64 && isSupportedImage(base64) ? base64 : null;
    } catch (error) {
      if (error instanceof NetworkError) isServerReachable = false;
      // A lost or damaged image file must not prevent a backup of everything else.
      if (!isRequestError(error)) logError(error);
      return null;
    }
  };
}

async function addProgress(store, cards) {
  const cardIds = cards.map((card) => card.id);
  const logs = await listReviewLogsOfCards(store.database, cardIds);
  const logsByCardId = groupBy(logs, (log) => log.cardId);
  return cards.map((card) => ({
    ...card,
    schedule: pick(card, SCHEDULE_FIELDS),
    reviewLogs: logsByCardId[card.id],
  }));
}

async function buildSettingsRecord({ database }, includesProgress) {
  const reviewLogs = includesProgress ? await listReviewLogsOfDeletedCards(database) : [];
  return recordSchema.parse({
    ...(await getSettings(database)),
    type: 'settings',
    reviewLogs: reviewLogs.length > 0 ? reviewLogs : null,
  });
}

/**
 * Returns the `payload` of one deck, or of all decks and the settings if `deckId` is null, and its
 * `counts`. Records pass through import's schema, so import accepts every payload.
 */
export async function buildPayload(runtime, store, { deckId, includesProgress }, task) {
  const decks = (await listDecks(store)).filter((deck) => !deckId || deck.id === deckId);
  if (deckId && decks.length === 0) throw new RangeError(`Deck ${deckId} is deleted`);
  const totalCount = sumBy(decks, (deck) => deck.totalCount);
  const counts = { cardCount: 0, missingImageCount: 0, unreadableCardCount: 0 };
  const writer = createPayloadWriter();
  const loadImage = createImageLoader(runtime, store);

  async function appendCard(card) {
    const { data: record } = recordSchema.safeParse({ ...card, type: 'card' });
    if (!record) {
      counts.unreadableCardCount += 1;
      return;
    }
    const image = card.imageId && (await loadImage(card.imageId));
    if (card.imageId && !image) counts.missingImageCount += 1;
    counts.cardCount += 1;
    // A sync can add cards after totalCount was read.
    await task.reportProgress('collecting', Math.min(counts.cardCount / totalCount, 1));
    writer.appendRecord({ ...record, image });
  }

  async function appendDecks() {
    for (const deck of decks) {
      writer.appendRecord(recordSchema.parse({ ...deck, type: 'deck' }));
      let page = [];
      do {
        page = await listCards(store, deck.id, { after: page.at(-1), limit: PAGE_SIZE });
        const cards = includesProgress ? await addProgress(store, page) : page;
        for (const card of cards) await appendCard(card);
      } while (page.length === PAGE_SIZE);
    }
  }

  if (includesProgress) await withCardIdIndex(store.database, appendDecks);
  else await appendDecks();

  if (!deckId) writer.appendRecord(await buildSettingsRecord(store, includesProgress));
  return { payload: writer.getPayload(), counts };
}
