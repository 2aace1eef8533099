import { millisecondsInHour } from 'date-fns/constants';
import { pick } from 'es-toolkit';
import * as fc from 'fast-check';

import {
  buildImage,
  createTestCard,
  createTestDeck,
  rateCardById,
  TEST_IMAGE,
} from '../../../../test-support/builders';
import {
  createLinkedDevice,
  createLocalDevice,
  createUnlockedDevice,
  getStore,
} from '../../../../test-support/devices';
import {
  exportToText,
  importExportText,
  listAllCards,
} from '../../../../test-support/node/transfer';
import { listReviewLogsOfCards } from '../../../db/reviewLogTransfer';
import { getSettings } from '../../../db/settings';
import { SCHEDULE_FIELDS } from '../../../db/tables';
import { deleteDeck, getDeck } from '../../cards/decks';
import { readImage } from '../../cards/images';
import { DECK_ICONS } from '../../cards/schemas';
import { updateSettings } from '../../cards/settings';
import { RATINGS } from '../../scheduling/scheduler';
import { downloadImages, uploadImages } from '../../sync/imageTransfer';
import { syncRows } from '../../sync/syncRows';

/** Returns everything about the device's cards that an export keeps. */
async function readContent(device) {
  const store = getStore(device);
  async function readCardContent(card) {
    const logs = await listReviewLogsOfCards(store.database, [card.id]);
    return {
      ...pick(card, ['front', 'back', 'notes', ...SCHEDULE_FIELDS]),
      deck: pick(await getDeck(store, card.deckId), ['name', 'description', 'icon']),
      image: card.imageId && (await readImage(store, card.imageId)),
      logs: logs.map(({ cardId, ...log }) => log),
    };
  }
  return Promise.all((await listAllCards(device)).map(readCardContent));
}

function listLogs({ database }) {
  return database.queryRows('SELECT cardId FROM review_logs WHERE deleted = 0');
}

async function syncRowsAndImages(...devices) {
  for (const device of devices) {
    await syncRows(device);
    await uploadImages(device);
    await downloadImages(device);
  }
}

async function addDeck(store, { cards, ...deckFields }) {
  const deckId = await createTestDeck(store, deckFields);
  for (const { ratings, ...cardFields } of cards) {
    const { id } = await createTestCard(store, { deckId, ...cardFields });
    for (const rating of ratings) {
      store.clock.advanceTime(9 * millisecondsInHour);
      await rateCardById(store, id, rating);
    }
  }
}

test('any collection survives a round trip', async () => {
  const texts = fc.string({ unit: 'binary', minLength: 1 }).filter((text) => text.trim() !== '');
  const images = fc.integer({ min: 3, max: 300_000 }).map(buildImage);
  const cards = fc.record({
    front: texts,
    back: texts,
    notes: fc.option(texts),
    image: fc.option(images, { freq: 2 }),
    ratings: fc.array(fc.constantFrom(...RATINGS), { maxLength: 4 }),
  });
  const decks = fc.record({
    name: texts,
    description: fc.option(texts),
    icon: fc.constantFrom(...DECK_ICONS),
    cards: fc.array(cards, { maxLength: 4 }),
  });

  const property = fc.asyncProperty(fc.array(decks, { maxLength: 3 }), async (collection) => {
    const [source, target] = [await createLocalDevice(), await createLocalDevice()];
    for (const deck of collection) await addDeck(getStore(source), deck);
    await importExportText(target, await exportToText(source));
    expect(await readContent(target)).toEqual(await readContent(source));
  });

  await fc.assert(property, { seed: 1, numRuns: 15 });
});

test('a deleted deck is restored on both devices, with each review once', async () => {
  const deviceA = await createUnlockedDevice();
  const deviceB = await createLinkedDevice(deviceA);
  const card = await createTestCard(getStore(deviceA), { image: TEST_IMAGE });
  await rateCardById(getStore(deviceA), card.id, 'easy');
  const expectedContent = await readContent(deviceA);
  const text = await exportToText(deviceA);
  await syncRowsAndImages(deviceA, deviceB);
  await deleteDeck(getStore(deviceA), card.deckId);
  await syncRowsAndImages(deviceA, deviceB);

  await importExportText(deviceA, text);
  await syncRowsAndImages(deviceA, deviceB);

  for (const device of [deviceA, deviceB]) {
    expect(await readContent(device)).toEqual(expectedContent);
    expect(await listLogs(device)).toHaveLength(1);
  }
});

test('a review stays with its card if that card still exists', async () => {
  const device = await createLocalDevice();
  const card = await createTestCard(getStore(device));
  await rateCardById(getStore(device), card.id, 'good');

  await importExportText(device, await exportToText(device));

  expect(await listLogs(device)).toEqual([{ cardId: card.id }]);
});

test('two reviews in the same millisecond are both imported', async () => {
  const [source, target] = [await createLocalDevice(), await createLocalDevice()];
  const store = getStore(source);
  await rateCardById(store, (await createTestCard(store)).id, 'good');
  await rateCardById(store, (await createTestCard(store)).id, 'good');

  await importExportText(target, await exportToText(source));

  expect(await listLogs(target)).toHaveLength(2);
});

test('a deck of several pages keeps its order', async () => {
  const [source, target] = [await createLocalDevice(), await createLocalDevice()];
  await createTestDeck(getStore(source), { cardCount: 300 });

  await importExportText(target, await exportToText(source));

  expect(await readContent(target)).toEqual(await readContent(source));
});

test.each([
  [true, 5],
  [false, 20],
])('with includesSettings %s, newPerDay is %i', async (includesSettings, newPerDay) => {
  const [source, target] = [await createLocalDevice(), await createLocalDevice()];
  await updateSettings(getStore(source), { newPerDay: 5 });

  await importExportText(target, await exportToText(source), { includesSettings });

  expect(await getSettings(target.database)).toMatchObject({ newPerDay });
});

test('a file password is accepted in another Unicode normal form', async () => {
  const device = await createLocalDevice();
  await createTestDeck(getStore(device));
  const text = await exportToText(device, { password: 'ma\u00F1ana-1234' });

  const deckIds = await importExportText(device, text, { password: 'man\u0303ana-1234' });

  expect(deckIds).toHaveLength(1);
});
