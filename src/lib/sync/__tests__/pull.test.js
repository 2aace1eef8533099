import { createTestCard, createTestDeck, rateCardById } from '../../../../test-support/builders';
import { getStore } from '../../../../test-support/devices';
import { readCollection, readSharedCollection } from '../../../../test-support/sync/collection';
import {
  advanceClocks,
  createDevicesWithCard,
  createSyncedDevices,
  interruptSyncAfterFirstPage,
  restartAndUnlock,
  syncDevices,
} from '../../../../test-support/sync/devices';
import { PULL, PUSH, runBeforeResponse } from '../../../../test-support/sync/network';
import { NetworkError } from '../../../api/errors';
import { updateCard } from '../../cards/cards';

test('no row is skipped when pushes commit in the opposite order of their start', async () => {
  const [deviceA, deviceB, deviceC] = await createSyncedDevices(3);
  await createTestDeck(getStore(deviceA), { name: 'Started first' });
  advanceClocks([deviceA, deviceB]);
  await createTestDeck(getStore(deviceB), { name: 'Committed first' });
  deviceA.network.interceptNext(PUSH, async ({ send }) => {
    await syncDevices(deviceB, deviceC);
    return send();
  });

  await syncDevices(deviceA, deviceC);

  const { decks } = await readCollection(deviceC);
  expect(decks.map((deck) => deck.name)).toEqual(['Started first', 'Committed first']);
});

test('a pull that stopped after page 1 of 3 resumes with page 2', async () => {
  const [deviceA, deviceB] = await createSyncedDevices(2);
  await createTestDeck(getStore(deviceA), { cardCount: 2100 });
  await syncDevices(deviceA);
  await interruptSyncAfterFirstPage(deviceB);
  deviceB.network.clearRoutes();
  const restartedDevice = await restartAndUnlock(deviceB);

  await syncDevices(restartedDevice);

  expect(restartedDevice.network.routes).toEqual([PULL, PULL]);
  expect((await readSharedCollection(deviceA, restartedDevice)).cards).toHaveLength(2100);
});

test('a pulled row does not replace an edit made during the pull', async () => {
  const { deviceA, deviceB, card } = await createDevicesWithCard();
  await rateCardById(getStore(deviceA), card.id, 'easy');
  const editCard = () => updateCard(getStore(deviceB), card, { front: card.front, back: 'Edited' });
  deviceB.network.interceptNext(PULL, runBeforeResponse(editCard));

  await syncDevices(deviceA, deviceB, deviceA);

  const { cards } = await readSharedCollection(deviceA, deviceB);
  expect(cards).toMatchObject([{ back: 'Edited', state: 'review' }]);
});

test('a truncated page is pulled again', async () => {
  const [deviceA, deviceB] = await createSyncedDevices(2);
  await createTestCard(getStore(deviceA));
  deviceB.network.interceptNext(PULL, async ({ send }) => {
    const body = await (await send()).text();
    return new Response(body.slice(0, -20));
  });
  await expect(syncDevices(deviceA, deviceB)).rejects.toThrow(NetworkError);

  await syncDevices(deviceB);

  expect((await readSharedCollection(deviceA, deviceB)).cards).toHaveLength(1);
});
