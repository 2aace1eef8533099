import { createTestCard, rateCardById, TEST_IMAGE } from '../../../../test-support/builders';
import { getAccount, getStore } from '../../../../test-support/devices';
import { waitUntil } from '../../../../test-support/polling';
import {
  advanceClocks,
  createDevicesWithCard,
  createSyncedDevices,
  purgeServer,
  syncDevices,
} from '../../../../test-support/sync/devices';
import { advanceTimers, readSyncStatus, startEngine } from '../../../../test-support/sync/engine';
import {
  dropRequest,
  dropResponse,
  respondWithStatus,
  stallRequest,
} from '../../../../test-support/sync/network';
import {
  backUpServerAccount,
  listServerRows,
  restoreServerAccount,
} from '../../../../test-support/testServer';
import { NetworkError } from '../../../api/errors';
import { deleteCard, updateCard } from '../../cards/cards';
import { downloadImages, uploadImages } from '../imageTransfer';
import { hasPendingRows } from '../pushBatch';
import { MIN_RETRY_DELAY_MS } from '../retryingTask';
import { WRITE_DEBOUNCE_MS } from '../syncTriggers';

const UPLOAD = 'PUT /images/';

async function createDeviceWithImages(imageCount) {
  const [device] = await createSyncedDevices(1);
  const cards = [];
  while (cards.length < imageCount) {
    cards.push(await createTestCard(getStore(device), { image: TEST_IMAGE }));
  }
  return { device, cards };
}

test('a failed upload is retried after the backoff', async () => {
  const { device, cards } = await createDeviceWithImages(1);
  device.network.interceptNext(UPLOAD, dropRequest);
  await startEngine(device);
  expect(await readSyncStatus(device)).toMatchObject({ phase: 'retrying', pendingCount: 1 });

  await advanceTimers(device, MIN_RETRY_DELAY_MS);

  expect(await device.api.checkImage(cards[0].imageId)).toBe(true);
  expect(await readSyncStatus(device)).toMatchObject({ phase: 'synced' });
});

test('syncNow skips the backoff of uploads', async () => {
  const { device, cards } = await createDeviceWithImages(1);
  device.network.interceptNext(UPLOAD, dropRequest);
  await startEngine(device);

  await device.syncEngine.syncNow();

  expect(await device.api.checkImage(cards[0].imageId)).toBe(true);
});

test('an image whose upload response was lost is not sent again', async () => {
  const { device, cards } = await createDeviceWithImages(1);
  device.network.interceptNext(UPLOAD, dropResponse);
  await startEngine(device);

  await advanceTimers(device, MIN_RETRY_DELAY_MS);

  expect(device.network.routes).toEqual([`HEAD /images/${cards[0].imageId}`]);
  expect(await readSyncStatus(device)).toMatchObject({ phase: 'synced' });
});

test('an image that fails to upload does not block the others', async () => {
  const { device, cards } = await createDeviceWithImages(4);
  device.network.interceptAll(UPLOAD + cards[0].imageId, respondWithStatus(500));

  await expect(uploadImages(device)).rejects.toMatchObject({ status: 500 });

  const results = await Promise.all(cards.map((card) => device.api.checkImage(card.imageId)));
  expect(results).toEqual([false, true, true, true]);
});

test('an upload run ends after five failures', async () => {
  const { device } = await createDeviceWithImages(8);
  device.network.interceptAll('HEAD /images/', dropRequest);

  await expect(uploadImages(device)).rejects.toThrow(NetworkError);

  expect(device.network.routes).toHaveLength(5);
});

test('a stalled upload does not block rows', async () => {
  const [device] = await createSyncedDevices(1);
  await startEngine(device);
  device.network.interceptAll(UPLOAD, stallRequest);
  const card = await createTestCard(getStore(device), { image: TEST_IMAGE });
  jest.advanceTimersByTime(WRITE_DEBOUNCE_MS);
  await waitUntil(() => device.network.routes.includes(UPLOAD + card.imageId));

  await rateCardById(getStore(device), card.id, 'good');
  jest.advanceTimersByTime(WRITE_DEBOUNCE_MS);
  await waitUntil(async () => !(await hasPendingRows(device.database)));

  expect((await listServerRows(getAccount(device).id)).review_logs).toHaveLength(1);
});

test('an image that the server rejects is a sync issue', async () => {
  const { device } = await createDeviceWithImages(1);
  device.network.interceptAll(UPLOAD, respondWithStatus(413));

  await startEngine(device);

  expect(await readSyncStatus(device)).toMatchObject({ phase: 'issue', rejectedCount: 1 });
});

test('removing a rejected image from its card resolves the sync issue', async () => {
  const { device, cards } = await createDeviceWithImages(1);
  device.network.interceptAll(UPLOAD, respondWithStatus(413));
  await startEngine(device);

  await updateCard(getStore(device), cards[0], { front: 'Peru', back: 'Lima', image: null });
  await advanceTimers(device, WRITE_DEBOUNCE_MS);

  expect(await readSyncStatus(device)).toMatchObject({ phase: 'synced' });
});

describe('an image that the server no longer has is uploaded again', () => {
  async function createDevicesWithImage() {
    const devices = await createDevicesWithCard({ image: TEST_IMAGE });
    await uploadImages(devices.deviceA);
    await downloadImages(devices.deviceB);
    return devices;
  }

  async function purgeServerImage(device, imageId) {
    await syncDevices(device);
    await purgeServer(device);
    expect(await device.api.checkImage(imageId)).toBe(false);
  }

  test('if an offline edit kept it', async () => {
    const { deviceA, deviceB, card } = await createDevicesWithImage();
    await updateCard(getStore(deviceA), card, { front: 'Peru', back: 'Lima', image: null });
    await purgeServerImage(deviceA, card.imageId);
    advanceClocks([deviceA, deviceB]);
    const image = { id: card.imageId };
    await updateCard(getStore(deviceB), card, { front: 'Perú', back: 'Lima', image });

    await startEngine(deviceB);

    expect(await deviceB.api.checkImage(card.imageId)).toBe(true);
  });

  test('if its card outlived the purge', async () => {
    const { deviceA, deviceB, card } = await createDevicesWithImage();
    await deleteCard(getStore(deviceA), card.id);
    await purgeServerImage(deviceA, card.imageId);
    await rateCardById(getStore(deviceB), card.id, 'good');

    await startEngine(deviceB);

    expect(await deviceB.api.checkImage(card.imageId)).toBe(true);
  });

  test('if a restored backup lacks it', async () => {
    const { device, cards } = await createDeviceWithImages(1);
    await backUpServerAccount(getAccount(device).id);
    await syncDevices(device);
    await uploadImages(device);
    await restoreServerAccount(getAccount(device).id);

    await startEngine(device);

    expect(await device.api.checkImage(cards[0].imageId)).toBe(true);
  });
});
