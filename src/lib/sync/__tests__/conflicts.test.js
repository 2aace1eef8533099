import { createTestCard, rateCardById } from '../../../../test-support/builders';
import {
  createLinkedDevice,
  createUnlockedDevice,
  getStore,
} from '../../../../test-support/devices';
import { getCard, updateCard } from '../../cards/cards';
import { syncRows } from '../syncRows';

test('a rating on one device and an edit on another both survive', async () => {
  const deviceA = await createUnlockedDevice();
  const deviceB = await createLinkedDevice(deviceA);
  const card = await createTestCard(getStore(deviceA));
  for (const device of [deviceA, deviceB]) await syncRows(device);
  await rateCardById(getStore(deviceA), card.id, 'easy');
  await updateCard(getStore(deviceB), card, { front: card.front, back: 'Lima, on the coast' });

  for (const device of [deviceA, deviceB, deviceA]) await syncRows(device);

  const expected = { back: 'Lima, on the coast', state: 'review' };
  expect(await getCard(getStore(deviceA), card.id)).toMatchObject(expected);
  expect(await getCard(getStore(deviceB), card.id)).toMatchObject(expected);
});
