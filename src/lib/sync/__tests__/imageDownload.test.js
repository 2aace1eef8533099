import { createTestCard, TEST_IMAGE } from '../../../../test-support/builders';
import { getStore } from '../../../../test-support/devices';
import {
  createDevicesWithCard,
  createSyncedDevices,
  syncDevices,
} from '../../../../test-support/sync/devices';
import {
  advanceTimers,
  readSyncStatus,
  startEngine,
  waitForLiveUpdates,
} from '../../../../test-support/sync/engine';
import { respondWithStatus, runBeforeResponse } from '../../../../test-support/sync/network';
import { wipeDevice } from '../../account/deviceWipe';
import { readImage } from '../../cards/images';
import { downloadImage, downloadImages, uploadImages } from '../imageTransfer';
import { MIN_RETRY_DELAY_MS } from '../retryingTask';

const DOWNLOAD = 'GET /images/';

test("a pulled card's image is downloaded in the background", async () => {
  const [deviceA, deviceB] = await createSyncedDevices(2);
  await startEngine(deviceB);
  const card = await createTestCard(getStore(deviceA), { image: TEST_IMAGE });
  await uploadImages(deviceA);

  await syncDevices(deviceA);
  await waitForLiveUpdates(deviceB, 2);

  expect(await readImage(getStore(deviceB), card.imageId)).toBe(TEST_IMAGE.base64);
});

test('an image that has not been uploaded yet is not a sync failure', async () => {
  const { deviceB } = await createDevicesWithCard({ image: TEST_IMAGE });

  await startEngine(deviceB);

  expect(await readSyncStatus(deviceB)).toMatchObject({ phase: 'synced' });
});

test('a download is retried after a 404', async () => {
  const { deviceA, deviceB, card } = await createDevicesWithCard({ image: TEST_IMAGE });
  await startEngine(deviceB);
  await uploadImages(deviceA);

  await advanceTimers(deviceB, MIN_RETRY_DELAY_MS);

  expect(await readImage(getStore(deviceB), card.imageId)).toBe(TEST_IMAGE.base64);
});

test('an image that fails to download does not block the others', async () => {
  const { deviceA, deviceB } = await createDevicesWithCard({ image: TEST_IMAGE });
  await createTestCard(getStore(deviceA), { image: TEST_IMAGE });
  await uploadImages(deviceA);
  await syncDevices(deviceA, deviceB);
  deviceB.network.interceptNext(DOWNLOAD, respondWithStatus(500));

  await expect(downloadImages(deviceB)).rejects.toMatchObject({ status: 500 });

  expect(await deviceB.fileStore.listImages()).toHaveLength(1);
});

test("a screen's download that ends after a wipe stores nothing", async () => {
  const { deviceA, deviceB, card } = await createDevicesWithCard({ image: TEST_IMAGE });
  await uploadImages(deviceA);
  deviceB.network.interceptNext(
    DOWNLOAD,
    runBeforeResponse(() => wipeDevice(deviceB)),
  );

  await downloadImage(deviceB, card.imageId);

  expect(await deviceB.fileStore.listImages()).toEqual([]);
});
