import { createTestCard, createTestDeck, rateCardById } from '../../../../test-support/builders';
import { getStore } from '../../../../test-support/devices';
import { readCollection, readSharedCollection } from '../../../../test-support/sync/collection';
import {
  createDevicesWithCard,
  createSyncedDevices,
  syncDevices,
} from '../../../../test-support/sync/devices';
import {
  corruptPushedRow,
  dropResponse,
  PULL,
  PUSH,
  runBeforeResponse,
} from '../../../../test-support/sync/network';
import { NetworkError } from '../../../api/errors';
import { summarizeQueue } from '../../../db/syncQueue';
import { updateCard } from '../../cards/cards';
import { createDeck, deleteDeck } from '../../cards/decks';
import { describeRejectedItems } from '../syncSummary';

/** Returns an array that receives the JSON text of each push. */
function recordPushBodies(device) {
  const bodies = [];
  device.network.interceptAll(PUSH, async ({ request, send }) => {
    bodies.push(await request.clone().text());
    return send();
  });
  return bodies;
}

/** Device A has 500 queued rows, and the server rejects `invalidCard`. */
async function createBatchWithInvalidCard() {
  const [deviceA, deviceB] = await createSyncedDevices(2);
  await createTestDeck(getStore(deviceA), { cardCount: 499 });
  const invalidCard = (await readCollection(deviceA)).cards[250];
  deviceA.network.interceptAll(PUSH, corruptPushedRow(invalidCard.id));
  return { deviceA, deviceB, invalidCard };
}

test('an edit made while its row is being pushed is pushed next', async () => {
  const [deviceA, deviceB] = await createSyncedDevices(2);
  const card = await createTestCard(getStore(deviceA));
  const editCard = () => updateCard(getStore(deviceA), card, { front: card.front, back: 'Edited' });
  deviceA.network.interceptNext(PUSH, runBeforeResponse(editCard));

  await syncDevices(deviceA, deviceB);

  expect((await readSharedCollection(deviceA, deviceB)).cards).toMatchObject([{ back: 'Edited' }]);
});

test('repeating a push whose response was lost duplicates nothing', async () => {
  const { deviceA, deviceB, card } = await createDevicesWithCard();
  await rateCardById(getStore(deviceA), card.id, 'good');
  deviceA.network.interceptNext(PUSH, dropResponse);
  await expect(syncDevices(deviceA)).rejects.toThrow(NetworkError);

  await syncDevices(deviceA, deviceB);

  expect(await readSharedCollection(deviceA, deviceB)).toMatchObject({
    cards: [{ reps: 1 }],
    reviewLogs: [{ cardId: card.id }],
  });
});

test('a push is followed by a pull if another device has written', async () => {
  const [deviceA, deviceB] = await createSyncedDevices(2);
  await createTestDeck(getStore(deviceA));
  await createTestDeck(getStore(deviceB));

  await syncDevices(deviceA, deviceB);

  expect(deviceB.network.routes).toEqual([PUSH, PULL]);
});

test('one invalid row does not block the other 499', async () => {
  const { deviceA, deviceB } = await createBatchWithInvalidCard();

  await syncDevices(deviceA, deviceB);

  const { decks, cards } = await readCollection(deviceB);
  expect(decks.length + cards.length).toBe(499);
});

test('an invalid row is listed with its invalid field', async () => {
  const { deviceA, invalidCard } = await createBatchWithInvalidCard();

  await syncDevices(deviceA);

  expect(await describeRejectedItems(getStore(deviceA))).toMatchObject([
    { title: invalidCard.front, lastError: expect.stringContaining('createdAt') },
  ]);
});

test('a 422 that names no row fails the sync and keeps the queue', async () => {
  const [device] = await createSyncedDevices(1);
  await createTestDeck(getStore(device));
  device.network.interceptAll(PUSH, ({ send }) => send({ body: '{"since": -1}' }));

  await expect(syncDevices(device)).rejects.toMatchObject({ status: 422 });

  expect(await summarizeQueue(device.database)).toMatchObject({
    pendingCount: 1,
    rejectedCount: 0,
  });
});

test('a batch has at most 1,000 rows', async () => {
  const [device] = await createSyncedDevices(1);
  await createTestDeck(getStore(device), { cardCount: 1200 });
  const bodies = recordPushBodies(device);

  await syncDevices(device);

  const batches = bodies.map((body) => JSON.parse(body));
  expect(batches.map(({ decks, cards }) => decks.length + cards.length)).toEqual([1000, 201]);
});

test('a batch of long cards stays under 1 MB', async () => {
  const [device] = await createSyncedDevices(1);
  const longCard = { front: '語'.repeat(2000), back: '語'.repeat(2000), notes: '語'.repeat(4000) };
  await createDeck(getStore(device), { name: 'Long cards' }, Array(100).fill(longCard));
  const bodies = recordPushBodies(device);

  await syncDevices(device);

  expect(Math.max(...bodies.map((body) => body.length))).toBeLessThan(1_000_000);
  expect(await summarizeQueue(device.database)).toMatchObject({ pendingCount: 0 });
});

test('a pull between the batches of a deck deletion does not recover the deck', async () => {
  const [deviceA, deviceB] = await createSyncedDevices(2);
  const deckId = await createTestDeck(getStore(deviceA), { cardCount: 1100 });
  await syncDevices(deviceA, deviceB);
  await deleteDeck(getStore(deviceA), deckId);
  deviceA.network.interceptNext(
    PUSH,
    runBeforeResponse(() => syncDevices(deviceB)),
  );

  await syncDevices(deviceA, deviceB);

  expect(await readSharedCollection(deviceA, deviceB)).toMatchObject({ decks: [], cards: [] });
});
