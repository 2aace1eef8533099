import { millisecondsInDay } from 'date-fns/constants';

import { createTestCard, TEST_IMAGE } from '../../../../test-support/builders';
import { getStore } from '../../../../test-support/devices';
import { createSyncedDevices, syncDevices } from '../../../../test-support/sync/devices';
import { getCardRow } from '../../../db/cards';
import { deleteCard } from '../../cards/cards';
import { readImage } from '../../cards/images';
import { downloadImages, uploadImages } from '../imageTransfer';
import { purgeLocalData } from '../localPurge';

test.each([
  { state: 'synced', ageDays: 31, outcome: 'deleted' },
  { state: 'synced', ageDays: 29, outcome: 'kept' },
  { state: 'queued', ageDays: 31, outcome: 'kept' },
])('a $state tombstone is $outcome after $ageDays days', async ({ state, ageDays, outcome }) => {
  const [device] = await createSyncedDevices(1);
  const card = await createTestCard(getStore(device));
  await deleteCard(getStore(device), card.id);
  if (state === 'synced') await syncDevices(device);
  device.clock.advanceTime(ageDays * millisecondsInDay);

  await purgeLocalData(device);

  expect((await getCardRow(device.database, card.id)) ? 'kept' : 'deleted').toBe(outcome);
});

test('only the image files that a card references are kept', async () => {
  const [device] = await createSyncedDevices(1);
  const keptCard = await createTestCard(getStore(device), { image: TEST_IMAGE });
  const deletedCard = await createTestCard(getStore(device), { image: TEST_IMAGE });
  await uploadImages(device);
  await deleteCard(getStore(device), deletedCard.id);

  await purgeLocalData(device);

  expect(await device.fileStore.listImages()).toEqual([keptCard.imageId]);
});

test('an unreferenced image is kept until it has been uploaded', async () => {
  const [device] = await createSyncedDevices(1);
  const card = await createTestCard(getStore(device), { image: TEST_IMAGE });
  await deleteCard(getStore(device), card.id);

  await purgeLocalData(device);

  expect(await device.fileStore.listImages()).toEqual([card.imageId]);
});

test('an image whose file is lost is downloaded again', async () => {
  const [device] = await createSyncedDevices(1);
  const card = await createTestCard(getStore(device), { image: TEST_IMAGE });
  await uploadImages(device);
  await device.fileStore.deleteAllImages();

  await purgeLocalData(device);
  await downloadImages(device);

  expect(await readImage(getStore(device), card.imageId)).toBe(TEST_IMAGE.base64);
});
