import { millisecondsInHour, millisecondsInWeek } from 'date-fns/constants';

import { createTestCard, createTestDeck, rateCardById } from '../../../../test-support/builders';
import { getStore } from '../../../../test-support/devices';
import { readCollection, readSharedCollection } from '../../../../test-support/sync/collection';
import {
  advanceClocks,
  createDevicesWithCard,
  createSyncedDevices,
  createUnsyncedDevice,
  syncDevices,
} from '../../../../test-support/sync/devices';
import { deleteCard, updateCard } from '../../cards/cards';
import { updateSettings } from '../../cards/settings';
import { undoRating } from '../../scheduling/ratings';
import { getNewCardAllowance } from '../../scheduling/studyQueue';

test.each(['rating', 'edit'])(
  'a rating and an edit of one card both survive if the %s syncs first',
  async (firstChange) => {
    const { deviceA, deviceB, card } = await createDevicesWithCard();
    const [first, second] = firstChange === 'rating' ? [deviceA, deviceB] : [deviceB, deviceA];
    await rateCardById(getStore(deviceA), card.id, 'easy');
    await updateCard(getStore(deviceB), card, { front: card.front, back: 'Lima, on the coast' });

    await syncDevices(first, second, first);

    const { cards } = await readSharedCollection(deviceA, deviceB);
    expect(cards).toMatchObject([{ back: 'Lima, on the coast', state: 'review' }]);
  },
);

test('overlapping ratings keep every review log and the later schedule', async () => {
  const [deviceA, deviceB] = await createSyncedDevices(2);
  await createTestDeck(getStore(deviceA), { cardCount: 15 });
  await syncDevices(deviceA, deviceB);
  const cardIds = (await readCollection(deviceA)).cards.map((card) => card.id);
  for (const id of cardIds.slice(0, 10)) await rateCardById(getStore(deviceA), id, 'again');
  advanceClocks([deviceA, deviceB]);
  for (const id of cardIds.slice(5)) await rateCardById(getStore(deviceB), id, 'easy');

  await syncDevices(deviceB, deviceA, deviceB);

  const { cards, reviewLogs } = await readSharedCollection(deviceA, deviceB);
  const expectedStates = [...Array(5).fill('learning'), ...Array(10).fill('review')];
  expect(reviewLogs).toHaveLength(20);
  expect(cards.map((card) => card.state)).toEqual(expectedStates);
});

test('a card created before a pull and pushed after it is received', async () => {
  const [deviceA, deviceB] = await createSyncedDevices(2);
  const card = await createTestCard(getStore(deviceA));
  advanceClocks([deviceA, deviceB], millisecondsInHour);
  await createTestDeck(getStore(deviceB));
  await syncDevices(deviceB);
  advanceClocks([deviceA, deviceB], millisecondsInHour);

  await syncDevices(deviceA, deviceB);

  expect((await readCollection(deviceB)).cards).toMatchObject([{ id: card.id }]);
});

test('an edit wins over a pulled edit from a clock that is a year ahead', async () => {
  const { deviceA, deviceB, card } = await createDevicesWithCard();
  deviceA.clock.advanceTime(52 * millisecondsInWeek);
  await updateCard(getStore(deviceA), card, { front: card.front, back: 'From A' });
  await syncDevices(deviceA, deviceB);
  await updateCard(getStore(deviceB), card, { front: card.front, back: 'From B' });

  await syncDevices(deviceB, deviceA);

  expect((await readSharedCollection(deviceA, deviceB)).cards).toMatchObject([{ back: 'From B' }]);
});

test('of two edits with the same timestamp, the one pushed first wins', async () => {
  const { deviceA, deviceB, card } = await createDevicesWithCard();
  await updateCard(getStore(deviceA), card, { front: card.front, back: 'From A' });
  await updateCard(getStore(deviceB), card, { front: card.front, back: 'From B' });

  await syncDevices(deviceA, deviceB, deviceA);

  expect((await readSharedCollection(deviceA, deviceB)).cards).toMatchObject([{ back: 'From A' }]);
});

test('undoing a synced rating reverts it on both devices', async () => {
  const { deviceA, deviceB, card } = await createDevicesWithCard();
  const undoEntry = await rateCardById(getStore(deviceA), card.id, 'easy');
  await syncDevices(deviceA, deviceB);

  await undoRating(getStore(deviceA), undoEntry);
  await syncDevices(deviceA, deviceB);

  expect(await readSharedCollection(deviceA, deviceB)).toMatchObject({
    cards: [{ state: 'new', due: card.due, reps: 0 }],
    reviewLogs: [],
  });
  expect(await getNewCardAllowance(deviceB.database, deviceB.clock.now())).toBe(20);
});

test.each(['before', 'after'])(
  "an undo %s pulling keeps another device's later rating",
  async (undoOrder) => {
    const { deviceA, deviceB, card } = await createDevicesWithCard();
    const undoEntry = await rateCardById(getStore(deviceA), card.id, 'again');
    await syncDevices(deviceA, deviceB);
    advanceClocks([deviceA, deviceB]);
    const { reviewLog } = await rateCardById(getStore(deviceB), card.id, 'easy');
    await syncDevices(deviceB);
    advanceClocks([deviceA, deviceB]);
    if (undoOrder === 'after') await syncDevices(deviceA);

    await undoRating(getStore(deviceA), undoEntry);
    await syncDevices(deviceA, deviceB);

    expect(await readSharedCollection(deviceA, deviceB)).toMatchObject({
      cards: [{ state: 'review', lastReview: reviewLog.reviewedAt }],
      reviewLogs: [{ id: reviewLog.id }],
    });
  },
);

test('a later rating does not restore a deleted card', async () => {
  const { deviceA, deviceB, card } = await createDevicesWithCard();
  await deleteCard(getStore(deviceA), card.id);
  advanceClocks([deviceA, deviceB]);
  await rateCardById(getStore(deviceB), card.id, 'good');

  await syncDevices(deviceA, deviceB, deviceA);

  expect((await readSharedCollection(deviceA, deviceB)).cards).toEqual([]);
});

test("a new device does not reset the account's settings", async () => {
  const [deviceA] = await createSyncedDevices(1);
  await updateSettings(getStore(deviceA), { newPerDay: 5 });
  await syncDevices(deviceA);
  const deviceB = await createUnsyncedDevice(deviceA);
  advanceClocks([deviceA, deviceB]);

  await syncDevices(deviceB, deviceA);

  expect((await readSharedCollection(deviceA, deviceB)).settings.newPerDay).toBe(5);
});
