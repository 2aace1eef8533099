import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { createTestCard, createTestDeck } from '../../test-support/builders';
import { getStore } from '../../test-support/devices';
import { pressButton, pressControl, renderApp, unlockApp } from '../../test-support/screens';
import {
  createSyncedDevices,
  createUnsyncedDevice,
  interruptSyncAfterFirstPage,
  syncDevices,
} from '../../test-support/sync/devices';
import {
  corruptPushedRow,
  dropRequest,
  PULL,
  PUSH,
  stallRequest,
} from '../../test-support/sync/network';

/** The card and its deck are two pending changes. */
async function createDeviceWithQueuedCard() {
  const [device] = await createSyncedDevices(1);
  return { device, card: await createTestCard(getStore(device)) };
}

async function openHome(device) {
  renderApp(device);
  await unlockApp();
}

async function openSyncScreen(device) {
  await openHome(device);
  await pressControl('tab', 'Settings');
  await pressButton(/^Sync/);
}

test('the indicator changes to Offline when the connection is lost', async () => {
  const { device } = await createDeviceWithQueuedCard();
  await openHome(device);
  await screen.findByText('Synced');

  device.connectivity.setOnline(false);

  expect(await screen.findByText('Offline')).toBeOnTheScreen();
});

test('the indicator counts the pending changes while offline', async () => {
  const { device } = await createDeviceWithQueuedCard();
  device.connectivity.setOnline(false);

  await openHome(device);

  expect(await screen.findByText('Offline · 2 pending')).toBeOnTheScreen();
});

test('the indicator shows Syncing during a push', async () => {
  const { device } = await createDeviceWithQueuedCard();
  device.network.interceptAll(PUSH, stallRequest);

  await openHome(device);

  expect(await screen.findByText('Syncing')).toBeOnTheScreen();
});

test('the first download shows how many cards have arrived', async () => {
  const [deviceA] = await createSyncedDevices(1);
  await createTestDeck(getStore(deviceA), { cardCount: 1001 });
  await syncDevices(deviceA);
  const deviceB = await createUnsyncedDevice(deviceA);
  await interruptSyncAfterFirstPage(deviceB);
  deviceB.network.interceptAll(PULL, stallRequest);

  await openHome(deviceB);

  expect(await screen.findByText(/^999 cards.* so far$/)).toBeOnTheScreen();
});

describe('before the first download has finished', () => {
  beforeEach(async () => {
    const [deviceA] = await createSyncedDevices(1);
    const deviceB = await createUnsyncedDevice(deviceA);
    deviceB.network.interceptAll(PULL, stallRequest);
    await openHome(deviceB);
    await pressControl('tab', 'Settings');
  });

  test('synced settings cannot be changed', async () => {
    await screen.findByText('Your study and reminder settings arrive with them.');

    expect(screen.queryByText('New cards per day')).not.toBeOnTheScreen();
  });

  test('a partial export cannot be made', async () => {
    await pressButton(/Export/);

    await screen.findByText('You can export once they have all arrived.');

    expect(screen.queryByRole('button', { name: 'Export file' })).not.toBeOnTheScreen();
  });
});

test('pull to refresh syncs', async () => {
  const [device] = await createSyncedDevices(1);
  await openHome(device);
  await screen.findByText('Synced');
  device.network.clearRoutes();

  // A refresh control has no role or label.
  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');

  await waitFor(() => expect(device.network.routes).toContain(PULL));
});

test('Retry on the "Sync issue" banner pushes a rejected change again', async () => {
  const { device, card } = await createDeviceWithQueuedCard();
  device.network.interceptNext(PUSH, corruptPushedRow(card.id));
  await openHome(device);
  await screen.findByText('Sync issue');

  await pressButton('Retry');

  expect(await screen.findByText('Synced')).toBeOnTheScreen();
  expect(screen.queryByText('Sync issue')).not.toBeOnTheScreen();
});

test('the Sync screen lists a rejected card by its front', async () => {
  const { device, card } = await createDeviceWithQueuedCard();
  device.network.interceptAll(PUSH, corruptPushedRow(card.id));

  await openSyncScreen(device);

  expect(await screen.findByText("Couldn't sync")).toBeOnTheScreen();
  expect(screen.getByText('Capital of Peru')).toBeOnTheScreen();
});

test('the Sync screen shows why changes are pending', async () => {
  const { device } = await createDeviceWithQueuedCard();
  device.network.interceptAll(PUSH, dropRequest);

  await openSyncScreen(device);

  expect(await screen.findByText("Can't connect")).toBeOnTheScreen();
  expect(screen.getByText('2 changes')).toBeOnTheScreen();
});

test('Sync now pushes a rejected change again', async () => {
  const { device, card } = await createDeviceWithQueuedCard();
  device.network.interceptNext(PUSH, corruptPushedRow(card.id));
  await openSyncScreen(device);
  await screen.findByText("Couldn't sync");

  await pressButton('Sync now');

  expect(await screen.findByText('Everything is backed up, encrypted.')).toBeOnTheScreen();
});
