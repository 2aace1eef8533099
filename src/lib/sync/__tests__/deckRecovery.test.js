import { createTestCard, createTestDeck, rateCardById } from '../../../../test-support/builders';
import { ENCRYPTION_PASSWORD, getStore } from '../../../../test-support/devices';
import { readCollection, readSharedCollection } from '../../../../test-support/sync/collection';
import {
  advanceClocks,
  createDevicesWithCard,
  createSyncedDevices,
  interruptSyncAfterFirstPage,
  syncDevices,
} from '../../../../test-support/sync/devices';
import { startEngine } from '../../../../test-support/sync/engine';
import {
  corruptPushedRow,
  PULL,
  PUSH,
  runBeforeResponse,
} from '../../../../test-support/sync/network';
import { clearQueueErrors } from '../../../db/syncQueue';
import { deleteDeck, getDeck, updateDeck } from '../../cards/decks';
import { lockVault, unlockWithPassword } from '../../vault/locking';
import { recoverDecksIfUnlocked } from '../deckRecovery';

/** Device A has pushed the deletion of a deck to which device B has added `newCard`. */
async function createDeckConflict() {
  const { deviceA, deviceB, card } = await createDevicesWithCard();
  await deleteDeck(getStore(deviceA), card.deckId);
  await syncDevices(deviceA);
  const newCard = await createTestCard(getStore(deviceB), { deckId: card.deckId });
  return { deviceA, deviceB, newCard };
}

test('a card added to a deck that another device deleted is in "Recovered cards"', async () => {
  const { deviceA, deviceB, newCard } = await createDeckConflict();

  await syncDevices(deviceB, deviceA);

  expect(await readSharedCollection(deviceA, deviceB)).toMatchObject({
    decks: [{ id: newCard.deckId, name: 'Recovered cards' }],
    cards: [{ id: newCard.id }],
  });
});

test('a device that synced while locked recovers the deck when it is unlocked', async () => {
  const { deviceB } = await createDeckConflict();
  await lockVault(deviceB);
  await startEngine(deviceB);

  await unlockWithPassword(deviceB, ENCRYPTION_PASSWORD);

  expect((await readCollection(deviceB)).decks).toMatchObject([{ name: 'Recovered cards' }]);
});

test('a rating during the pull of a deck deletion leaves no empty recovered deck', async () => {
  const { deviceA, deviceB, card } = await createDevicesWithCard();
  await deleteDeck(getStore(deviceA), card.deckId);
  const rateCard = () => rateCardById(getStore(deviceB), card.id, 'good');
  deviceB.network.interceptNext(PULL, runBeforeResponse(rateCard));

  await syncDevices(deviceA, deviceB, deviceA);

  expect(await readSharedCollection(deviceA, deviceB)).toMatchObject({ decks: [], cards: [] });
});

test('a deck that reaches the server after its cards keeps its name', async () => {
  const [deviceA, deviceB] = await createSyncedDevices(2);
  const deckId = await createTestDeck(getStore(deviceA), { cardCount: 1 });
  deviceA.network.interceptNext(PUSH, corruptPushedRow(deckId));
  advanceClocks([deviceA, deviceB]);
  await syncDevices(deviceA, deviceB);

  await deviceA.database.runTransaction(clearQueueErrors);
  await syncDevices(deviceA, deviceB);

  expect((await readSharedCollection(deviceA, deviceB)).decks).toMatchObject([
    { name: 'Capitals' },
  ]);
});

test('a deck in a page that has not been pulled yet is not recovered', async () => {
  const [deviceA, deviceB] = await createSyncedDevices(2);
  const store = getStore(deviceA);
  const deckId = await createTestDeck(store, { cardCount: 1000 });
  await syncDevices(deviceA);
  await updateDeck(store, await getDeck(store, deckId), { name: 'Cities' });
  await syncDevices(deviceA);
  await interruptSyncAfterFirstPage(deviceB);

  await recoverDecksIfUnlocked(deviceB);

  expect((await readCollection(deviceB)).decks).toEqual([]);
});
