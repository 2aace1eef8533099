/** Renders the whole app on a test device and drives it as a learner would. */
import { readdirSync } from 'node:fs';
import path from 'node:path';

import { act, configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';

import { createUnlockedDevice, ENCRYPTION_PASSWORD, getStore } from './devices';
import { AppProviders } from '../src/components/shell/AppProviders';
import { AUTO_LOCK_MS } from '../src/lib/vault/locking';

const ROUTE_DIRECTORY = path.join(__dirname, '..', 'src', 'app');

configure({ asyncUtilTimeout: 20_000 });

// Real SQLite and HTTP calls update the screen at any time, which act() cannot enclose.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

/** Stands in for Metro's require.context. expo-router's own version also mocks Reanimated. */
function createRouteContext() {
  const files = readdirSync(ROUTE_DIRECTORY, { recursive: true }).filter((file) =>
    file.endsWith('.js'),
  );
  const loadRoute = (key) => require(path.join(ROUTE_DIRECTORY, key));
  return Object.assign(loadRoute, { keys: () => files.map((file) => `./${file}`) });
}

/** Starts the app on the device's database and services, as after a cold start. */
export function renderApp(device, { location = '/' } = {}) {
  render(
    <AppProviders services={device.services}>
      <ExpoRoot context={createRouteContext()} location={location} />
    </AppProviders>,
  );
}

export async function pressControl(role, name) {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export function pressButton(name) {
  return pressControl('button', name);
}

export function findHeading(name) {
  return screen.findByRole('heading', { name });
}

/** A button can have the same label as a field, such as "Back" in the card editor. */
function getField(label) {
  const field = screen.getAllByLabelText(label).find((element) => element.type === 'TextInput');
  if (!field) throw new Error(`No text input has the label ${label}`);
  return field;
}

export async function fillFields(valuesByLabel) {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    fireEvent.changeText(await waitFor(() => getField(label)), value);
  }
}

export async function unlockApp(password = ENCRYPTION_PASSWORD) {
  await fillFields({ 'Encryption password': password });
  await pressButton('Unlock');
}

/** Creates an account, fills it with `addData(store, api)` and opens it on Home. Returns the device. */
export async function renderUnlockedApp(addData, serviceOverrides) {
  const device = await createUnlockedDevice(serviceOverrides);
  await addData?.(getStore(device), device.api);
  renderApp(device);
  await unlockApp();
  await screen.findByText('Synced');
  return device;
}

/** @param {'Again' | 'Hard' | 'Good' | 'Easy'} ratingLabel */
export async function rateShownCard(ratingLabel) {
  await pressButton('Show answer');
  await pressButton(new RegExp(`^${ratingLabel},`));
}

/** Presses twice before the screen can update. */
export async function pressButtonTwice(name) {
  const button = await screen.findByRole('button', { name, disabled: false });
  fireEvent.press(button);
  fireEvent.press(button);
}

export function triggerAutoLock({ appState, clock }) {
  act(() => appState.setForeground(false));
  clock.advanceTime(AUTO_LOCK_MS);
  act(() => appState.setForeground(true));
}
