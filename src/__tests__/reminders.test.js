import { act, screen, waitFor } from '@testing-library/react-native';

import { createCardDueAt, enableReminders } from '../../test-support/builders';
import { createLinkedDevice, createUnlockedDevice, getStore } from '../../test-support/devices';
import {
  pressButton,
  pressControl,
  renderApp,
  renderUnlockedApp,
  unlockApp,
} from '../../test-support/screens';
import { syncRows } from '../lib/sync/syncRows';

async function turnOnReminders() {
  await pressControl('tab', 'Settings');
  await pressControl('switch', /Daily reminder/);
}

test('turning reminders on asks for the permission once and schedules them', async () => {
  const { notifier } = await renderUnlockedApp((store) =>
    createCardDueAt(store, store.clock.now()),
  );

  await turnOnReminders();

  await waitFor(() => expect(notifier.scheduledReminders).toHaveLength(30));
  expect(notifier.promptCount).toBe(1);
});

test('a refused permission links to the system settings', async () => {
  const openSystemSettings = jest.fn();
  const { notifier } = await renderUnlockedApp(undefined, { openSystemSettings });
  notifier.permissionResponse = 'denied';
  await turnOnReminders();

  await pressButton(/Enable in system settings/);

  expect(openSystemSettings).toHaveBeenCalled();
});

test('the link disappears after the permission is granted in the system settings', async () => {
  const { appState, notifier } = await renderUnlockedApp();
  notifier.permissionResponse = 'denied';
  await turnOnReminders();
  await screen.findByText('Enable in system settings');

  notifier.permission = 'granted';
  act(() => appState.setForeground(true));

  await waitFor(() =>
    expect(screen.queryByText('Enable in system settings')).not.toBeOnTheScreen(),
  );
});

test('a second device asks for the permission if reminders were enabled on the first', async () => {
  const deviceA = await createUnlockedDevice();
  await enableReminders(getStore(deviceA));
  await syncRows(deviceA);
  const deviceB = await createLinkedDevice(deviceA);
  renderApp(deviceB);

  await unlockApp();

  await waitFor(() => expect(deviceB.notifier.promptCount).toBe(1));
});

test('tapping a reminder opens Home', async () => {
  const { notifier } = await renderUnlockedApp();
  await pressControl('tab', 'Settings');
  await pressButton(/No ads, no tracking/);
  await screen.findByText("What we can't see");

  act(notifier.simulateTap);

  expect(await screen.findByRole('tab', { name: 'Home', selected: true })).toBeOnTheScreen();
});
