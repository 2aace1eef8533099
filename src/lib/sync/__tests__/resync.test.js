import { millisecondsInDay } from 'date-fns/constants';

import { createTestCard, createTestDeck, rateCardById } from '../../../../test-support/builders';
import { getAccount, getStore } from '../../../../test-support/devices';
import { readCollection, readSharedCollection } from '../../../../test-support/sync/collection';
import {
  advanceClocks,
  createDevicesWithCard,
  createSyncedDevices,
  createUnsyncedDevice,
  interruptSyncAfterFirstPage,
  purgeServer,
  restartAndUnlock,
  syncDevices,
} from '../../../../test-support/sync/devices';
import { PULL } from '../../../../test-support/sync/network';
import { backUpServerAccount, restoreServerAccount } from '../../../../test-support/testServer';
import { deleteCard, getCard } from '../../cards/cards';
import { deleteDeck } from '../../cards/decks';
import { updateSettings } from '../../cards/settings';

/** Device B still has `card`, whose deck device A deleted and the server purged. */
async function createDevicesAfterPurge() {
  const { deviceA, deviceB, card } = await createDevicesWithCard();
  await deleteDeck(getStore(deviceA), card.deckId);
  await syncDevices(deviceA);
  await purgeServer(deviceA);
  advanceClocks([deviceA, deviceB], 40 * millisecondsInDay);
  return { deviceA, deviceB, card };
}

describe('after a purge', () => {
  test('a device that missed a deletion drops the deck and keeps its new card', async () => {
    const { deviceA, deviceB } = await createDevicesAfterPurge();
    const newCard = await createTestCard(getStore(deviceB));

    await syncDevices(deviceB, deviceA);

    expect(await readSharedCollection(deviceA, deviceB)).toMatchObject({
      decks: [{ id: newCard.deckId }],
      cards: [{ id: newCard.id }],
    });
  });

  test('a purged card with an unpushed change is in "Recovered cards"', async () => {
    const { deviceA, deviceB, card } = await createDevicesAfterPurge();
    await rateCardById(getStore(deviceB), card.id, 'good');

    await syncDevices(deviceB, deviceA);

    expect(await readSharedCollection(deviceA, deviceB)).toMatchObject({
      decks: [{ name: 'Recovered cards' }],
      cards: [{ id: card.id, reps: 1 }],
    });
  });

  test('an interrupted resync deletes nothing', async () => {
    const { deviceA, deviceB, card } = await createDevicesAfterPurge();
    await createTestDeck(getStore(deviceA), { cardCount: 1100 });
    await syncDevices(deviceA);

    await interruptSyncAfterFirstPage(deviceB);

    expect(await getCard(getStore(deviceB), card.id)).not.toBeNull();
  });

  test('an interrupted resync finishes after a restart', async () => {
    const { deviceA, deviceB } = await createDevicesAfterPurge();
    await createTestDeck(getStore(deviceA), { cardCount: 1100 });
    await syncDevices(deviceA);
    await interruptSyncAfterFirstPage(deviceB);
    const restartedDevice = await restartAndUnlock(deviceB);

    await syncDevices(restartedDevice);

    expect((await readSharedCollection(deviceA, restartedDevice)).cards).toHaveLength(1100);
  });

  test('a device that had the tombstones does not resync', async () => {
    const { deviceA } = await createDevicesAfterPurge();
    deviceA.network.clearRoutes();

    await syncDevices(deviceA);

    expect(deviceA.network.routes).toEqual([PULL]);
  });

  test('a new device does not resync', async () => {
    const { deviceA } = await createDevicesAfterPurge();
    const newDevice = await createUnsyncedDevice(deviceA);
    newDevice.network.clearRoutes();

    await syncDevices(newDevice);

    expect(newDevice.network.routes).toEqual([PULL]);
  });
});

describe('after a restore from a backup', () => {
  test('a device uploads the changes that the backup lacks', async () => {
    const { deviceA, card } = await createDevicesWithCard();
    await backUpServerAccount(getAccount(deviceA).id);
    await rateCardById(getStore(deviceA), card.id, 'easy');
    await createTestCard(getStore(deviceA), { front: 'Capital of Chile', back: 'Santiago' });
    await updateSettings(getStore(deviceA), { newPerDay: 5 });
    await syncDevices(deviceA);
    const expectedCollection = await readCollection(deviceA);
    await restoreServerAccount(getAccount(deviceA).id);
    const newDevice = await createUnsyncedDevice(deviceA);

    await syncDevices(deviceA, newDevice);

    expect(await readSharedCollection(deviceA, newDevice)).toEqual(expectedCollection);
  });

  test('a card deleted since the backup stays deleted', async () => {
    const { deviceA, deviceB, card } = await createDevicesWithCard();
    await backUpServerAccount(getAccount(deviceA).id);
    await deleteCard(getStore(deviceA), card.id);
    await syncDevices(deviceA);
    await restoreServerAccount(getAccount(deviceA).id);

    await syncDevices(deviceA, deviceB, deviceA);

    expect((await readSharedCollection(deviceA, deviceB)).cards).toEqual([]);
  });

  test('a device notices the restore even if its next request is a push', async () => {
    const [deviceA, deviceB] = await createSyncedDevices(2);
    await backUpServerAccount(getAccount(deviceA).id);
    await createTestCard(getStore(deviceA));
    await syncDevices(deviceA);
    await restoreServerAccount(getAccount(deviceA).id);
    await createTestCard(getStore(deviceA));

    await syncDevices(deviceA, deviceB);

    expect((await readSharedCollection(deviceA, deviceB)).cards).toHaveLength(2);
  });
});
